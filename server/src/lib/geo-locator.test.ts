import { expect, test } from 'vitest';
import { createDbIpGeoLocator } from './geo-locator.ts';

const geoLocator = createDbIpGeoLocator();

// University networks, whose allocations do not move between releases of the database.
test.each([
  ['131.111.8.42', 'GB'],
  ['2001:200::1', 'JP'],
])('%s is in a named city of %s', (ipAddress, country) => {
  expect(geoLocator.locateAddress(ipAddress)).toEqual({
    country,
    city: expect.not.stringMatching(/^$|Unknown/),
  });
});

test('city names have no district suffix', () => {
  const addresses = Array.from(
    { length: 2000 },
    (_, index) => `${77 + (index % 19)}.${index % 251}.9.1`,
  );

  const cities = addresses.map((ipAddress) => geoLocator.locateAddress(ipAddress).city);

  expect(cities.filter((city) => city.includes('('))).toEqual([]);
});

test.each(['127.0.0.1', '192.168.1.20', '::1', '', 'unknown'])('"%s" is Unknown', (ipAddress) => {
  expect(geoLocator.locateAddress(ipAddress)).toEqual({ country: 'Unknown', city: 'Unknown' });
});
