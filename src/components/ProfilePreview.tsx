import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppearanceOptions, PageColors, Profile } from '@/api';
import { getProfileName } from '@/lib/profiles';
import { splitLineIntoSegments } from '@/lib/richText';
import { radii, spacing } from '@/theme';
import { AwningStripes, Text } from '@/ui';
import { LOGO_RADIUS_RATIO, ProfileLogo } from './ProfileLogo';

const LOGO_RING_WIDTH = 4;

const layouts = {
  full: { stripeHeight: 84, logoSize: 72, logoOverlap: 46, paddingBottom: spacing.xl },
  compact: { stripeHeight: 64, logoSize: 72, logoOverlap: 46, paddingBottom: spacing.xl },
  minimal: { stripeHeight: 32, logoSize: 32, logoOverlap: 26, paddingBottom: spacing.md },
};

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
  /** `bio` must be normalized. */
  profile: Profile;
  options: AppearanceOptions;
  /** `compact` omits the bio and truncates the name and tagline; `minimal` omits the tagline too. */
  size?: keyof typeof layouts;
}

/** The top of the public page, drawn natively. `children` follow the bio. */
export function ProfilePreview({ profile, options, size = 'full', children }: ProfilePreviewProps) {
  const colors = findPageColors(options, profile);
  const { stripeHeight, logoSize, logoOverlap, paddingBottom } = layouts[size];
  const lineCount = size === 'full' ? undefined : 1;
  const logoRingStyle = {
    marginTop: -logoOverlap,
    borderRadius: logoSize * LOGO_RADIUS_RATIO + LOGO_RING_WIDTH,
    backgroundColor: colors.backgroundTop,
  };
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.backgroundBottom]}
      style={[styles.page, { borderColor: colors.border }]}
    >
      <AwningStripes
        height={stripeHeight}
        stripeCount={9}
        color={colors.stripe}
        alternateColor={colors.stripeAlternate}
      />
      <View style={[styles.content, { paddingBottom }]}>
        <View style={[styles.logoRing, logoRingStyle]}>
          <ProfileLogo
            profile={profile}
            size={logoSize}
            fillColor={colors.emphasis}
            initialColor={colors.onEmphasis}
            backdropColor={colors.surface}
          />
        </View>
        <Text
          variant={size === 'minimal' ? 'headline' : 'title'}
          align="center"
          numberOfLines={lineCount}
          style={{ color: colors.text }}
        >
          {getProfileName(profile)}
        </Text>
        {profile.tagline && size !== 'minimal' ? (
          <Text
            variant="secondary"
            align="center"
            numberOfLines={lineCount}
            style={{ color: colors.textMuted }}
          >
            {profile.tagline}
          </Text>
        ) : null}
        {profile.bio && size === 'full' ? (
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
  content: { paddingHorizontal: spacing.lg },
  logoRing: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: LOGO_RING_WIDTH,
  },
  bio: { marginTop: 10 },
  bioLine: { minHeight: 22, lineHeight: 22, overflow: 'hidden' },
  link: { textDecorationLine: 'underline' },
});
