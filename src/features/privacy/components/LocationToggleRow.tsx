import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import type { Location } from '@/api';
import { useUpdateLocation } from '../api/mutations';
import { OptimisticToggleRow } from './OptimisticToggleRow';

export function LocationToggleRow({ location }: { location: Location }) {
  const { t } = useTranslation();
  const update = useUpdateLocation(location.profileId);

  function describeVisibility(isPublic: boolean) {
    if (!isPublic) return t('privacy.showLocationOff');
    const hasAddress = location.line1 || location.city || location.country;
    return t(hasAddress ? 'privacy.showLocationOn' : 'privacy.showLocationEmpty');
  }

  return (
    <OptimisticToggleRow
      icon={MapPinIcon}
      title={t('privacy.showLocation')}
      savedValue={location.showPublic}
      saveValue={(showPublic) => update.mutateAsync({ showPublic })}
      describeValue={describeVisibility}
    />
  );
}
