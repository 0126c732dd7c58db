import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/lib/dates';
import { Notice } from '@/ui';

/** States the age of the cached figures that remain after a failed refetch. */
export function UpdateFailedNotice({ query }: { query: UseQueryResult<unknown, unknown> }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('analytics.updateFailed')}
      message={t('analytics.lastUpdated', { time: formatDateTime(query.dataUpdatedAt) })}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
