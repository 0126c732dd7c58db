import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppearanceOptions, PageColors, Profile } from '@/api';
import { getProfileName } from '@/lib/profiles';
import { splitLineIntoSegments } from '@/lib/richText';
import { radii, spacing } from '@/theme';
import { AwningStripes, Text } from '@/ui';
import { LOGO_RADIUS_RATIO, ProfileLogo } from './ProfileLogo';

const LOGO_SIZE = 72;
const LOGO_RING_WIDTH = 4;

export function findPageColors(
  options: AppearanceOptions,
  profile: Pick<Profile, 'theme' | 'accent'>,
): PageColors {
  const accent =
    options.accents.find(({ color }) => color === profile.accent) ?? options.accents[0];
  if (!accent) throw new Error('appearanceOptions.accents is empty');
  return accent.themes[profile.theme];
}

/** Each line is its own Text, so it has its own direction, as on the public page. */
function BioLine({ line, colors }: { line: string; colors: PageColors }) {
  return (
    <Text variant="secondary" align="center" style={[styles.bioLine, { color: colors.text }]}>
      {splitLineIntoSegments(line).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            variant="secondary"
            style={[styles.bioLine, styles.link, { color: colors.link }]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface ProfilePreviewProps extends PropsWithChildren {
  /** `bio` must be normalised. */
  profile: Profile;
  options: AppearanceOptions;
  /** Omits the bio and truncates the name and tagline, so that `children` stay in view. */
  isCompact?: boolean;
}

/** The top of the public page, drawn natively. `children` follow the bio. */
export function ProfilePreview({ profile, options, isCompact, children }: ProfilePreviewProps) {
  const colors = findPageColors(options, profile);
  const lineCount = isCompact ? 1 : undefined;
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.backgroundBottom]}
      style={[styles.page, { borderColor: colors.border }]}
    >
      <AwningStripes
        height={isCompact ? 64 : 84}
        stripeCount={9}
        color={colors.stripe}
        alternateColor={colors.stripeAlternate}
      />
      <View style={styles.content}>
        <View style={[styles.logoRing, { backgroundColor: colors.backgroundTop }]}>
          <ProfileLogo
            profile={profile}
            size={LOGO_SIZE}
            fillColor={colors.emphasis}
            initialColor={colors.onEmphasis}
            backdropColor={colors.surface}
          />
        </View>
        <Text
          variant="title"
          align="center"
          numberOfLines={lineCount}
          style={{ color: colors.text }}
        >
          {getProfileName(profile)}
        </Text>
        {profile.tagline ? (
          <Text
            variant="secondary"
            align="center"
            numberOfLines={lineCount}
            style={{ color: colors.textMuted }}
          >
            {profile.tagline}
          </Text>
        ) : null}
        {profile.bio && !isCompact ? (
          <View style={styles.bio}>
            {profile.bio.split('\n').map((line, index) => (
              <BioLine key={index} line={line} colors={colors} />
            ))}
          </View>
        ) : null}
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', borderRadius: radii.card, borderWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  logoRing: {
    alignSelf: 'center',
    marginTop: -46,
    marginBottom: spacing.xs,
    padding: LOGO_RING_WIDTH,
    borderRadius: LOGO_SIZE * LOGO_RADIUS_RATIO + LOGO_RING_WIDTH,
  },
  bio: { marginTop: 10 },
  bioLine: { minHeight: 22, lineHeight: 22, overflow: 'hidden' },
  link: { textDecorationLine: 'underline' },
});
