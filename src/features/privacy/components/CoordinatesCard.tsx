import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { describeError, type Location } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  playLightHaptic,
  requestConfirmation,
  showToast,
  Text,
} from '@/ui';
import { useUpdateLocation } from '../api/mutations';
import { readCurrentCoordinates, type PositionFailure } from '../readCurrentCoordinates';

/** Four decimals resolve about 11 m. */
function formatCoordinates({ lat, lng }: Location): string | undefined {
  return lat === null || lng === null ? undefined : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

export function CoordinatesCard({ location }: { location: Location }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useUpdateLocation(location.profileId);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure>();
  const formattedCoordinates = formatCoordinates(location);
  const isBusy = isLocating || update.isPending;

  function saveCoordinates(coordinates: Pick<Location, 'lat' | 'lng'>) {
    const isDeletion = coordinates.lat === null;
    update.mutate(coordinates, {
      onSuccess() {
        playLightHaptic();
        showToast(t(isDeletion ? 'privacy.coordinates.deleted' : 'privacy.coordinates.saved'));
      },
    });
  }

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.coordinates.deleteTitle'),
      message: t('privacy.coordinates.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) saveCoordinates({ lat: null, lng: null });
  }

  async function saveCurrentCoordinates() {
    update.reset();
    setFailure(undefined);
    setIsLocating(true);
    const result = await readCurrentCoordinates();
    setIsLocating(false);
    if ('failure' in result) setFailure(result.failure);
    else saveCoordinates(result.coordinates);
  }

  return (
    <Card isFlush>
      <ListRow
        icon={CrosshairIcon}
        title={t('privacy.coordinates.title')}
        subtitle={formattedCoordinates ?? t('privacy.coordinates.none')}
        subtitleLineCount={2}
        trailing={
          formattedCoordinates ? (
            <IconButton
              icon={TrashIcon}
              label={t('privacy.coordinates.delete')}
              onPress={confirmAndDelete}
              isDisabled={!isOnline || isBusy}
              color="error"
              isPlain
            />
          ) : null
        }
      />
      <View style={styles.content}>
        <Text variant="secondary" color="textMuted">
          {t('privacy.coordinates.explanation')}
        </Text>
        {failure && (
          <Notice
            tone="warning"
            title={t(`privacy.coordinates.failures.${failure}`)}
            message={t('privacy.coordinates.manualEntry')}
          />
        )}
        {update.isError && <Notice tone="error" message={describeError(update.error)} />}
        <Button
          variant="tonal"
          label={t('privacy.coordinates.set')}
          onPress={saveCurrentCoordinates}
          isBusy={isBusy}
          isDisabled={!isOnline}
        />
        {failure === 'blocked' && (
          <Button
            variant="text"
            label={t('privacy.coordinates.openSettings')}
            onPress={() => Linking.openSettings()}
            isCompact
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
