import { expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

async function createLocationClient() {
  const { api, profile, profilePath } = await server.createOwner();
  return {
    profile,
    getLocation: async () => (await api.get(`${profilePath}/location`)).body,
    updateLocation: (fields) => api.patch(`${profilePath}/location`).send(fields),
  };
}

test('a new profile has an empty, hidden location', async () => {
  const { profile, getLocation } = await createLocationClient();

  expect(await getLocation()).toEqual({
    profileId: profile.id,
    line1: '',
    city: '',
    country: '',
    lat: null,
    lng: null,
    showPublic: false,
  });
});

test('concurrent updates of different fields all apply', async () => {
  const { getLocation, updateLocation } = await createLocationClient();

  await Promise.all([
    updateLocation({ city: 'Bristol' }),
    updateLocation({ showPublic: true }),
    updateLocation({ lat: 0, lng: -2.5879 }),
  ]);

  expect(await getLocation()).toMatchObject({
    city: 'Bristol',
    showPublic: true,
    lat: 0,
    lng: -2.5879,
  });
});

test('the country is upper-cased', async () => {
  const { updateLocation } = await createLocationClient();

  expect((await updateLocation({ country: 'gb' })).body.country).toBe('GB');
});

test.each([{ lat: null, lng: null }, { country: '' }])(
  'the update %j clears its fields',
  async (update) => {
    const { getLocation, updateLocation } = await createLocationClient();
    await updateLocation({ country: 'GB', lat: 51.45, lng: -2.58 }).expect(200);

    await updateLocation(update).expect(200);

    expect(await getLocation()).toMatchObject(update);
  },
);

test.each([
  [{ country: 'UK' }, 'country', 'invalid'],
  [{ lat: 51.45 }, 'lng', 'required'],
  [{ lat: 90.1, lng: 0 }, 'lat', 'too_large'],
  [{ lat: 0, lng: -1e300 }, 'lng', 'invalid'],
])('the update %j is refused at %s as %s', async (update, field, code) => {
  const { updateLocation } = await createLocationClient();

  expect((await updateLocation(update)).body.errors).toEqual([{ field, code }]);
});
