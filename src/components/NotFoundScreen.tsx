import { router } from 'expo-router';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '@/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon={SignpostIcon}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToProfiles'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
