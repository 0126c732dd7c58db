import type { Dependencies } from '../../dependencies.ts';
import { UNKNOWN_LOCATION } from '../../lib/geo-locator.ts';
import { getCountryName } from '../countries/service.ts';
import { getOwnedProfile, type OwnedProfileKey } from '../profiles/ownership.ts';
import { countEvents, TOP_LIST_LENGTH } from './count-events.ts';
import { buildPeriod } from './period.ts';
import type { Analytics, AnalyticsQuery } from './schemas.ts';

const eventKinds = { views: 'view', clicks: 'click' } as const;

// Names are sorted here because the collation of the database depends on how it was created.
const collator = new Intl.Collator('en');

/** Sorts by descending count, then by name. Rows that tie on both keep their order. */
function sortByCount<Row extends { count: number }>(rows: Row[], getName: (row: Row) => string) {
  return rows.toSorted(
    (first, second) =>
      second.count - first.count || collator.compare(getName(first), getName(second)),
  );
}

function selectTopRows<Row extends { name: string; count: number }>(rows: Row[]): Row[] {
  return sortByCount(rows, ({ name }) => name).slice(0, TOP_LIST_LENGTH);
}

const getCountryCode = (country: string) => (country === UNKNOWN_LOCATION ? null : country);

export async function getAnalytics(
  { database, reportingDatabase, clock }: Dependencies,
  key: OwnedProfileKey,
  { range, metric, timeZone }: AnalyticsQuery,
): Promise<Analytics> {
  const profile = await getOwnedProfile(database, key);
  const period = buildPeriod(range, timeZone, clock.now());
  const counts = await countEvents(reportingDatabase, {
    profileId: profile.id,
    kind: eventKinds[metric],
    period,
  });

  const countries = counts.countries.map(({ country, count }) => ({
    name: getCountryName(country),
    code: getCountryCode(country),
    count,
  }));
  const cities = sortByCount(counts.cities, ({ country }) => getCountryName(country)).map(
    ({ city, country, count }) => ({ name: city, countryCode: getCountryCode(country), count }),
  );
  return {
    range,
    metric,
    startDate: period.startDate,
    endDate: period.endDate,
    series: period.buckets.map(({ date }, index) => ({
      date,
      count: counts.bucketCounts[index] ?? 0,
    })),
    totalCount: counts.bucketCounts.reduce((total, count) => total + count, 0),
    uniqueVisitorCount: counts.uniqueVisitorCount,
    topCountries: selectTopRows(countries),
    topCities: selectTopRows(cities),
    topDevices: selectTopRows(counts.devices),
    linkClicks: sortByCount(counts.links, ({ title }) => title),
  };
}
