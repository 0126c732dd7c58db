import { Image } from 'expo-image';
import { create } from 'zustand';
import { getAccountOptions, type SignInResult } from '@/api';
import { persistOptions, queryClient } from '@/api/queryClient';
import { getServices, type StoredSession } from '@/services';
import { deleteAllBioDrafts, loadBioDrafts } from './bioDrafts';

interface SessionState {
  isRestored: boolean;
  session: StoredSession | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

/** Reads the stored session without the network, so that the app also starts offline. */
export async function restoreSession(): Promise<void> {
  const session = await getServices().sessionStore.read();
  if (session) await loadBioDrafts(session.accountId);
  useSessionStore.setState({ isRestored: true, session });
}

export async function startSession({ token, account }: SignInResult): Promise<void> {
  const session = { token, accountId: account.id, email: account.email };
  await getServices().sessionStore.write(session);
  await loadBioDrafts(account.id);
  queryClient.clear();
  queryClient.setQueryData(getAccountOptions().queryKey, account);
  useSessionStore.setState({ session });
}

/** Returns to Email entry and removes everything of the account from the device. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  queryClient.clear();
  await Promise.all([
    getServices().sessionStore.remove(),
    deleteAllBioDrafts(),
    persistOptions.persister.removeClient(),
    Image.clearDiskCache(),
  ]);
}

/** Registers the reset of a feature's in-memory state. */
export function subscribeToSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}
