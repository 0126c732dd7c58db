import { matchQuery } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { create } from 'zustand';
import {
  ApiError,
  getAccountOptions,
  getErrorCode,
  listPoliciesQueryKey,
  logOut,
  type SignInResult,
} from '@/api';
import { persistOptions, queryClient } from '@/api/queryClient';
import { getServices, type StoredSession } from '@/services';
import { reportError } from '@/services/errorReporter';
import { settleConfirmation, useConfirmationStore } from '@/ui/confirmation';
import { hideToast } from '@/ui/toast';
import { deleteAllBioDrafts, loadBioDrafts } from './bioDrafts';
import { readAndRemoveRegistration, restoreRegistration } from './deviceAccount';

interface SessionState {
  isRestored: boolean;
  session: StoredSession | null;
  /** True until `endSession` has decided whether the device's registration stays. */
  isEnding: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  isEnding: false,
}));

/** Keeps only the policies, which are public and must also open offline after a log out. */
function clearAccountQueries(): void {
  const policyFilters = { queryKey: listPoliciesQueryKey() };
  queryClient.removeQueries({ predicate: (query) => !matchQuery(policyFilters, query) });
  queryClient.getMutationCache().clear();
}

/** Reads the stored session without the network, so that the app also starts offline. */
export async function restoreSession(): Promise<void> {
  // An unreadable token, as after a keystore reset, leads to Email entry; the drafts stay.
  const session = (await getServices().sessionStore.read().catch(reportError)) ?? null;
  if (session) await loadBioDrafts(session.accountId);
  useSessionStore.setState({ isRestored: true, session });
}

export async function startSession({ token, deviceToken, account }: SignInResult): Promise<void> {
  const { sessionStore, deviceAccountStore } = getServices();
  const session = { token, accountId: account.id, email: account.email };
  await sessionStore.write(session);
  // This app works without the registration, so a failed write does not fail the sign-in.
  await deviceAccountStore.write({ deviceToken }).catch(reportError);
  await loadBioDrafts(account.id);
  clearAccountQueries();
  queryClient.setQueryData(getAccountOptions().queryKey, account);
  useSessionStore.setState({ session });
}

function closeOverlays(): void {
  settleConfirmation(false);
  useConfirmationStore.setState({ confirmation: null });
  hideToast();
}

/** Removes the token after the data, so that a killed process leaves no data without a session. */
async function deleteStoredAccount(): Promise<void> {
  await Promise.all([deleteAllBioDrafts(), persistOptions.persister.removeClient()]).catch(
    reportError,
  );
  await getServices().sessionStore.remove().catch(reportError);
  void persistQueryClientSave({ queryClient, ...persistOptions });
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch(reportError);
}

/** Resolves only when the server no longer accepts `token`. */
async function revokeToken(token: string): Promise<void> {
  try {
    await logOut({ body: { scope: 'app' }, headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
  }
}

/**
 * Returns to Email entry at once and removes everything of the account from the device. Pass
 * `shouldRevokeToken` unless the server has already ended the session.
 *
 * An unrevoked session keeps its device token valid. The registration is therefore removed first,
 * and restored only after the server has confirmed both the revocation and another app's session.
 */
export async function endSession({ shouldRevokeToken = false } = {}): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, isEnding: true });
  clearAccountQueries();
  closeOverlays();

  const deviceToken = await readAndRemoveRegistration().catch(reportError);
  await deleteStoredAccount();
  try {
    if (shouldRevokeToken) await revokeToken(session.token);
    if (deviceToken) await restoreRegistration(deviceToken);
  } catch (error) {
    // A failed request is expected offline; the registration then stays removed.
    if (!(error instanceof ApiError)) reportError(error);
  }
  useSessionStore.setState({ isEnding: false });
}

/** Registers the reset of a feature's in-memory state. */
export function subscribeToSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}
