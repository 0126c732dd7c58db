import { create } from 'zustand';
import { limits, requestCode } from '@/api';

export interface PendingCode {
  email: string;
  /** Epoch milliseconds. The countdown derives from it, so it also elapses in the background. */
  resendAllowedAt: number;
}

export const usePendingCodeStore = create<{ pendingCode: PendingCode | null }>(() => ({
  pendingCode: null,
}));

export async function sendCode(email: string): Promise<void> {
  const { pendingCode } = usePendingCodeStore.getState();
  // The server would send nothing during the cooldown, so the running countdown stays correct.
  if (pendingCode?.email === email && Date.now() < pendingCode.resendAllowedAt) return;
  await requestCode({ body: { email } });
  const resendAllowedAt = Date.now() + limits.codeResendSeconds * 1000;
  usePendingCodeStore.setState({ pendingCode: { email, resendAllowedAt } });
}

export function clearPendingCode(): void {
  usePendingCodeStore.setState({ pendingCode: null });
}
