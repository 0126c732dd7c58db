import { expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const path = '/account/leaderboard-prefs';
const defaultPrefs = { showName: false, showAvatar: false, showBadges: false, showActivity: false };

test('every switch is off by default', async () => {
  const { api } = await server.signIn();

  expect((await api.get(path)).body).toEqual(defaultPrefs);
});

test('parallel updates of different fields are both kept', async () => {
  const { api } = await server.signIn();

  await Promise.all([
    api.patch(path).send({ showName: true }),
    api.patch(path).send({ showBadges: true }),
  ]);

  expect((await api.get(path)).body).toEqual({ ...defaultPrefs, showName: true, showBadges: true });
});

test('an empty update changes nothing', async () => {
  const { api } = await server.signIn();
  await api.patch(path).send({ showAvatar: true });

  expect((await api.patch(path).send({})).body).toEqual({ ...defaultPrefs, showAvatar: true });
});

test('an update does not affect another account', async () => {
  const otherAccount = await server.signIn();
  const { api } = await server.signIn();

  await api.patch(path).send({ showName: true }).expect(200);

  expect((await otherAccount.api.get(path)).body).toEqual(defaultPrefs);
});
