import { describe, expect, test, vi } from 'vitest';
import { devices, sessions, signInCodes } from '../../db/schema/index.ts';
import { SECONDS_PER_DAY } from '../../lib/clock.ts';
import { createUniqueEmail, startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
let requestCount = 0;

function requestCode(email, ipAddress = `2001:db8:${++requestCount}::1`) {
  return server.api.post('/auth/code').set('X-Forwarded-For', ipAddress).send({ email });
}

const verifyCode = (email, code) => server.api.post('/auth/verify').send({ email, code });
const readLatestCode = (email) => server.mailer.listMails(email).at(-1).text.match(/\d{6}/)[0];

async function startSignIn() {
  const email = createUniqueEmail();
  await requestCode(email).expect(204);
  const code = readLatestCode(email);
  return { email, code, incorrectCode: code === '000000' ? '111111' : '000000' };
}

function failNextMail(email) {
  const error = Object.assign(new Error(`Rejected ${email}`), { code: 'EENVELOPE' });
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(error);
}

describe('requesting a code', () => {
  test('known and unknown emails get the same response', async () => {
    const { email } = await server.signIn();

    const responses = [await requestCode(email), await requestCode(createUniqueEmail())];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  test('the email is trimmed and case-insensitive', async () => {
    await requestCode('  Owner@Bakery.EXAMPLE ');

    const response = await verifyCode(
      'OWNER@bakery.example',
      readLatestCode('owner@bakery.example'),
    );

    expect(response.body.account.email).toBe('owner@bakery.example');
  });

  test('a request during the cooldown sends nothing and keeps the code valid', async () => {
    const { email, code } = await startSignIn();
    server.clock.advanceSeconds(59);

    await requestCode(email).expect(204);

    expect(server.mailer.listMails(email)).toHaveLength(1);
    await verifyCode(email, code).expect(200);
  });

  test('parallel requests send one mail', async () => {
    const email = createUniqueEmail();

    await Promise.all(Array.from({ length: 10 }, () => requestCode(email).expect(204)));

    expect(server.mailer.listMails(email)).toHaveLength(1);
  });

  test('the sixth request in an hour sends nothing and keeps the fifth code valid', async () => {
    const email = createUniqueEmail();

    for (let index = 0; index < 6; index++) {
      await requestCode(email).expect(204);
      server.clock.advanceSeconds(60);
    }

    expect(server.mailer.listMails(email)).toHaveLength(5);
    await verifyCode(email, readLatestCode(email)).expect(200);
  });

  test('a successful verification ends the cooldown', async () => {
    const { email, code } = await startSignIn();
    await verifyCode(email, code);

    await requestCode(email);

    expect(server.mailer.listMails(email)).toHaveLength(2);
  });

  test('the 61st request from one IP address answers 429', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < 60; index++) await requestCode(email, '192.0.2.1').expect(204);

    const response = await requestCode(email, '192.0.2.1');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  test.each([
    ['2001:db8:ffff:1::1', '2001:db8:ffff:1:abcd::2', 429],
    ['2001:db8:ffff:2::1', '2001:db8:ffff:3::1', 204],
    ['192.0.2.2', '::ffff:192.0.2.2', 429],
    ['::ffff:192.0.2.3', '::ffff:192.0.2.4', 204],
  ])(
    'after 60 requests from %s, one from %s answers %i',
    async (firstAddress, secondAddress, expectedStatus) => {
      const email = createUniqueEmail();
      for (let index = 0; index < 60; index++) await requestCode(email, firstAddress);

      expect((await requestCode(email, secondAddress)).status).toBe(expectedStatus);
    },
  );

  test('an SMTP failure answers 503 and allows a resend at once', async () => {
    const email = createUniqueEmail();
    failNextMail(email);

    await requestCode(email).expect(503);
    await requestCode(email).expect(204);

    expect(server.mailer.listMails(email)).toHaveLength(1);
  });

  test('an SMTP failure keeps the previous code valid', async () => {
    const { email, code } = await startSignIn();
    server.clock.advanceSeconds(60);
    failNextMail(email);

    await requestCode(email).expect(503);

    expect((await verifyCode(email, code)).status).toBe(200);
  });
});

describe('verifying a code', () => {
  test('the returned token authenticates the account', async () => {
    const { email, code } = await startSignIn();

    const { token } = (await verifyCode(email, code)).body;

    const account = await server.api.get('/account').auth(token, { type: 'bearer' });
    expect(account.body.email).toBe(email);
  });

  test('a code works once', async () => {
    const { email, code } = await startSignIn();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 410]);
  });

  test.each([
    [599, 200],
    [600, 410],
  ])('after %i s the response is %i', async (elapsedSeconds, expectedStatus) => {
    const { email, code } = await startSignIn();

    server.clock.advanceSeconds(elapsedSeconds);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('an incorrect code reports the remaining attempts', async () => {
    const { email, incorrectCode } = await startSignIn();

    const response = await verifyCode(email, incorrectCode);

    expect(response.body).toMatchObject({
      status: 400,
      code: 'code_invalid',
      attemptsRemaining: 4,
    });
  });

  test('of 50 parallel incorrect entries, the fifth voids the code', async () => {
    const { email, code, incorrectCode } = await startSignIn();

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => verifyCode(email, incorrectCode)),
    );

    expect(responses.filter(({ status }) => status === 400)).toHaveLength(4);
    expect((await verifyCode(email, code)).body.code).toBe('too_many_attempts');
  });

  test('a resent code works after the previous one was voided', async () => {
    const { email, incorrectCode } = await startSignIn();
    for (let index = 0; index < 5; index++) await verifyCode(email, incorrectCode);
    server.clock.advanceSeconds(60);

    await requestCode(email);

    expect((await verifyCode(email, readLatestCode(email))).status).toBe(200);
  });

  test('codes and tokens are neither stored nor logged', async () => {
    const { email, code } = await startSignIn();
    const storedCodes = await server.database.select().from(signInCodes);
    const { token, deviceToken } = (await verifyCode(email, code)).body;

    const storedText = JSON.stringify([
      storedCodes,
      await server.database.select().from(sessions),
      await server.database.select().from(devices),
      server.logLines,
    ]);

    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${deviceToken}`));
  });

  test('an SMTP error that quotes the email is logged without it', async () => {
    const email = createUniqueEmail();
    failNextMail(email);

    await requestCode(email);

    expect(server.logLines.join()).toContain('EENVELOPE');
    expect(server.logLines.join()).not.toContain(email);
  });
});

describe('a session', () => {
  test('ends after 180 idle days', async () => {
    const { api } = await server.signIn();

    server.clock.advanceSeconds(180 * SECONDS_PER_DAY);

    expect((await api.get('/account')).status).toBe(401);
  });

  test('is extended by each use', async () => {
    const { api } = await server.signIn();
    server.clock.advanceSeconds(179 * SECONDS_PER_DAY);
    await api.get('/account');

    server.clock.advanceSeconds(179 * SECONDS_PER_DAY);

    expect((await api.get('/account')).status).toBe(200);
  });

  test.each([
    ['app', 200],
    ['all', 401],
  ])('logs out with scope=%s, and another session answers %i', async (scope, expectedStatus) => {
    const firstSession = await server.signIn();
    const secondSession = await server.signIn(firstSession.email);

    await firstSession.api.post('/logout').send({ scope });

    expect((await firstSession.api.get('/account')).status).toBe(401);
    expect((await secondSession.api.get('/account')).status).toBe(expectedStatus);
  });
});
