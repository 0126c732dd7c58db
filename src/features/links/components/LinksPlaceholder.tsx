import type { UseQueryResult } from '@tanstack/react-query';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { Notice, SectionTitle, Skeleton, SkeletonRows } from '@/ui';

/** Smaller than `QueryPlaceholder`, because the bio editor above it stays usable. */
export function LinksPlaceholder({ query }: { query: UseQueryResult<unknown, unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <SectionTitle>{t('links.heading')}</SectionTitle>
      {!isOnline && <Notice icon={WifiSlashIcon} message={t('links.offlineEmpty')} />}
      {isOnline && query.isError && (
        <Notice
          tone="error"
          title={t('links.loadFailed')}
          message={describeError(query.error)}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      )}
      {isOnline && !query.isError && (
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      )}
    </>
  );
}
