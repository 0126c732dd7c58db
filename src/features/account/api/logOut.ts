import { listProfilesOptions, logOut } from '@/api';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { getProfileName } from '@/lib/profiles';
import { hasBioDraft, useBioDraftStore } from '@/store/bioDrafts';
import { endSession } from '@/store/session';
import { requestConfirmation } from '@/ui';

/** Returns undefined when no bio draft would be lost. */
function describeUnsavedDrafts(): string | undefined {
  const profiles = queryClient.getQueryData(listProfilesOptions().queryKey) ?? [];
  const hasDraftOfUncachedProfile = Object.entries(
    useBioDraftStore.getState().draftsByProfileId,
  ).some(([profileId, draft]) => draft && !profiles.some(({ id }) => id === profileId));
  if (hasDraftOfUncachedProfile) return i18n.t('account.unnamedDraftWarningMessage');
  const names = profiles.filter((profile) => hasBioDraft(profile)).map(getProfileName);
  if (names.length === 0) return undefined;
  return i18n.t('account.draftWarningMessage', { names: names.join(', ') });
}

/** Resolves to true at once when no bio draft would be lost. */
export async function confirmLosingBioDrafts(): Promise<boolean> {
  const message = describeUnsavedDrafts();
  if (!message) return true;
  return requestConfirmation({
    title: i18n.t('account.draftWarningTitle'),
    message,
    confirmLabel: i18n.t('account.logOut'),
  });
}

/** Ends the session on the device at once, so it also works offline. */
export function logOutOfThisApp(): void {
  void endSession({ shouldRevokeToken: true });
}

/** Rejects, and stays signed in, unless the server confirms the log out. */
export async function logOutOfAllApps(): Promise<void> {
  await logOut({ body: { scope: 'all' } });
  void endSession();
}
