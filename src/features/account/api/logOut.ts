import { listProfilesOptions, logOut } from '@/api';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { getProfileName } from '@/lib/profiles';
import { hasBioDraft } from '@/store/bioDrafts';
import { endSession, useSessionStore } from '@/store/session';
import { requestConfirmation } from '@/ui';

/** Resolves to true at once when no bio draft would be lost. */
export async function confirmLosingBioDrafts(): Promise<boolean> {
  const profiles = queryClient.getQueryData(listProfilesOptions().queryKey) ?? [];
  const names = profiles.filter((profile) => hasBioDraft(profile)).map(getProfileName);
  if (names.length === 0) return true;
  return requestConfirmation({
    title: i18n.t('account.draftWarningTitle'),
    message: i18n.t('account.draftWarningMessage', { names: names.join(', ') }),
    confirmLabel: i18n.t('account.logOut'),
  });
}

/** Ends the session on the device at once, so it also works offline. */
export async function logOutOfThisApp(): Promise<void> {
  const headers = { Authorization: `Bearer ${useSessionStore.getState().session?.token}` };
  await Promise.allSettled([logOut({ body: { scope: 'app' }, headers }), endSession()]);
}
