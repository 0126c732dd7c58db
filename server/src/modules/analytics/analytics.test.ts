import { describe, expect, test } from 'vitest';
import { events, links } from '../../db/schema/index.ts';
import { startTestServer } from '../../test/test-server.ts';

// The test clock reads Sunday 2027-01-10T12:00Z.
const server = await startTestServer();

async function createAnalyticsOwner() {
  const owner = await server.createOwner();
  const profileId = owner.profile.id;
  const defaultEvent = {
    profileId,
    kind: 'view',
    visitorHash: 'a',
    country: 'PT',
    city: 'Porto',
    device: 'mobile',
    at: server.clock.now(),
  };
  const requestAnalytics = (query) => owner.api.get(`${owner.profilePath}/analytics`).query(query);
  return {
    requestAnalytics,
    getAnalytics: async (query = {}) => (await requestAnalytics(query).expect(200)).body,
    insertEvents: (rows) =>
      server.database.insert(events).values(rows.map((row) => ({ ...defaultEvent, ...row }))),
    async insertLink(fields) {
      const values = { profileId, url: 'https://bakery.example', position: 0, ...fields };
      const [link] = await server.database.insert(links).values(values).returning();
      return link.id;
    },
  };
}

const listNames = (rows) => rows.map(({ name }) => name);

describe('series', () => {
  test('a profile without events has zeros and empty lists', async () => {
    const owner = await createAnalyticsOwner();

    expect(await owner.getAnalytics()).toEqual({
      range: '7d',
      metric: 'views',
      startDate: '2027-01-04',
      endDate: '2027-01-10',
      series: ['04', '05', '06', '07', '08', '09', '10'].map((day) => ({
        date: `2027-01-${day}`,
        count: 0,
      })),
      totalCount: 0,
      uniqueVisitorCount: 0,
      topCountries: [],
      topCities: [],
      topDevices: [],
      linkClicks: [],
    });
  });

  test('the range ends today in timeZone', async () => {
    const owner = await createAnalyticsOwner();

    const { endDate } = await owner.getAnalytics({ timeZone: 'Pacific/Kiritimati' });

    expect(endDate).toBe('2027-01-11');
  });

  test('local midnight separates two buckets', async () => {
    const owner = await createAnalyticsOwner();
    await owner.insertEvents([
      { at: new Date('2027-01-09T18:14:59.999Z') },
      { at: new Date('2027-01-09T18:15:00.000Z') },
    ]);

    const { series } = await owner.getAnalytics({ timeZone: 'Asia/Kathmandu' });

    expect(series.slice(-2)).toEqual([
      { date: '2027-01-09', count: 1 },
      { date: '2027-01-10', count: 1 },
    ]);
  });

  test('the first week of 1y is dated by its Monday and counts only days in the range', async () => {
    const owner = await createAnalyticsOwner();
    await owner.insertEvents([
      { at: new Date('2026-01-10T23:59:59.999Z') },
      { at: new Date('2026-01-11T00:00:00.000Z') },
    ]);

    const { startDate, series } = await owner.getAnalytics({ range: '1y' });

    expect(startDate).toBe('2026-01-11');
    expect(series[0]).toEqual({ date: '2026-01-05', count: 1 });
  });
});

describe('totals', () => {
  test('three views by two visitors are two unique visitors', async () => {
    const owner = await createAnalyticsOwner();
    await owner.insertEvents([{ visitorHash: 'a' }, { visitorHash: 'a' }, { visitorHash: 'b' }]);

    expect(await owner.getAnalytics()).toMatchObject({ totalCount: 3, uniqueVisitorCount: 2 });
  });

  test("another profile's events are not counted", async () => {
    const owner = await createAnalyticsOwner();
    const otherOwner = await createAnalyticsOwner();
    await otherOwner.insertEvents([{ kind: 'view' }]);

    expect(await owner.getAnalytics()).toMatchObject({ totalCount: 0, topCountries: [] });
  });
});

describe('top lists', () => {
  test('countries tie by English name, not by code, and are cut to five', async () => {
    const owner = await createAnalyticsOwner();
    const countryCodes = ['CH', 'DE', 'ES', 'FR', 'GB', 'AX'];
    await owner.insertEvents(countryCodes.map((country) => ({ country })));

    const { topCountries } = await owner.getAnalytics();

    expect(listNames(topCountries)).toEqual([
      'Åland Islands',
      'France',
      'Germany',
      'Spain',
      'Switzerland',
    ]);
  });

  test('an unknown country has no code', async () => {
    const owner = await createAnalyticsOwner();
    await owner.insertEvents([{ country: 'Unknown', city: 'Unknown' }]);

    const { topCountries } = await owner.getAnalytics();

    expect(topCountries).toEqual([{ name: 'Unknown', code: null, count: 1 }]);
  });

  test('two cities of one name in different countries are separate rows', async () => {
    const owner = await createAnalyticsOwner();
    await owner.insertEvents([
      { country: 'ES', city: 'Córdoba' },
      { country: 'AR', city: 'Córdoba' },
    ]);

    expect((await owner.getAnalytics()).topCities).toEqual([
      { name: 'Córdoba', countryCode: 'AR', count: 1 },
      { name: 'Córdoba', countryCode: 'ES', count: 1 },
    ]);
  });

  test('the unknown cities of all countries are one row', async () => {
    const owner = await createAnalyticsOwner();
    await owner.insertEvents([
      { country: 'ES', city: 'Unknown' },
      { country: 'PT', city: 'Unknown' },
    ]);

    const { topCities } = await owner.getAnalytics();

    expect(topCities).toEqual([{ name: 'Unknown', countryCode: null, count: 2 }]);
  });
});

describe('linkClicks', () => {
  test.each(['views', 'clicks'])('lists the clicked links for metric=%s', async (metric) => {
    const owner = await createAnalyticsOwner();
    const linkId = await owner.insertLink({ title: 'Menu' });
    await owner.insertLink({ title: 'Never clicked' });
    await owner.insertEvents([{ kind: 'click', linkId }]);

    const { linkClicks } = await owner.getAnalytics({ metric });

    expect(linkClicks).toEqual([{ linkId, title: 'Menu', deleted: false, count: 1 }]);
  });

  test('keeps the clicks of a deleted link', async () => {
    const owner = await createAnalyticsOwner();
    const linkId = await owner.insertLink({ title: 'Menu', deletedAt: server.clock.now() });
    await owner.insertEvents([{ kind: 'click', linkId }]);

    const { linkClicks } = await owner.getAnalytics();

    expect(linkClicks).toEqual([{ linkId, title: 'Menu', deleted: true, count: 1 }]);
  });
});

test.each([
  ['timeZone', 'Mars/Olympus_Mons'],
  ['timeZone', ''],
  ['range', '14d'],
  ['metric', 'likes'],
])('%s=%j is a 400 that names the parameter', async (field, value) => {
  const owner = await createAnalyticsOwner();

  const response = await owner.requestAnalytics({ [field]: value });

  expect(response).toMatchObject({ status: 400, body: { errors: [{ field, code: 'invalid' }] } });
});
