import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { limits, listProfilesOptions } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, showToast } from '@/ui';

/** Rendered in every state of the list, so that the tab bar beside it keeps its width. */
export function NewProfileButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: profiles } = useQuery(listProfilesOptions());
  const profileCount = profiles?.length ?? 0;

  function openWizard() {
    const limit = limits.profilesPerAccount;
    if (profileCount >= limit) showToast(t('profiles.limitReached', { limit }), 'error');
    else router.navigate('/profiles/new');
  }

  return (
    <Button
      // The empty state has its own primary button.
      variant={profileCount === 0 ? 'tonal' : 'primary'}
      icon={PlusIcon}
      label={t('profiles.new')}
      onPress={openWizard}
      isDisabled={!isOnline || !profiles}
    />
  );
}
