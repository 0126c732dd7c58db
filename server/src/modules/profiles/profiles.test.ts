import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createUniqueName, startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

function createProfile(api, fields = {}) {
  const defaults = { handle: createUniqueName('shop'), type: 'business', categoryId: 'bakery' };
  return api.post('/profiles').send({ ...defaults, ...fields });
}

describe('handle availability', () => {
  test.each([
    ['clay-club', null],
    ['a1b', null],
    ['a'.repeat(30), null],
    ['ab', 'invalid'],
    ['a'.repeat(31), 'invalid'],
    ['-clay', 'invalid'],
    ['clay-', 'invalid'],
    ['clay--club', 'invalid'],
    ['clay_club', 'invalid'],
    ['admin', 'reserved'],
  ])('%s has reason=%s', async (handle, reason) => {
    const { api } = await server.signIn();

    const response = await api.get(`/handles/${handle}/available`);

    expect(response.body).toMatchObject({ available: reason === null, reason });
  });

  test("another account's handle is taken, in any letter case", async () => {
    const { profile } = await server.createOwner();
    const { api } = await server.signIn();

    const response = await api.get(`/handles/${profile.handle.toUpperCase()}/available`);

    expect(response.body).toMatchObject({ available: false, reason: 'taken' });
  });
});

describe('creating a profile', () => {
  test('a new profile is a draft with an empty name and a public URL', async () => {
    const { api } = await server.signIn();

    const response = await createProfile(api, { handle: 'north-light' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'draft',
      displayName: '',
      bioVersion: 0,
      publicUrl: 'https://awning.example/north-light',
    });
  });

  test('of two accounts racing for a handle, one gets 201 and one 409', async () => {
    const handle = createUniqueName('shop');
    const accounts = [await server.signIn(), await server.signIn()];

    const responses = await Promise.all(accounts.map(({ api }) => createProfile(api, { handle })));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
  });

  test('repeating a create with the same id makes no duplicate', async () => {
    const { api } = await server.signIn();
    const fields = { id: randomUUID(), handle: createUniqueName('shop') };
    await createProfile(api, fields);

    await createProfile(api, { ...fields, type: 'creator' }).expect(201);

    expect((await api.get('/profiles')).body).toMatchObject([{ ...fields, type: 'creator' }]);
  });

  test("the id of another account's profile answers 404 and changes nothing", async () => {
    const owner = await server.createOwner();
    const { api } = await server.signIn();

    await createProfile(api, { id: owner.profile.id }).expect(404);

    expect((await owner.api.get(owner.profilePath)).body).toEqual(owner.profile);
  });

  test('parallel creates stop at 20 profiles', async () => {
    const { api } = await server.signIn();

    const responses = await Promise.all(Array.from({ length: 22 }, () => createProfile(api)));

    expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
      { body: { code: 'limit_reached', limit: 20 } },
      { body: { code: 'limit_reached', limit: 20 } },
    ]);
  });

  test.each([
    ['handle', 'api', 'reserved'],
    ['categoryId', 'no-such-category', 'invalid'],
  ])('%s=%s is rejected as %s', async (field, value, code) => {
    const { api } = await server.signIn();

    const response = await createProfile(api, { [field]: value });

    expect(response.body.errors).toEqual([{ field, code }]);
  });
});

describe('updating a profile', () => {
  test('only the fields sent change', async () => {
    const { api, profile, profilePath } = await server.createLiveOwner({ theme: 'dark' });

    const response = await api.patch(profilePath).send({ tagline: ' Fresh\nbread ' });

    expect(response.body).toEqual({ ...profile, tagline: 'Fresh bread' });
  });

  test('publishing needs a display name', async () => {
    const { api, profilePath } = await server.createOwner();

    const response = await api.patch(profilePath).send({ status: 'live' });

    expect(response.body.errors).toEqual([{ field: 'displayName', code: 'required' }]);
  });

  test("a live profile's display name cannot be emptied", async () => {
    const { api, profilePath } = await server.createLiveOwner();

    const response = await api.patch(profilePath).send({ displayName: '  ' });

    expect(response.body.errors).toEqual([{ field: 'displayName', code: 'required' }]);
  });
});

test('deleting a profile releases its handle', async () => {
  const { api, profile, profilePath } = await server.createOwner();

  await api.delete(profilePath).expect(204);

  expect((await api.get(`/handles/${profile.handle}/available`)).body.available).toBe(true);
});

test('the migration seeds about 100 categories under parents', async () => {
  const { body } = await server.api.get('/categories');

  expect(body.filter(({ parentId }) => parentId !== null).length).toBeGreaterThanOrEqual(100);
});
