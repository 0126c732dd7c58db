import { expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import { getCountryName } from './service.ts';

const server = await startTestServer();
const { body: countries } = await server.api.get('/countries').expect(200);

test('the list has the 249 codes of ISO 3166-1 and Kosovo', () => {
  expect(countries).toHaveLength(250);
});

test('the list is sorted by name, ignoring accents', () => {
  expect(countries.slice(0, 3)).toEqual([
    { code: 'AF', name: 'Afghanistan' },
    { code: 'AX', name: 'Åland Islands' },
    { code: 'AL', name: 'Albania' },
  ]);
});

test.each([
  ['GB', 'United Kingdom'],
  ['', ''],
])('code=%j has name=%j', (code, expectedName) => {
  expect(getCountryName(code)).toBe(expectedName);
});
