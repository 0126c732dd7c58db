import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@/api';
import { ProfileLogo } from '@/components/ProfileLogo';
import { navigateToProfile } from '@/lib/navigation';
import { getProfileName } from '@/lib/profiles';
import { normalizeText } from '@/lib/text';
import { useHasBioDraft } from '@/store/bioDrafts';
import { spacing } from '@/theme';
import { Badge, Button, Card, Text, Touchable } from '@/ui';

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
          <ProfileLogo profile={profile} size={56} />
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
  bioButton: {
    alignSelf: 'flex-start',
    marginTop: -spacing.md,
    marginBottom: spacing.sm,
    marginLeft: spacing.sm,
  },
});
