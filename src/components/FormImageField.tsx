import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pickSquareImage } from '@/lib/squareImage';
import { createStylesHook, radii, sizes, spacing } from '@/theme';
import { Button, Icon, SkeletonBlock, Text, useAnnouncement } from '@/ui';
import { LOGO_RADIUS_RATIO } from './ProfileLogo';
import type { ImageField } from './useImageField';

export const IMAGE_FIELD_SIZE = 76;

interface FormImageFieldProps {
  field: ImageField;
  label: string;
  hint: string;
  /** Fills the tile while there is no image; an icon by default. */
  placeholder?: ReactNode;
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('images.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="caption" color="textMuted" isTabular>
        {t('images.uploadProgress', { percent })}
      </Text>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

/** A square image with Choose, Change and Remove. `field` comes from `useImageField`. */
export function FormImageField({ field, label, hint, placeholder }: FormImageFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pickStatus, setPickStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const uploadError = field.hasUploadFailed ? t('images.uploadFailed') : undefined;
  const error = pickStatus === 'failed' ? t('images.unreadable') : uploadError;
  const changeMessage = t(field.uri ? 'images.pendingUpload' : 'images.pendingRemoval');
  useAnnouncement(error);

  async function chooseImage() {
    setPickStatus('pending');
    try {
      const uri = await pickSquareImage();
      if (uri) field.setUri(uri);
      setPickStatus('idle');
    } catch {
      setPickStatus('failed');
    }
  }

  function removeImage() {
    setPickStatus('idle');
    field.setUri(null);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.tile}>
        {field.uri ? (
          <Image source={field.uri} accessibilityLabel={label} style={styles.image} />
        ) : (
          (placeholder ?? <Icon source={ImageIcon} size={32} color="primaryText" isFilled />)
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {field.uploadProgress === undefined ? (
          <Text variant="caption" color={error ? 'error' : 'textMuted'}>
            {error ?? (field.isChanged ? changeMessage : hint)}
          </Text>
        ) : (
          <UploadProgress fraction={field.uploadProgress} />
        )}
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            isCompact
            label={t(field.uri ? 'images.change' : 'images.choose')}
            onPress={chooseImage}
            isBusy={pickStatus === 'pending'}
            isDisabled={field.isSubmitting}
          />
          {field.uri ? (
            <Button
              variant="text"
              isCompact
              label={t('images.remove')}
              onPress={removeImage}
              isDisabled={field.isSubmitting}
            />
          ) : null}
        </View>
      </View>
    </View>
  );
}

export function ImageFieldSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock
        width={IMAGE_FIELD_SIZE}
        height={IMAGE_FIELD_SIZE}
        radius={IMAGE_FIELD_SIZE * LOGO_RADIUS_RATIO}
      />
      <View style={styles.skeletonTexts}>
        <SkeletonBlock width="25%" />
        <SkeletonBlock width="75%" height={12} />
        <SkeletonBlock width={120} height={sizes.compactButton} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: IMAGE_FIELD_SIZE,
    height: IMAGE_FIELD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: IMAGE_FIELD_SIZE * LOGO_RADIUS_RATIO,
    backgroundColor: colors.primaryContainer,
  },
  image: { position: 'absolute', inset: 0, backgroundColor: colors.toggleThumb },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 6, gap: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressTrack: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  progressFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
