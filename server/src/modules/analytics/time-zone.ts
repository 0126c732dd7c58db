import { addSeconds, formatUtcDate, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../lib/clock.ts';

// Time zones are resolved here and never in SQL: PostgreSQL inverts the sign of "+05:45", may lack
// legacy names such as "Asia/Calcutta", and picks the later midnight where there are two.

/** A calendar date as YYYY-MM-DD, which sorts chronologically. */
export type LocalDate = string;

const UTC_OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(addSeconds(new Date(date), dayCount * SECONDS_PER_DAY));
}

/** Returns the Monday on or before `date`. */
export function getStartOfWeek(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Converts between instants and the dates of `timeZone`. Throws a RangeError if it is unknown. */
export function createLocalCalendar(timeZone: string) {
  const offsetFormat = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });

  function getOffsetSeconds(instant: Date): number {
    const match = UTC_OFFSET_PATTERN.exec(offsetFormat.format(instant));
    if (!match) return 0; // A zero offset can be formatted as a bare "GMT".
    const [, sign, hours, minutes] = match;
    const seconds = Number(hours) * SECONDS_PER_HOUR + Number(minutes) * 60;
    return sign === '-' ? -seconds : seconds;
  }

  function getDate(instant: Date): LocalDate {
    return formatUtcDate(addSeconds(instant, getOffsetSeconds(instant)));
  }

  /** Returns the first instant of `date`, also where a transition skips or repeats midnight. */
  function getStartOfDay(date: LocalDate): Date {
    const utcMidnight = new Date(date);
    const offsetBefore = getOffsetSeconds(addSeconds(utcMidnight, -SECONDS_PER_DAY));
    const offsetAfter = getOffsetSeconds(addSeconds(utcMidnight, SECONDS_PER_DAY));
    const earlierMidnight = addSeconds(utcMidnight, -Math.max(offsetBefore, offsetAfter));
    const laterMidnight = addSeconds(utcMidnight, -Math.min(offsetBefore, offsetAfter));
    return getDate(earlierMidnight) === date ? earlierMidnight : laterMidnight;
  }

  return { getDate, getStartOfDay };
}

/** `Intl.supportedValuesOf('timeZone')` omits valid aliases, so the constructor decides. */
export function isKnownTimeZone(timeZone: string): boolean {
  try {
    createLocalCalendar(timeZone);
    return true;
  } catch {
    return false;
  }
}
