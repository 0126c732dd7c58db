import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmationState {
  /** Outlives `resolve`, so the sheet keeps its text while it fades out. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
}));

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}

/** Asks about a destructive action in a sheet. Resolves to false when the sheet is dismissed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation, resolve }));
}
