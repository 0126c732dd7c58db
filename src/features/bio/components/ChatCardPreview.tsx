import { View } from 'react-native';
import type { Profile } from '@/api';
import { ProfileLogo } from '@/components/ProfileLogo';
import { getProfileName, removeUrlScheme } from '@/lib/profiles';
import { normalizeText } from '@/lib/text';
import { createStylesHook, radii, spacing } from '@/theme';
import { Text } from '@/ui';

/** The card that a chat app builds from the public page's Open Graph tags. */
export function ChatCardPreview({ profile }: { profile: Profile }) {
  const styles = useStyles();
  const description = normalizeText(profile.bio || profile.tagline, { multiline: false });
  return (
    <View style={styles.conversation}>
      <View style={styles.bubble}>
        <View style={styles.card}>
          {profile.logoUrl && <ProfileLogo profile={profile} size={56} />}
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {getProfileName(profile)}
            </Text>
            {description ? (
              <Text variant="caption" color="textMuted" numberOfLines={3}>
                {description}
              </Text>
            ) : null}
          </View>
        </View>
        <Text variant="secondary" color="onPrimary" style={styles.address}>
          {removeUrlScheme(profile.publicUrl)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  conversation: {
    paddingVertical: spacing.section,
    paddingRight: spacing.md,
    paddingLeft: spacing.section,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  bubble: {
    padding: spacing.xs,
    borderRadius: 22,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  card: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.cardTop,
  },
  texts: { flex: 1, gap: 2, overflow: 'hidden' },
  address: { padding: spacing.sm, paddingHorizontal: spacing.md, textDecorationLine: 'underline' },
}));
