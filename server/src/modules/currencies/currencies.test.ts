import { expect, test } from 'vitest';
import testCases from '../../../test-cases.json' with { type: 'json' };
import { startTestServer } from '../../test/test-server.ts';
import { formatPrice } from './service.ts';

const server = await startTestServer();
const { body: currencies } = await server.api.get('/currencies').expect(200);
const findCurrency = (code) => currencies.find((currency) => currency.code === code);

test.each(testCases.price)(
  '$priceMinor $currency is $formatted',
  ({ priceMinor, currency, formatted }) => {
    expect(formatPrice(priceMinor, currency)).toBe(formatted);
  },
);

test.each(testCases.price)(
  '$currency is listed with symbol=$symbol and exponent=$exponent',
  ({ currency, symbol, exponent }) => {
    expect(findCurrency(currency)).toMatchObject({ symbol, exponent });
  },
);

test.each(['HUF', 'IDR', 'COP'])("%s has ISO 4217's exponent, not Intl's", (code) => {
  expect(findCurrency(code).exponent).toBe(2);
});

test.each(['BGN', 'ANG', 'HRK', 'XAU', 'XXX', 'USN'])('%s is not listed', (code) => {
  expect(findCurrency(code)).toBeUndefined();
});

test('no two currencies share a symbol', () => {
  expect(new Set(currencies.map(({ symbol }) => symbol)).size).toBe(currencies.length);
});
