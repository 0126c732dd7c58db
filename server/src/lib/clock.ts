export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * 1000);
}

/** Returns the UTC date as YYYY-MM-DD. */
export function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

const longDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Returns the UTC date as users read it: 10 January 2027. */
export function formatLongDate(instant: Date): string {
  return longDateFormat.format(instant);
}
