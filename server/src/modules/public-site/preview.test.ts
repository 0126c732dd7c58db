import { expect, test } from 'vitest';
import { createPublicProfile } from '../../test/public-profile.ts';
import { startTestServer } from '../../test/test-server.ts';
import { IPHONE_USER_AGENT, listEvents } from '../../test/visitors.ts';

const server = await startTestServer();

const fetchPreview = ({ api, profilePath }) =>
  api.get(`${profilePath}/preview`).set('User-Agent', IPHONE_USER_AGENT).expect(200);

test('equals the public page of a profile without links or custom pages', async () => {
  const owner = await createPublicProfile(server);
  await owner.addItem();

  expect(await fetchPreview(owner)).toMatchObject({
    type: 'text/html',
    text: await owner.fetchHtml(),
  });
});

test('shows a draft without a display name under its handle', async () => {
  const owner = await server.createOwner();

  expect((await fetchPreview(owner)).text).toContain(`>${owner.profile.handle}</h1>`);
});

test('links straight to the targets', async () => {
  const owner = await createPublicProfile(server);
  await owner.addLink({ url: 'https://bakery.example/order' });

  const { text } = await fetchPreview(owner);

  expect(text).toContain('href="https://bakery.example/order"');
  expect(text).not.toContain('/redirect/');
});

test('contains custom pages instead of links to them', async () => {
  const owner = await createPublicProfile(server);
  await owner.addPage({ slug: 'our-story', body: 'We bake at night.' });

  const { text } = await fetchPreview(owner);

  expect(text).toContain('We bake at night.');
  expect(text).not.toContain('/our-story');
});

test('records no event', async () => {
  const owner = await createPublicProfile(server);

  await fetchPreview(owner);

  expect(await listEvents(server, owner.profile.id)).toEqual([]);
});

test('a cached preview is replaced after an edit', async () => {
  const { api, profilePath } = await server.createOwner();
  await api.get(`${profilePath}/preview`).expect(200);

  await api.patch(profilePath).send({ tagline: 'Open on Sundays' });

  expect((await api.get(`${profilePath}/preview`)).text).toContain('Open on Sundays');
});

test('a client may not store the preview', async () => {
  const { api, profilePath } = await server.createOwner();

  const response = await api.get(`${profilePath}/preview`);

  expect(response.headers['cache-control']).toBe('no-store');
});
