import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Profile } from '@/api';
import { LOGO_RADIUS_RATIO, ProfileLogo } from '@/components/ProfileLogo';
import { usePublishing } from '@/components/usePublishing';
import { getProfileName, removeUrlScheme } from '@/lib/profiles';
import { useIsOnline } from '@/lib/useIsOnline';
import { createStylesHook, sizes, spacing, useColors } from '@/theme';
import { Card, Text, ToggleTrack, Touchable } from '@/ui';

const LOGO_SIZE = 60;

export function HeroCard({ profile, action }: { profile: Profile; action: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { setIsPublished, pendingStatus } = usePublishing(profile);
  const isPublished = (pendingStatus ?? profile.status) === 'live';
  return (
    <Card isHero>
      <View style={styles.content}>
        <View style={styles.identity}>
          <View style={styles.logoRing}>
            <ProfileLogo
              profile={profile}
              size={LOGO_SIZE}
              fillColor={colors.onHero}
              initialColor={profile.accent}
            />
          </View>
          <View style={styles.names}>
            <Text role="heading" variant="title" color="onHero" align="left" numberOfLines={3}>
              {getProfileName(profile)}
            </Text>
            <Text variant="secondary" color="onHeroMuted" numberOfLines={2}>
              {removeUrlScheme(profile.publicUrl)}
            </Text>
          </View>
        </View>
        <View style={styles.controls}>
          <Touchable
            role="switch"
            aria-label={t('profiles.dashboard.published')}
            aria-checked={isPublished}
            disabled={!isOnline}
            onPress={() => setIsPublished(!isPublished)}
            style={styles.publishSwitch}
          >
            <ToggleTrack isOn={isPublished} isDisabled={!isOnline} offColor="heroTrack" />
            <Text variant="headline" color="onHero">
              {t(isPublished ? 'profiles.dashboard.published' : 'profiles.dashboard.unpublished')}
            </Text>
          </Touchable>
          {action}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logoRing: {
    padding: 2,
    borderRadius: LOGO_SIZE * LOGO_RADIUS_RATIO + 2,
    backgroundColor: colors.onHero,
  },
  names: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  publishSwitch: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
}));
