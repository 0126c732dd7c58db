import { expect, test } from 'vitest';
import { createLocalCalendar, getStartOfWeek } from './time-zone.ts';

test.each([
  ['UTC', 'UTC', '2027-01-10', '2027-01-10T00:00Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2027-01-10', '2027-01-09T18:15Z'],
  ['an offset in place of a name', '+05:45', '2027-01-10', '2027-01-09T18:15Z'],
  ['a legacy name', 'Asia/Calcutta', '2027-01-10', '2027-01-09T18:30Z'],
  ['a negative 30-minute offset', 'America/St_Johns', '2027-01-10', '2027-01-10T03:30Z'],
  ['a 23-hour day', 'Europe/Berlin', '2026-03-29', '2026-03-28T23:00Z'],
  ['the day after a 23-hour day', 'Europe/Berlin', '2026-03-30', '2026-03-29T22:00Z'],
  ['a skipped midnight', 'America/Havana', '2026-03-08', '2026-03-08T05:00Z'],
  ['a repeated midnight', 'America/Havana', '2026-11-01', '2026-11-01T04:00Z'],
  ['a repeated midnight at offset zero', 'Atlantic/Azores', '2026-10-25', '2026-10-25T00:00Z'],
  ['a repeated hour before midnight', 'America/Santiago', '2026-04-05', '2026-04-05T04:00Z'],
  ['a skipped hour before midnight', 'America/Nuuk', '2026-03-29', '2026-03-29T01:00Z'],
])('getStartOfDay handles %s', (_description, timeZone, date, expectedInstant) => {
  expect(createLocalCalendar(timeZone).getStartOfDay(date)).toEqual(new Date(expectedInstant));
});

test.each([
  ['a Monday', '2027-01-04'],
  ['a Sunday', '2027-01-10'],
])('getStartOfWeek returns the Monday for %s', (_description, date) => {
  expect(getStartOfWeek(date)).toBe('2027-01-04');
});
