import { describe, expect, test } from 'vitest';
import { SECONDS_PER_DAY } from '../../lib/clock.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

const signInWithDevice = ({ deviceToken }, appId = 'awning.pay') =>
  server.api.post('/auth/device').send({ deviceToken, appId });
const getDeviceStatus = ({ deviceToken }) =>
  server.api.post('/auth/device/status').send({ deviceToken });

async function signInSecondApp(firstApp) {
  const { body } = await signInWithDevice(firstApp).expect(200);
  return { ...body, api: server.createApiClient().auth(body.token, { type: 'bearer' }) };
}

async function revokeSession(revokingApp, revokedApp) {
  const { body } = await revokedApp.api.get('/sessions');
  const { id } = body.find((session) => session.current);
  await revokingApp.api.delete(`/sessions/${id}`).expect(204);
}

describe('signing in with a device token', () => {
  test('gives a second app its own session on the same device', async () => {
    const secondApp = await signInSecondApp(await server.signIn());

    expect((await secondApp.api.get('/sessions')).body).toMatchObject([
      { appId: 'awning.pay', deviceName: 'Pixel 9', current: true },
      { appId: 'awning', deviceName: 'Pixel 9', current: false },
    ]);
  });

  test('returns the account and the same device token', async () => {
    const { account, deviceToken } = await server.signIn();

    expect((await signInWithDevice({ deviceToken })).body).toMatchObject({ account, deviceToken });
  });

  test('keeps one session per appId under parallel requests', async () => {
    const firstApp = await server.signIn();

    await Promise.all(Array.from({ length: 10 }, () => signInWithDevice(firstApp).expect(200)));

    expect((await firstApp.api.get('/sessions')).body).toHaveLength(2);
  });

  test("invalidates the same app's previous token", async () => {
    const firstApp = await server.signIn();

    await signInWithDevice(firstApp, 'awning').expect(200);

    expect((await firstApp.api.get('/account')).status).toBe(401);
  });

  test('rejects a session token', async () => {
    const { token } = await server.signIn();

    expect((await signInWithDevice({ deviceToken: token })).status).toBe(401);
  });
});

describe('a device token', () => {
  test('has a status that names the email', async () => {
    const app = await server.signIn();

    expect((await getDeviceStatus(app)).body).toEqual({ email: app.email });
  });

  test.each([
    ['logging out of the only app', (app) => app.api.post('/logout').send({ scope: 'app' })],
    ['revoking the only session on its device', (app) => revokeSession(app, app)],
    [
      'logging out of all apps on another device',
      async (app) => (await server.signIn(app.email)).api.post('/logout').send({ scope: 'all' }),
    ],
    [
      'revoking its session from another device',
      async (app) => revokeSession(await server.signIn(app.email), app),
    ],
    [
      'revoking one of its two sessions from another device',
      async (app) => revokeSession(await server.signIn(app.email), await signInSecondApp(app)),
    ],
    [
      'account deletion',
      (app) => app.api.post('/account/deletion').send({ confirmation: 'DELETE' }),
    ],
    ['180 idle days', () => server.clock.advanceSeconds(180 * SECONDS_PER_DAY)],
  ])('is invalid after %s', async (_description, invalidateToken) => {
    const app = await server.signIn();

    await invalidateToken(app);

    const rejection = { status: 401, body: { code: 'unauthenticated' } };
    expect(await getDeviceStatus(app)).toMatchObject(rejection);
    expect(await signInWithDevice(app)).toMatchObject(rejection);
  });

  test('stays valid after a logout while another app has a session', async () => {
    const firstApp = await server.signIn();
    await signInSecondApp(firstApp);

    await firstApp.api.post('/logout').send({ scope: 'app' }).expect(204);

    expect((await signInWithDevice(firstApp, 'awning')).status).toBe(200);
  });

  test('stays valid when an app revokes another app on the same device', async () => {
    const firstApp = await server.signIn();

    await revokeSession(firstApp, await signInSecondApp(firstApp));

    expect((await getDeviceStatus(firstApp)).status).toBe(200);
  });

  test("is revoked without revoking the device's other sessions", async () => {
    const firstApp = await server.signIn();

    await revokeSession(await server.signIn(firstApp.email), await signInSecondApp(firstApp));

    expect((await firstApp.api.get('/account')).status).toBe(200);
  });
});
