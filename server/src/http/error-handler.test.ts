import { expect, test } from 'vitest';
import { limits } from '../limits.ts';
import { startTestServer } from '../test/test-server.ts';

const server = await startTestServer();

test('a validation error is a problem document that names the field', async () => {
  const response = await server.api.post('/auth/code').send({ email: 'not-an-address' });

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({
    status: 400,
    code: 'validation_failed',
    errors: [{ field: 'email', code: 'invalid' }],
  });
});

test('malformed JSON answers 400 without quoting the body', async () => {
  const response = await server.api.post('/auth/code').type('json').send('{"email": secret');

  expect(response.body.code).toBe('request_malformed');
  expect(response.text).not.toContain('secret');
});

test('a body over the size limit answers 413 and names the limit', async () => {
  const email = 'a'.repeat(limits.jsonBodyMaxBytes);

  const response = await server.api.post('/auth/code').send({ email });

  expect(response.status).toBe(413);
  expect(response.body.detail).toContain(String(limits.jsonBodyMaxBytes));
});

test('a malformed id answers 404', async () => {
  const { api } = await server.signIn();

  expect((await api.get('/profiles/42')).status).toBe(404);
});

test('a session past its request limit answers 429 with Retry-After', async () => {
  const { api } = await server.signIn();
  for (let index = 0; index < limits.requestsPerSessionPerMinute; index++)
    await api.get('/profiles/0');

  const response = await api.get('/account');

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});
