import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';
import { testEnvironment } from './test/test-server.ts';

const environment = { ...testEnvironment, DATABASE_URL: 'postgres://localhost/awning' };

test.each(Object.keys(environment))('a missing %s is named in the error', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
});

test.each([
  ['TRUST_PROXY', ''],
  ['TRUST_PROXY', 'true'],
  ['PUBLIC_BASE_URL', 'awning.example'],
  ['PUBLIC_BASE_URL', 'https://awning.example/pages'],
  ['PORT', 'http'],
])('%s=%j is rejected by name', (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
});

test('PUBLIC_BASE_URL loses its trailing slash', () => {
  const config = parseConfig({ ...environment, PUBLIC_BASE_URL: 'https://awning.example/' });

  expect(config.PUBLIC_BASE_URL).toBe('https://awning.example');
});
