import { useQuery } from '@tanstack/react-query';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useTranslation } from 'react-i18next';
import { limits, listBioRevisionsOptions, type Profile } from '@/api';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { formatDateTime } from '@/lib/dates';
import { Badge, Button, SkeletonRows, StateView, Text } from '@/ui';
import { dispatchToBioEditor } from '../editor/store';
import { BioVersionCard } from './BioVersionCard';

export function BioHistory({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const { t } = useTranslation();
  const query = useQuery({
    ...listBioRevisionsOptions({ path: { id: profile.id } }),
    staleTime: 0,
  });
  if (!query.data) return <QueryPlaceholder query={query} skeleton={<SkeletonRows />} />;
  if (query.data.length === 0) {
    return (
      <StateView
        icon={ClockCounterClockwiseIcon}
        title={t('bio.historySheet.emptyTitle')}
        message={t('bio.historySheet.emptyMessage')}
        action={{ label: t('bio.historySheet.emptyAction'), onPress: onClose }}
      />
    );
  }

  function restoreText(text: string) {
    dispatchToBioEditor(profile, { type: 'draftReplaced', text });
    onClose();
  }

  return (
    <>
      <OfflineBanner cachedAt={query.dataUpdatedAt} />
      <Text variant="secondary" color="textMuted">
        {t('bio.historySheet.message', { limit: limits.bioRevisionsPerProfile })}
      </Text>
      {query.data.map(({ bio, bioVersion, deviceName, savedAt }) => (
        <BioVersionCard
          key={bioVersion}
          caption={`${formatDateTime(savedAt)} · ${deviceName}`}
          text={bio}
          trailing={
            bioVersion === profile.bioVersion ? (
              <Badge label={t('bio.historySheet.current')} tone="primary" />
            ) : (
              <Button
                isCompact
                variant="tonal"
                label={t('bio.historySheet.restore')}
                onPress={() => restoreText(bio)}
              />
            )
          }
        />
      ))}
    </>
  );
}
