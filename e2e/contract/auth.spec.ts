import { expect } from '@playwright/test';
import { createUniqueEmail } from '../support/accounts';
import { testContract } from '../support/contract';

testContract('a code signs in once', async ({ api, readCode }) => {
  const email = createUniqueEmail();
  await api.post('/auth/code', { email });
  const verification = { email, code: await readCode(email) };

  expect((await api.post('/auth/verify', verification)).data.account.email).toBe(email);
  expect((await api.post('/auth/verify', verification)).data.code).toBe('code_expired');
});

testContract('the fifth incorrect code voids it', async ({ api, readCode }) => {
  const email = createUniqueEmail();
  await api.post('/auth/code', { email });
  const code = await readCode(email);
  const incorrectCode = code === '000000' ? '111111' : '000000';

  const statuses = [];
  for (const enteredCode of [...Array(5).fill(incorrectCode), code]) {
    statuses.push((await api.post('/auth/verify', { email, code: enteredCode })).status);
  }

  expect(statuses).toEqual([400, 400, 400, 400, 429, 429]);
});

testContract('logging out revokes the token', async ({ signIn }) => {
  const { api } = await signIn();

  await api.post('/logout', { scope: 'app' });

  expect((await api.get('/account')).data).toMatchObject({ status: 401, code: 'unauthenticated' });
});
