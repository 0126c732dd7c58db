import { setStringAsync } from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Profile } from '@/api';
import { getProfileName, removeUrlScheme } from '@/lib/profiles';
import { useIsOnline } from '@/lib/useIsOnline';
import { getServices } from '@/services';
import { createStylesHook, radii, spacing, useColors } from '@/theme';
import { AwningStripes, Button, playLightHaptic, Sheet, showToast, StateView, Text } from '@/ui';
import { OfflineBanner } from './OfflineBanner';
import { ProfileLogo } from './ProfileLogo';
import { QrCode, type QrCodeHandle } from './QrCode';
import { usePublishing } from './usePublishing';

const QR_CODE_MAX_SIZE = 240;
const QR_CODE_WINDOW_HEIGHT_RATIO = 0.25;

interface ShareSheetProps {
  profile: Profile;
  isOpen: boolean;
  onClose: () => void;
}

function PublishButton({ profile, onClose }: Omit<ShareSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { setIsPublished, pendingStatus } = usePublishing(profile);

  function publishProfile() {
    // Without a display name, publishing opens Identity, which the sheet would cover.
    if (!profile.displayName) onClose();
    return setIsPublished(true);
  }

  return (
    <Button
      label={t('sharing.publish')}
      onPress={publishProfile}
      isBusy={!!pendingStatus}
      isDisabled={!isOnline}
    />
  );
}

function DraftExplanation() {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner />
      <StateView
        icon={QrCodeIcon}
        title={t('sharing.draftTitle')}
        message={t('sharing.draftMessage')}
      />
    </>
  );
}

/** Frames `children` with the profile's accent, logo and name. */
function ProfileQrCard({ profile, children }: PropsWithChildren<{ profile: Profile }>) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.qrCard, { backgroundColor: profile.accent }]}>
      <AwningStripes
        height={24}
        stripeCount={11}
        color={colors.heroStripe}
        alternateColor={colors.heroStripeAlternate}
      />
      {children}
      <View style={styles.nameRow}>
        <ProfileLogo
          profile={profile}
          size={28}
          fillColor={colors.onPrimary}
          initialColor={profile.accent}
        />
        <Text variant="headline" color="onPrimary" numberOfLines={1} style={styles.name}>
          {getProfileName(profile)}
        </Text>
      </View>
    </View>
  );
}

function ShareOptions({ profile }: { profile: Profile }) {
  const { publicUrl, handle } = profile;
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
      <ProfileQrCard profile={profile}>
        <QrCode
          ref={qrCodeRef}
          url={publicUrl}
          label={t('sharing.qrCode', { address })}
          size={Math.min(QR_CODE_MAX_SIZE, Math.round(windowHeight * QR_CODE_WINDOW_HEIGHT_RATIO))}
        />
      </ProfileQrCard>
      <View style={styles.addressRow}>
        <Text variant="caption" selectable style={styles.address}>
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
  const isLive = profile.status === 'live';
  return (
    <Sheet
      isOpen={isOpen}
      title={t('sharing.title')}
      onClose={onClose}
      footer={!isLive && <PublishButton profile={profile} onClose={onClose} />}
    >
      {isLive ? <ShareOptions profile={profile} /> : <DraftExplanation />}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  qrCard: { overflow: 'hidden', gap: spacing.sm, borderRadius: radii.card },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  name: { flexShrink: 1 },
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
  address: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  buttons: { gap: spacing.sm },
}));
