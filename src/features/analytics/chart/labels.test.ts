import { formatAxisDate, formatBucket, formatTick } from './labels';

const week = { range: '7d', startDate: '2027-01-01', endDate: '2027-01-07' };
const year = { range: '1y', startDate: '2026-01-08', endDate: '2027-01-07' };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) }));

test.each([
  [500, '500'],
  [1500, '1.5k'],
  [500_000, '500k'],
  [2_000_000, '2M'],
])('the tick %i is labeled %s', (tick, expectedLabel) => {
  expect(formatTick(tick)).toBe(expectedLabel);
});

test('a daily bucket is labeled with its weekday', () => {
  expect(formatBucket(week, '2027-01-02')).toBe('Sat 2 Jan');
});

test('a weekly bucket is labeled from Monday to Sunday', () => {
  expect(formatBucket(year, '2026-12-28')).toBe('28 Dec 2026 – 3 Jan');
});

test('a weekly bucket across two months names its year once', () => {
  expect(formatBucket(year, '2026-04-27')).toBe('27 Apr – 3 May 2026');
});

test('the first weekly bucket starts at startDate', () => {
  expect(formatBucket(year, '2026-01-05')).toBe('8 – 11 Jan 2026');
});

test('the last weekly bucket ends at endDate', () => {
  expect(formatBucket(year, '2027-01-04')).toBe('4 – 7 Jan');
});

test('the axis labels the current date "Today"', () => {
  expect(formatAxisDate(week, week.endDate)).toBe('Today');
});

test('the axis of figures cached yesterday ends with their date', () => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));

  expect(formatAxisDate(week, week.endDate)).toBe('7 Jan');
});
