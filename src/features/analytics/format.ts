import type { AnalyticsMetric } from '@/api';
import { i18n } from '@/i18n';

const countFormat = new Intl.NumberFormat(i18n.language);

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** "1,284" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "1,284 views" */
export function formatMetricCount(metric: AnalyticsMetric, count: number): string {
  return i18n.t(`analytics.counts.${metric}`, { count });
}

/** The flag emoji of an uppercase ISO 3166-1 alpha-2 `countryCode`. */
export function formatFlag(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
