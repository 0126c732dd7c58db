import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@/api';
import { LOGO_RADIUS_RATIO, ProfileLogo } from '@/components/ProfileLogo';
import { navigateToProfile } from '@/lib/navigation';
import { getProfileName } from '@/lib/profiles';
import { normalizeText } from '@/lib/text';
import { useHasBioDraft } from '@/store/bioDrafts';
import { spacing } from '@/theme';
import { Badge, Button, Card, SkeletonBlock, Text, Touchable } from '@/ui';

const LOGO_SIZE = 56;

export function ProfileCardSkeleton() {
  return (
    <Card>
      <View style={styles.header}>
        <SkeletonBlock
          width={LOGO_SIZE}
          height={LOGO_SIZE}
          radius={LOGO_SIZE * LOGO_RADIUS_RATIO}
        />
        <View style={styles.skeletonNames}>
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="50%" height={12} />
        </View>
        <SkeletonBlock width={48} height={24} />
      </View>
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Card>
  );
}

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const hasBioDraft = useHasBioDraft(profile);
  const name = getProfileName(profile);
  const statusLabel = t(`profiles.${profile.status}`);
  return (
    <Card isFlush>
      <Touchable
        onPress={() => navigateToProfile(profile.id)}
        aria-label={`${name}, @${profile.handle}, ${statusLabel}`}
        style={styles.content}
      >
        <View style={styles.header}>
          <ProfileLogo profile={profile} size={LOGO_SIZE} />
          <View style={styles.names}>
            <Text variant="headline" align="left" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              @{profile.handle}
            </Text>
          </View>
          <Badge label={statusLabel} tone={profile.status === 'live' ? 'success' : 'neutral'} />
        </View>
        {profile.bio ? (
          <Text variant="secondary" color="textMuted" numberOfLines={3}>
            {normalizeText(profile.bio, { multiline: false })}
          </Text>
        ) : null}
      </Touchable>
      {(hasBioDraft || !profile.bio) && (
        <Button
          variant="text"
          isCompact
          icon={hasBioDraft ? NotePencilIcon : PencilSimpleIcon}
          label={t(hasBioDraft ? 'profiles.bioDraftMarker' : 'profiles.writeBio')}
          onPress={() => navigateToProfile(profile.id, 'bio')}
          style={styles.bioButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, overflow: 'hidden' },
  skeletonNames: { flex: 1, gap: spacing.sm },
  bioButton: {
    alignSelf: 'flex-start',
    marginTop: -spacing.md,
    marginBottom: spacing.sm,
    marginLeft: spacing.sm,
  },
});
