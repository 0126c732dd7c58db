import type { AnalyticsRange } from './schemas.ts';
import { addDays, createLocalCalendar, getStartOfWeek, type LocalDate } from './time-zone.ts';

const dayCounts: Record<AnalyticsRange, number> = { '7d': 7, '30d': 30, '90d': 90, '1y': 365 };

/** Includes `startsAt` and excludes `endsAt`. */
interface Interval {
  startsAt: Date;
  endsAt: Date;
}

interface Bucket {
  date: LocalDate;
  startsAt: Date;
}

export interface Period extends Interval {
  startDate: LocalDate;
  endDate: LocalDate;
  /** Oldest first. Each ends where the next starts, and the last at the period's `endsAt`. */
  buckets: Bucket[];
}

/** Returns the local days of `range` up to today. The first and last week of 1y can be partial. */
export function buildPeriod(range: AnalyticsRange, timeZone: string, now: Date): Period {
  const calendar = createLocalCalendar(timeZone);
  const endDate = calendar.getDate(now);
  const startDate = addDays(endDate, 1 - dayCounts[range]);
  const isWeekly = range === '1y';
  const firstBucketDate = isWeekly ? getStartOfWeek(startDate) : startDate;

  const buckets: Bucket[] = [];
  for (let date = firstBucketDate; date <= endDate; date = addDays(date, isWeekly ? 7 : 1)) {
    buckets.push({ date, startsAt: calendar.getStartOfDay(date < startDate ? startDate : date) });
  }
  return {
    startDate,
    endDate,
    startsAt: calendar.getStartOfDay(startDate),
    endsAt: calendar.getStartOfDay(addDays(endDate, 1)),
    buckets,
  };
}
