import { onlineManager } from '@tanstack/react-query';
import { describeError } from '@/api';
import { queryClient } from '@/api/queryClient';
import { Screen, showToast, type ScreenProps } from '@/ui';
import { OfflineBanner } from './OfflineBanner';

async function refreshActiveQueries(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  try {
    await queryClient.invalidateQueries(undefined, { throwOnError: true });
  } catch (error) {
    showToast(describeError(error), 'error');
  }
}

/** A screen of server data: pull to refresh, and the offline banner with the time of `cachedAt`. */
export function DataScreen({ cachedAt, ...screenProps }: ScreenProps & { cachedAt: number }) {
  return (
    <Screen
      banner={<OfflineBanner cachedAt={cachedAt} />}
      onRefresh={refreshActiveQueries}
      {...screenProps}
    />
  );
}
