import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';

testContract("another account's handle is taken", async ({ signIn }) => {
  const { handle } = await createProfile((await signIn()).api);
  const { api } = await signIn();

  const creation = await api.post('/profiles', { handle, type: 'creator', categoryId: 'cafe' });

  expect(creation.data).toMatchObject({ status: 409, code: 'handle_taken' });
  expect((await api.get(`/handles/${handle}/available`)).data.reason).toBe('taken');
});

testContract("another account's profile is not found", async ({ signIn }) => {
  const { id } = await createProfile((await signIn()).api);
  const { api } = await signIn();

  expect((await api.get(`/profiles/${id}`)).status).toBe(404);
});

testContract('publishing needs a display name', async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api);

  const response = await api.patch(`/profiles/${id}`, { status: 'live' });

  expect(response.data.errors).toEqual([{ field: 'displayName', code: 'required' }]);
});

testContract('a deleted profile leaves the list', async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api);

  await api.delete(`/profiles/${id}`);

  expect((await api.get('/profiles')).data).toEqual([]);
});

testContract('a bio is normalised and versioned', async ({ signIn }) => {
  const { api } = await signIn();

  const profile = await createProfile(api, { bio: ' Fresh\r\nbread ' });

  expect(profile).toMatchObject({ bio: 'Fresh\nbread', bioVersion: 1 });
});

testContract('a stale bio save conflicts', async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api, { bio: 'First' });

  const response = await api.put(`/profiles/${id}/bio`, { bio: 'Second', baseVersion: 0 });

  expect(response.data).toMatchObject({
    code: 'bio_conflict',
    currentRevision: { bio: 'First', bioVersion: 1, deviceName: 'Pixel 9' },
  });
});

testContract('a repeated bio save adds no revision', async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api, { bio: 'First' });

  const response = await api.put(`/profiles/${id}/bio`, { bio: 'First', baseVersion: 0 });

  expect(response.status).toBe(200);
  expect((await api.get(`/profiles/${id}/bio/revisions`)).data).toHaveLength(1);
});
