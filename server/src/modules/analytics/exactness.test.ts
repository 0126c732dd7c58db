import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { events, links } from '../../db/schema/index.ts';
import { addSeconds, SECONDS_PER_DAY } from '../../lib/clock.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

const SEED = 20270110;
const dayCounts = { '7d': 7, '30d': 30, '90d': 90, '1y': 365 };
const countryNames = {
  AR: 'Argentina',
  CH: 'Switzerland',
  DE: 'Germany',
  ES: 'Spain',
  GB: 'United Kingdom',
  PT: 'Portugal',
  Unknown: 'Unknown',
};
const linkFields = [
  { title: 'menu', deletedAt: null },
  { title: 'Order', deletedAt: null },
  { title: 'Évora market', deletedAt: new Date('2026-01-01') },
];

// Each zone is paired with an instant near which the events cluster: a transition, if it has any.
const zoneCases = [
  ['UTC', '2028-02-29T00:00Z'],
  ['Asia/Kathmandu', '2026-12-31T18:15Z'],
  ['+05:45', '2026-12-31T18:15Z'],
  ['Asia/Calcutta', '2026-12-31T18:30Z'],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z'],
  ['Pacific/Pago_Pago', '2027-01-01T11:00Z'],
  ['Europe/Berlin', '2026-03-29T01:00Z'],
  ['US/Pacific', '2026-11-01T09:00Z'],
  ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
  ['America/Havana', '2026-03-08T05:00Z'],
  ['America/Havana', '2026-11-01T05:00Z'],
  ['Atlantic/Azores', '2026-10-25T01:00Z'],
  ['America/Santiago', '2026-04-05T03:00Z'],
];

// Multiples of 15 minutes, or a millisecond less, fall exactly on both sides of a local midnight.
const offsetMsArbitrary = fc
  .tuple(
    fc.oneof(
      fc.integer({ min: -8, max: 8 }),
      fc.integer({ min: -8 * 96, max: 8 * 96 }),
      fc.integer({ min: -370 * 96, max: 370 * 96 }),
    ),
    fc.constantFrom(0, -1),
  )
  .map(([quarterHourCount, extraMs]) => quarterHourCount * 900_000 + extraMs);

const eventArbitrary = fc.record({
  offsetMs: offsetMsArbitrary,
  kind: fc.constantFrom('view', 'click'),
  linkIndex: fc.nat(linkFields.length - 1),
  visitorHash: fc.nat(30).map(String),
  country: fc.constantFrom(...Object.keys(countryNames)),
  city: fc.constantFrom('Córdoba', 'Évora', 'Porto', 'Zürich', 'Unknown'),
  device: fc.constantFrom('mobile', 'desktop', 'tablet', 'other'),
});

const scenarioArbitrary = fc.record({
  range: fc.constantFrom(...Object.keys(dayCounts)),
  metric: fc.constantFrom('views', 'clicks'),
  nowOffsetMs: offsetMsArbitrary.map(Math.abs),
  eventFields: fc.array(eventArbitrary, { minLength: 1, maxLength: 150, size: 'max' }),
});

const subtractDays = (date, dayCount) =>
  addSeconds(new Date(date), -dayCount * SECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);

function findMonday(date) {
  return new Date(date).getUTCDay() === 1 ? date : findMonday(subtractDays(date, 1));
}

/** Counts equal rows, and sorts them by descending count and then by `getSortKeys`. */
function countRows(rows, getSortKeys = (row) => [row.name]) {
  const groups = Map.groupBy(rows, (row) => JSON.stringify(row));
  const getSortText = (row) => getSortKeys(row).join(' ');
  return [...groups.values()]
    .map((group) => ({ ...group[0], count: group.length }))
    .sort((first, second) => getSortText(first).localeCompare(getSortText(second), 'en'))
    .sort((first, second) => second.count - first.count);
}

/** The reference: formats the local date of every event, and never computes a bucket boundary. */
function countNaively({ eventRows, linkRows, range, metric, timeZone, now }) {
  const formatDate = new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
  const dates = Array.from({ length: dayCounts[range] }, (_, index) =>
    subtractDays(formatDate(now), index),
  ).reverse();
  const getBucketDate = (date) => (range === '1y' ? findMonday(date) : date);
  const eventsInRange = eventRows.filter(({ at }) => dates.includes(formatDate(at)));
  const counted = eventsInRange.filter(({ kind }) => `${kind}s` === metric);
  const bucketDates = counted.map(({ at }) => getBucketDate(formatDate(at)));
  const getCode = (country) => (country === 'Unknown' ? null : country);

  return {
    range,
    metric,
    startDate: dates[0],
    endDate: dates.at(-1),
    series: [...new Set(dates.map(getBucketDate))].map((date) => ({
      date,
      count: bucketDates.filter((bucketDate) => bucketDate === date).length,
    })),
    totalCount: counted.length,
    uniqueVisitorCount: new Set(counted.map(({ visitorHash }) => visitorHash)).size,
    topCountries: countRows(
      counted.map(({ country }) => ({ name: countryNames[country], code: getCode(country) })),
    ).slice(0, 5),
    topCities: countRows(
      counted.map(({ city, country }) => ({
        name: city,
        countryCode: city === 'Unknown' ? null : getCode(country),
      })),
      ({ name, countryCode }) => [name, countryNames[countryCode ?? 'Unknown']],
    ).slice(0, 5),
    topDevices: countRows(counted.map(({ device }) => ({ name: device }))),
    linkClicks: countRows(
      eventsInRange
        .filter(({ kind }) => kind === 'click')
        .map(({ linkId }) => linkRows.find(({ id }) => id === linkId))
        .map(({ id, title, deletedAt }) => ({ linkId: id, title, deleted: deletedAt !== null })),
      ({ title }) => [title],
    ),
  };
}

async function insertRows(profileId, eventFields, anchorMs) {
  const linkRows = linkFields.map((fields, position) => ({
    ...fields,
    id: randomUUID(),
    profileId,
    url: 'https://bakery.example',
    position,
  }));
  const eventRows = eventFields.map(({ offsetMs, linkIndex, ...fields }) => ({
    ...fields,
    profileId,
    linkId: fields.kind === 'click' ? linkRows[linkIndex].id : null,
    at: new Date(anchorMs + offsetMs),
  }));
  await server.database.insert(links).values(linkRows);
  await server.database.insert(events).values(eventRows);
  return { linkRows, eventRows };
}

test.each(zoneCases)('equals a naive count in %s around %s', async (timeZone, anchor) => {
  const anchorMs = Date.parse(anchor);
  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ range, metric, nowOffsetMs, eventFields }) => {
      const now = new Date(anchorMs + nowOffsetMs);
      server.clock.setTime(now);
      const owner = await server.createOwner();
      const rows = await insertRows(owner.profile.id, eventFields, anchorMs);

      const response = await owner.api
        .get(`${owner.profilePath}/analytics`)
        .query({ range, metric, timeZone });

      expect(response.body).toEqual(countNaively({ ...rows, range, metric, timeZone, now }));
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 20 });
});
