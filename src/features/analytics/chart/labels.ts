// Dates here are local calendar dates (YYYY-MM-DD). dayjs parses them in the device's time zone;
// `new Date(date)` would parse them as UTC and yield the previous day west of Greenwich.
import dayjs from 'dayjs';
import type { Analytics } from '@/api';
import { i18n } from '@/i18n';
import { formatDate, isToday } from '@/lib/dates';
import { formatMetricCount } from '../format';
import { findPeak } from './scale';

type Period = Pick<Analytics, 'range' | 'startDate' | 'endDate'>;

const isWeekly = ({ range }: Period) => range === '1y';

/** "1.5k" or "2M" for a round `tick`. Hermes on iOS has no compact notation. */
export function formatTick(tick: number): string {
  if (tick >= 1_000_000) return i18n.t('analytics.chart.millions', { value: tick / 1_000_000 });
  if (tick >= 1000) return i18n.t('analytics.chart.thousands', { value: tick / 1000 });
  return String(tick);
}

/** Omits the month and the year that `endDate` repeats. */
function formatRangeStart(startDate: string, endDate: string): string {
  const start = dayjs(startDate);
  if (start.isSame(endDate, 'month')) return start.format('D');
  return start.isSame(endDate, 'year') ? start.format('D MMM') : formatDate(startDate);
}

/** "4 – 10 Jan", "27 Apr – 3 May 2026" or "28 Dec 2026 – 3 Jan". */
function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(endDate);
  const start = formatRangeStart(startDate, endDate);
  return i18n.t('analytics.period', { start, end: formatDate(endDate) });
}

/** "Sat 9 Jan" for a day, "4 – 10 Jan" for a week. A partial week names only its counted days. */
export function formatBucket(period: Period, date: string): string {
  if (!isWeekly(period)) return dayjs(date).format('ddd D MMM');
  const { startDate, endDate } = period;
  const sunday = dayjs(date).add(6, 'day').format('YYYY-MM-DD');
  return formatDateRange(date < startDate ? startDate : date, sunday > endDate ? endDate : sunday);
}

export function formatAxisDate(period: Period, date: string): string {
  if (isToday(date)) return i18n.t('analytics.chart.today');
  return dayjs(date).format(isWeekly(period) ? 'MMM YYYY' : 'D MMM');
}

/** Explains the dashed last segment. Cached data that ends before today gets no note. */
export function describeIncompleteBucket(period: Period): string | undefined {
  if (!isToday(period.endDate)) return undefined;
  return i18n.t(isWeekly(period) ? 'analytics.incompleteWeekNote' : 'analytics.incompleteDayNote');
}

/** The text alternative of the chart. */
export function describeChart(analytics: Analytics): string {
  const peak = findPeak(analytics.series);
  return i18n.t(`analytics.chart.${isWeekly(analytics) ? 'weeklySummary' : 'dailySummary'}`, {
    total: formatMetricCount(analytics.metric, analytics.totalCount),
    start: formatDate(analytics.startDate),
    end: formatDate(analytics.endDate),
    peakDate: formatBucket(analytics, peak.date),
    peakCount: formatMetricCount(analytics.metric, peak.count),
  });
}
