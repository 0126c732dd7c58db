import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { formatRecentInstant, isToday } from '@/lib/dates';
import { useIsOnline } from '@/lib/useIsOnline';
import { Notice } from '@/ui';

/** Renders nothing while online. `cachedAt` is the `dataUpdatedAt` of the data on the screen. */
export function OfflineBanner({ cachedAt }: { cachedAt?: number }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  const message = cachedAt
    ? t(isToday(cachedAt) ? 'common.offlineCachedToday' : 'common.offlineCachedEarlier', {
        time: formatRecentInstant(cachedAt),
      })
    : t('common.offlineBlocked');
  return (
    <Notice tone="warning" icon={WifiSlashIcon} title={t('common.offline')} message={message} />
  );
}
