import { gt } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { events } from '../src/db/schema/index.ts';
import { getLinkStatus } from '../src/modules/links/status.ts';
import { startTestServer } from '../src/test/test-server.ts';
import { DEMO_EMAIL, seedDemoAccount } from './demo-account.ts';

const server = await startTestServer();
await seedDemoAccount(server);
const { api } = await server.signIn(DEMO_EMAIL);
const getBody = async (path) => (await api.get(path).expect(200)).body;
const profiles = await getBody('/profiles');
const bakery = profiles.find(({ handle }) => handle === 'rye-and-ember');
const bakeryPath = `/profiles/${bakery.id}`;

test('the account has two live profiles and a draft', () => {
  expect(profiles.map(({ status }) => status).sort()).toEqual(['draft', 'live', 'live']);
});

test('the bakery has a link in every status', async () => {
  const parseInstant = (instant) => instant && new Date(instant);
  const links = await getBody(`${bakeryPath}/links`);

  const statuses = links.map(({ startsAt, endsAt }) =>
    getLinkStatus(
      { startsAt: parseInstant(startsAt), endsAt: parseInstant(endsAt) },
      server.clock.now(),
    ),
  );

  expect(new Set(statuses)).toEqual(new Set(['live', 'scheduled', 'expired']));
});

test("the bakery's logo and the images of its visible items are served", async () => {
  const items = await getBody(`${bakeryPath}/items`);
  const imageUrls = items.filter(({ visible }) => visible).map(({ imageUrl }) => imageUrl);

  for (const url of [bakery.logoUrl, ...imageUrls]) {
    const response = await server.site.get(new URL(url).pathname);
    expect(response).toMatchObject({ status: 200, type: 'image/webp' });
  }
});

test.each(['views', 'clicks'])('the bakery has %s in every week of the year', async (metric) => {
  const { series } = await getBody(`${bakeryPath}/analytics?range=1y&metric=${metric}`);

  expect(series.filter(({ count }) => count === 0)).toEqual([]);
});

test('a link has clicks only while it is live', async () => {
  const { linkClicks } = await getBody(`${bakeryPath}/analytics?range=7d`);

  expect(linkClicks.map(({ title }) => title)).toEqual([
    'Order for pick-up',
    "This week's menu",
    'Instagram',
  ]);
});

test('no event is in the future', async () => {
  expect(await server.database.$count(events, gt(events.at, server.clock.now()))).toBe(0);
});

test('a second run keeps what was edited', async () => {
  await api.patch(bakeryPath).send({ tagline: 'Closed in August' }).expect(200);

  await seedDemoAccount(server);

  expect(await getBody(bakeryPath)).toMatchObject({ tagline: 'Closed in August' });
});
