import dayjs from 'dayjs';
import type * as Api from '@/api/generated';
import { listFakeEvents, type FakeEvent } from '../analyticsEvents';
import { createFieldProblem, defineFakeRoute, getOwnedProfile } from '../route';

const DAY_COUNTS: Record<Api.AnalyticsRange, number> = { '7d': 7, '30d': 30, '90d': 90, '1y': 365 };
const TOP_ROW_COUNT = 5;

function getToday(timeZone: string): string {
  try {
    // The en-CA locale formats a date as YYYY-MM-DD.
    return new Date().toLocaleDateString('en-CA', { timeZone });
  } catch {
    throw createFieldProblem('timeZone', 'invalid');
  }
}

const subtractDays = (date: string, dayCount: number) =>
  dayjs(date).subtract(dayCount, 'day').format('YYYY-MM-DD');

const getMonday = (date: string) => subtractDays(date, (dayjs(date).day() + 6) % 7);

function buildSeries(events: FakeEvent[], range: Api.AnalyticsRange, endDate: string) {
  const countsByDate = new Map<string, number>();
  for (let daysAgo = DAY_COUNTS[range] - 1; daysAgo >= 0; daysAgo--) {
    const day = subtractDays(endDate, daysAgo);
    const date = range === '1y' ? getMonday(day) : day;
    const count = events.filter((event) => event.daysAgo === daysAgo).length;
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + count);
  }
  return [...countsByDate].map(([date, count]) => ({ date, count }));
}

/** Counts equal `rows`, and sorts them by descending count, then by name. */
function countRows<Row extends { name: string }>(rows: Row[]) {
  const countedRows = new Map<string, Row & { count: number }>();
  for (const row of rows) {
    const key = JSON.stringify(row);
    countedRows.set(key, { ...row, count: (countedRows.get(key)?.count ?? 0) + 1 });
  }
  return [...countedRows.values()].sort(
    (first, second) => second.count - first.count || first.name.localeCompare(second.name, 'en'),
  );
}

const countTopRows = <Row extends { name: string }>(rows: Row[]) =>
  countRows(rows).slice(0, TOP_ROW_COUNT);

function countLinkClicks(events: FakeEvent[], links: Api.Link[]): Api.LinkClickCount[] {
  const clicks = events.flatMap(({ link }) => {
    if (!link) return [];
    const currentLink = links.find(({ id }) => id === link.id);
    return { linkId: link.id, name: (currentLink ?? link).title, deleted: !currentLink };
  });
  return countRows(clicks).map(({ name, ...row }) => ({ ...row, title: name }));
}

export const analyticsRoutes = [
  defineFakeRoute<Api.GetAnalyticsData, Api.GetAnalyticsResponses>(
    'get',
    '/profiles/{id}/analytics',
    200,
    (request) => {
      const profile = getOwnedProfile(request, request.path.id);
      const { range = '7d', metric = 'views', timeZone = 'UTC' } = request.query;
      const endDate = getToday(timeZone);
      const rangeEvents = listFakeEvents(request.state, profile).filter(
        ({ daysAgo }) => daysAgo < DAY_COUNTS[range],
      );
      const events = rangeEvents.filter(({ link }) => (link ? 'clicks' : 'views') === metric);
      return {
        range,
        metric,
        startDate: subtractDays(endDate, DAY_COUNTS[range] - 1),
        endDate,
        series: buildSeries(events, range, endDate),
        totalCount: events.length,
        uniqueVisitorCount: new Set(events.map((event) => `${event.daysAgo}:${event.visitorId}`))
          .size,
        topCountries: countTopRows(
          events.map(({ country, countryCode }) => ({ name: country, code: countryCode })),
        ),
        topCities: countTopRows(
          events.map(({ city, countryCode }) => ({ name: city, countryCode })),
        ),
        topDevices: countTopRows(events.map(({ device }) => ({ name: device }))),
        linkClicks: countLinkClicks(rangeEvents, request.state.links),
      };
    },
  ),
];
