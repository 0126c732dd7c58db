import { setStringAsync } from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Profile } from '@/api';
import { removeUrlScheme } from '@/lib/profiles';
import { useIsOnline } from '@/lib/useIsOnline';
import { getServices } from '@/services';
import { createStylesHook, radii, spacing } from '@/theme';
import { Button, playLightHaptic, Sheet, showToast, StateView, Text } from '@/ui';
import { OfflineBanner } from './OfflineBanner';
import { QrCode, type QrCodeHandle } from './QrCode';
import { usePublishing } from './usePublishing';

const QR_CODE_MAX_SIZE = 240;
const QR_CODE_WINDOW_HEIGHT_RATIO = 0.33;

interface ShareSheetProps {
  profile: Profile;
  isOpen: boolean;
  onClose: () => void;
}

function PublishPrompt({ profile, onClose }: Omit<ShareSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { setIsPublished, pendingStatus } = usePublishing(profile);

  function publishProfile() {
    // Without a display name, publishing opens Identity, which the sheet would cover.
    if (!profile.displayName) onClose();
    return setIsPublished(true);
  }

  return (
    <>
      <OfflineBanner />
      <StateView
        icon={QrCodeIcon}
        title={t('sharing.draftTitle')}
        message={t('sharing.draftMessage')}
        action={{
          label: t('sharing.publish'),
          onPress: publishProfile,
          isBusy: !!pendingStatus,
          isDisabled: !isOnline,
        }}
      />
    </>
  );
}

function ShareOptions({ profile: { publicUrl, handle } }: { profile: Profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const qrCodeRef = useRef<QrCodeHandle>(null);
  const address = removeUrlScheme(publicUrl);
  const showFailure = () => showToast(t('sharing.shareFailed'), 'error');

  async function copyUrl() {
    await setStringAsync(publicUrl);
    playLightHaptic();
    showToast(t('sharing.copied'));
  }

  async function shareQrImage() {
    const base64 = await qrCodeRef.current?.exportPng();
    if (!base64) return showFailure();
    await getServices().sharePng(base64, `${handle}-qr.png`);
  }

  return (
    <>
      <QrCode
        ref={qrCodeRef}
        url={publicUrl}
        label={t('sharing.qrCode', { address })}
        size={Math.min(QR_CODE_MAX_SIZE, Math.round(windowHeight * QR_CODE_WINDOW_HEIGHT_RATIO))}
      />
      <View style={styles.addressRow}>
        <Text variant="secondary" selectable style={styles.address}>
          {address}
        </Text>
        <Button
          variant="text"
          isCompact
          icon={CopyIcon}
          label={t('sharing.copy')}
          onPress={() => copyUrl().catch(showFailure)}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          icon={ExportIcon}
          label={t('sharing.shareLink')}
          onPress={() => getServices().shareUrl(publicUrl).catch(showFailure)}
        />
        <Button
          variant="tonal"
          icon={QrCodeIcon}
          label={t('sharing.shareQrImage')}
          onPress={() => shareQrImage().catch(showFailure)}
        />
      </View>
    </>
  );
}

/** The public URL and its QR code. A draft gets Publish first. */
export function ShareSheet({ profile, isOpen, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('sharing.title')} onClose={onClose}>
      {profile.status === 'live' ? (
        <ShareOptions profile={profile} />
      ) : (
        <PublishPrompt profile={profile} onClose={onClose} />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  address: { flex: 1, minWidth: 0 },
  buttons: { gap: spacing.sm },
}));
