import { getAnalyticsOptions, type AnalyticsMetric, type AnalyticsRange } from '@/api';
import { getDeviceTimeZone } from '@/lib/dates';

export function buildAnalyticsOptions(
  profileId: string,
  range: AnalyticsRange,
  metric: AnalyticsMetric,
) {
  return getAnalyticsOptions({
    path: { id: profileId },
    query: { range, metric, timeZone: getDeviceTimeZone() },
  });
}
