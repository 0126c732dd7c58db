import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { ListRow } from '@/ui';

export function IdentityRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={IdentificationCardIcon}
      title={t('identity.title')}
      subtitle={
        profile.displayName
          ? profile.tagline || t('identity.rowSubtitle')
          : t('identity.rowMissingName')
      }
      onPress={() => navigateToProfile(profile.id, 'identity')}
    />
  );
}
