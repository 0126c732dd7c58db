import { router } from 'expo-router';
import type { Policy } from '@/api';
import { i18n } from '@/i18n';
import { formatLongDate } from '@/lib/dates';
import { useSessionStore } from '@/store/session';

export function describePolicyUpdate({ publishedAt }: Policy): string {
  return i18n.t('account.policies.updated', { date: formatLongDate(publishedAt) });
}

/** Unlike `navigateBack`, also works signed out when there is no previous screen. */
export function navigateBackFromPolicies(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useSessionStore.getState().session ? '/' : '/sign-in');
}
