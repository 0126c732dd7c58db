import { expect, test } from 'vitest';
import { SECONDS_PER_DAY } from '../../lib/clock.ts';
import { createUniqueEmail, startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

test('the current session is first, and the others follow by last activity', async () => {
  const email = createUniqueEmail();
  const { api } = await server.signIn(email, 'Pixel 9');
  for (const deviceName of ['iPad', 'iPhone 17']) {
    server.clock.advanceSeconds(10);
    await server.signIn(email, deviceName);
  }

  expect((await api.get('/sessions')).body).toMatchObject([
    { deviceName: 'Pixel 9', current: true },
    { deviceName: 'iPhone 17', current: false, lastActiveAt: server.clock.now().toISOString() },
    { deviceName: 'iPad', current: false },
  ]);
});

test('an expired session is not listed', async () => {
  const { email } = await server.signIn();
  server.clock.advanceSeconds(180 * SECONDS_PER_DAY);
  const { api } = await server.signIn(email, 'iPad');

  expect((await api.get('/sessions')).body).toMatchObject([{ deviceName: 'iPad' }]);
});

test('a revoked session gets 401 on its next request', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email, 'iPad');
  const [, tabletSession] = (await phone.api.get('/sessions')).body;

  await phone.api.delete(`/sessions/${tabletSession.id}`).expect(204);

  expect((await tablet.api.get('/account')).status).toBe(401);
  expect((await phone.api.get('/account')).status).toBe(200);
});
