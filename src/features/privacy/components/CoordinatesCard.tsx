import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { describeError, type Location } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme';
import { Button, Card, IconButton, ListRow, Notice, playLightHaptic, showToast, Text } from '@/ui';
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
    const isCleared = coordinates.lat === null;
    update.mutate(coordinates, {
      onSuccess() {
        playLightHaptic();
        showToast(t(isCleared ? 'privacy.coordinates.cleared' : 'privacy.coordinates.saved'));
      },
    });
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
              icon={XIcon}
              label={t('privacy.coordinates.clear')}
              onPress={() => saveCoordinates({ lat: null, lng: null })}
              isDisabled={!isOnline || isBusy}
              color="textMuted"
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
