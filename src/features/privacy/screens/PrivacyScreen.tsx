import { useTranslation } from 'react-i18next';
import type { Location } from '@/api';
import { useLeaveConfirmation } from '@/components/confirmLeaving';
import { DataScreen } from '@/components/DataScreen';
import { QueryGate } from '@/components/QueryGate';
import { useProfileId } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { Button, ButtonRow, ListGroup, Notice, SectionTitle } from '@/ui';
import { useLocationQuery } from '../api/queries';
import { AddressCard } from '../components/AddressCard';
import { CoordinatesCard } from '../components/CoordinatesCard';
import { LeaderboardSection } from '../components/LeaderboardSection';
import { LocationToggleRow } from '../components/LocationToggleRow';
import { PrivacySkeleton } from '../components/PrivacySkeleton';
import { useAddressForm } from '../hooks/useAddressForm';

function PrivacySettings({ location, cachedAt }: { location: Location; cachedAt: number }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, isDirty, isSaving, saveError, saveAddress, discardChanges } =
    useAddressForm(location);
  useLeaveConfirmation(isDirty, isSaving);

  const addressActions = (
    <>
      {saveError && <Notice tone="error" title={t('common.notSaved')} message={saveError} />}
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('privacy.discardAddress')}
          onPress={discardChanges}
          isDisabled={isSaving}
        />
        <Button
          label={t('common.save')}
          onPress={saveAddress}
          isBusy={isSaving}
          isDisabled={!isOnline}
        />
      </ButtonRow>
    </>
  );

  return (
    <DataScreen
      title={t('privacy.title')}
      cachedAt={cachedAt}
      footer={(isDirty || isSaving) && addressActions}
    >
      <SectionTitle>{t('privacy.location')}</SectionTitle>
      <ListGroup>
        <LocationToggleRow location={location} />
      </ListGroup>
      <AddressCard form={form} isSaving={isSaving} />
      <CoordinatesCard location={location} />
      <LeaderboardSection />
    </DataScreen>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const query = useLocationQuery(useProfileId());
  return (
    <QueryGate query={query} title={t('privacy.title')} skeleton={<PrivacySkeleton />}>
      {(location) => <PrivacySettings location={location} cachedAt={query.dataUpdatedAt} />}
    </QueryGate>
  );
}
