import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/api';
import { navigateToProfile } from '@/lib/navigation';
import { ListRow } from '@/ui';
import { useLocationQuery } from '../api/queries';

export function PrivacyRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const location = useLocationQuery(profile.id).data;

  function describeLocation() {
    if (!location) return t('privacy.rowUnknown');
    if (!location.showPublic) return t('privacy.rowHidden');
    const address = [location.line1, location.city, location.country].filter(Boolean).join(', ');
    return address ? t('privacy.rowShown', { address }) : t('privacy.rowNoAddress');
  }

  return (
    <ListRow
      icon={ShieldCheckIcon}
      title={t('privacy.title')}
      subtitle={describeLocation()}
      onPress={() => navigateToProfile(profile.id, 'privacy')}
    />
  );
}
