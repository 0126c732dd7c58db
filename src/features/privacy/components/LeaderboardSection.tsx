import { useQuery } from '@tanstack/react-query';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLeaderboardPrefsOptions } from '@/api';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { spacing } from '@/theme';
import { ListGroup, SectionTitle, SkeletonRows, Text } from '@/ui';
import { useUpdateLeaderboardPrefs } from '../api/mutations';
import { OptimisticToggleRow } from './OptimisticToggleRow';

const switches = [
  { field: 'showName', icon: IdentificationCardIcon },
  { field: 'showAvatar', icon: UserCircleIcon },
  { field: 'showBadges', icon: MedalIcon },
  { field: 'showActivity', icon: LightningIcon },
] as const;

export function LeaderboardSection() {
  const { t } = useTranslation();
  const query = useQuery(getLeaderboardPrefsOptions());
  const update = useUpdateLeaderboardPrefs();
  const prefs = query.data;
  return (
    <>
      <SectionTitle>{t('privacy.leaderboards.title')}</SectionTitle>
      <Text variant="secondary" color="textMuted" style={styles.scope}>
        {t('privacy.leaderboards.scope')}
      </Text>
      {prefs ? (
        <ListGroup>
          {switches.map(({ field, icon }) => (
            <OptimisticToggleRow
              key={field}
              icon={icon}
              title={t(`privacy.leaderboards.${field}`)}
              savedValue={prefs[field]}
              saveValue={(isOn) => update.mutateAsync({ [field]: isOn })}
            />
          ))}
        </ListGroup>
      ) : (
        <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={switches.length} />} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scope: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: 6 },
});
