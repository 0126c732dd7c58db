import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { limits, listProfilesOptions } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, showToast } from '@/ui';

/** Hidden while the list is empty, since the empty state has the same action. */
export function NewProfileButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profileCount = useQuery(listProfilesOptions()).data?.length ?? 0;
  if (profileCount === 0) return null;

  function openWizard() {
    const limit = limits.profilesPerAccount;
    if (profileCount >= limit) showToast(t('profiles.limitReached', { limit }), 'error');
    else router.navigate('/profiles/new');
  }

  return (
    <Button icon={PlusIcon} label={t('profiles.new')} onPress={openWizard} isDisabled={!isOnline} />
  );
}
