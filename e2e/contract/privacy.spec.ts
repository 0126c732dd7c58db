import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';

async function createLocationClient(signIn) {
  const { api } = await signIn();
  const { id } = await createProfile(api);
  return { api, locationPath: `/profiles/${id}/location` };
}

testContract('a new profile has an empty, hidden location', async ({ signIn }) => {
  const { api, locationPath } = await createLocationClient(signIn);

  const { data } = await api.get(locationPath);

  expect(data).toMatchObject({ line1: '', city: '', country: '', lat: null, showPublic: false });
});

testContract('a location update keeps the fields that it omits', async ({ signIn }) => {
  const { api, locationPath } = await createLocationClient(signIn);
  await api.patch(locationPath, { city: ' Porto ', country: 'PT' });

  const { data } = await api.patch(locationPath, { showPublic: true });

  expect(data).toMatchObject({ city: 'Porto', country: 'PT', showPublic: true });
});

testContract('a latitude needs a longitude', async ({ signIn }) => {
  const { api, locationPath } = await createLocationClient(signIn);

  const { data } = await api.patch(locationPath, { lat: 41.15 });

  expect(data.errors).toEqual([{ field: 'lng', code: 'required' }]);
});

testContract('an unknown country is rejected', async ({ signIn }) => {
  const { api, locationPath } = await createLocationClient(signIn);

  const { data } = await api.patch(locationPath, { country: 'ZZ' });

  expect(data.errors).toEqual([{ field: 'country', code: 'invalid' }]);
});

testContract('countries have a code and a name', async ({ signIn }) => {
  const { api } = await signIn();

  expect((await api.get('/countries')).data).toContainEqual({ code: 'PT', name: 'Portugal' });
});

testContract('a leaderboard update leaves the other switches off', async ({ signIn }) => {
  const { api } = await signIn();

  await api.patch('/account/leaderboard-prefs', { showBadges: true });

  expect((await api.get('/account/leaderboard-prefs')).data).toEqual({
    showName: false,
    showAvatar: false,
    showBadges: true,
    showActivity: false,
  });
});
