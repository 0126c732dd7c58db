import { expect, test } from 'vitest';
import { organisations } from '../../db/schema/index.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const bakery = { name: 'Rye & Ember', domain: 'rye.example' };
await server.database.insert(organisations).values(bakery);

test('an account with the domain is a member', async () => {
  const { api, account } = await server.signIn('owner@rye.example');

  expect((await api.get('/account/organisation')).body).toEqual({
    ...bakery,
    id: account.orgId,
    role: 'member',
  });
});

test('an account created before its organisation is a member', async () => {
  const { api } = await server.signIn('owner@clay.example');

  await server.database.insert(organisations).values({ name: 'Clay Club', domain: 'clay.example' });

  expect((await api.get('/account/organisation')).body.name).toBe('Clay Club');
});

test.each([
  'owner@mail.rye.example',
  'owner@notrye.example',
  'owner@rye.example.org',
  'rye.example@other.example',
])('%s has no organisation', async (email) => {
  const { api } = await server.signIn(email);

  expect((await api.get('/account/organisation')).status).toBe(404);
});
