import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { testContract } from '../support/contract';

const getDeviceStatus = (api, deviceToken) => api.post('/auth/device/status', { deviceToken });

/** A device on which this app and a second app are signed in. */
async function signInTwoApps(backend) {
  const device = await backend.signIn();
  const { deviceToken } = device;
  const { data } = await backend.api.post('/auth/device', { deviceToken, appId: 'invoices' });
  return { ...device, secondApi: backend.createClient(data.token) };
}

testContract('a second app signs in with the device token', async (backend) => {
  const { secondApi } = await signInTwoApps(backend);

  expect((await secondApi.get('/sessions')).data).toMatchObject([
    { appId: 'invoices', deviceName: 'Pixel 9', current: true },
    { appId: 'awning', deviceName: 'Pixel 9', current: false },
  ]);
});

testContract('a device token stays valid while another app has a session', async (backend) => {
  const { api, email, deviceToken } = await signInTwoApps(backend);

  await api.post('/logout', { scope: 'app' });

  expect((await getDeviceStatus(api, deviceToken)).data).toEqual({ email });
});

testContract('logging out of the only app ends the device token', async ({ signIn }) => {
  const { api, deviceToken } = await signIn();

  await api.post('/logout', { scope: 'app' });

  expect((await getDeviceStatus(api, deviceToken)).status).toBe(401);
});

testContract('logging out of all apps ends the device token', async (backend) => {
  const { api, deviceToken } = await signInTwoApps(backend);

  await api.post('/logout', { scope: 'all' });

  expect((await getDeviceStatus(api, deviceToken)).status).toBe(401);
});

testContract('deleting the account ends the device token', async (backend) => {
  const { api, deviceToken } = await signInTwoApps(backend);

  await api.post('/account/deletion', { confirmation: 'DELETE' });

  expect((await getDeviceStatus(api, deviceToken)).status).toBe(401);
});

testContract('revoking an unknown session answers 404', async ({ signIn }) => {
  const { api } = await signIn();

  expect((await api.delete(`/sessions/${randomUUID()}`)).data.code).toBe('not_found');
});

testContract('deletion without the confirmation word is rejected', async ({ signIn }) => {
  const { api } = await signIn();

  const { data } = await api.post('/account/deletion', { confirmation: 'yes' });

  expect(data.errors).toEqual([{ field: 'confirmation', code: 'invalid' }]);
});

testContract('an unregistered domain has no organisation', async ({ signIn }) => {
  const { api } = await signIn();

  expect((await api.get('/account/organisation')).data.code).toBe('not_found');
});

testContract('a feature request needs only a title', async ({ signIn }) => {
  const { api } = await signIn();

  const { data } = await api.post('/feature-requests', { title: ' Opening hours ' });

  expect(data).toMatchObject({ title: 'Opening hours', details: '', category: 'other' });
});

testContract('the policies are listed without a session', async ({ api }) => {
  const { data } = await api.get('/policies');

  expect(data.map(({ id }) => id)).toEqual(['terms', 'privacy', 'content']);
});
