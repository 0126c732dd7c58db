import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { featureRequests } from '../../db/schema/index.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

const submitRequest = ({ api }, body) => api.post('/feature-requests').send(body);
const listRows = ({ account }) =>
  server.database.select().from(featureRequests).where(eq(featureRequests.accountId, account.id));

test('a request is stored with normalized text', async () => {
  const owner = await server.signIn();

  await submitRequest(owner, {
    title: ' Opening\nhours ',
    details: 'A\r\nB',
    category: 'profiles',
  }).expect(201);

  expect(await listRows(owner)).toMatchObject([
    { title: 'Opening hours', details: 'A\nB', category: 'profiles' },
  ]);
});

test('only the title is required', async () => {
  const response = await submitRequest(await server.signIn(), { title: 'Opening hours' });

  expect(response.body).toMatchObject({ details: '', category: 'other' });
});

test.each([
  ['title', 'required', ' '],
  ['title', 'too_long', 'a'.repeat(121)],
  ['details', 'too_long', 'a'.repeat(2001)],
  ['category', 'invalid', 'billing'],
])('%s is rejected as %s', async (field, code, value) => {
  const response = await submitRequest(await server.signIn(), { title: 'Hours', [field]: value });

  expect(response.body.errors).toEqual([{ field, code }]);
});

test('repeating an id updates the request', async () => {
  const owner = await server.signIn();
  const id = randomUUID();
  await submitRequest(owner, { id, title: 'Hours' });

  await submitRequest(owner, { id, title: 'Opening hours' }).expect(201);

  expect(await listRows(owner)).toMatchObject([{ id, title: 'Opening hours' }]);
});

test("another account's id answers 404 and changes nothing", async () => {
  const owner = await server.signIn();
  const { id } = (await submitRequest(owner, { title: 'Hours' })).body;

  await submitRequest(await server.signIn(), { id, title: 'Menus' }).expect(404);

  expect(await listRows(owner)).toMatchObject([{ title: 'Hours' }]);
});
