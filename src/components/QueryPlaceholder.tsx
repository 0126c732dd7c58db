import type { UseQueryResult } from '@tanstack/react-query';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api';
import { useIsOnline } from '@/lib/useIsOnline';
import { Skeleton, StateView } from '@/ui';

interface QueryPlaceholderProps {
  query: UseQueryResult<unknown, unknown>;
  /** Shapes such as `SkeletonRows`, in the layout of the content. */
  skeleton: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <StateView
        icon={WifiSlashIcon}
        title={t('common.offline')}
        message={t('common.offlineEmpty')}
      />
    );
  }
  if (!query.isError) return <Skeleton>{skeleton}</Skeleton>;
  return (
    <StateView
      icon={CloudWarningIcon}
      title={t('common.loadFailedTitle')}
      message={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
