import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { limits } from '@/api';
import testCases from '../../../../server/test-cases.json';
import { describePriceViolation } from './describePriceViolation';
import { formatPrice, formatPriceInput } from './formatPrice';
import { parsePrice } from './parsePrice';

const createLocale = (decimalSeparator, digitGroupingSeparator, currencyCode, currencySymbol) => ({
  decimalSeparator,
  digitGroupingSeparator,
  currencyCode,
  currencySymbol,
});
const locales = {
  'en-GB': createLocale('.', ',', 'GBP', '£'),
  'de-DE': createLocale(',', '.', 'EUR', '€'),
  'de-CH': createLocale('.', '’', 'CHF', 'CHF'),
  'pl-PL': createLocale(',', '\u00a0', 'PLN', 'zł'),
  'ar-KW': createLocale('٫', '٬', 'KWD', 'د.ك.'),
};

// The server's list needs Intl.DisplayNames, which the test setup removes, so a subprocess builds it.
const currencyScript = `
  import { listCurrencies } from './server/src/modules/currencies/service.ts';
  console.log(JSON.stringify(listCurrencies()));`;
const currencies = JSON.parse(
  execFileSync(process.execPath, ['--input-type=module', '--eval', currencyScript], {
    encoding: 'utf8',
  }),
);
const getCurrency = (code) => currencies.find((currency) => currency.code === code);

test.each(testCases.price)('formats $formatted as the server does', (testCase) => {
  expect(formatPrice(testCase.priceMinor, testCase)).toBe(testCase.formatted);
});

describe.each(Object.keys(locales))('on a %s device', (languageTag) => {
  test.each([
    ['25', 'EUR', 2500],
    ['25.00', 'EUR', 2500],
    ['25,00', 'EUR', 2500],
    ['3,5', 'EUR', 350],
    ['1.234,50', 'EUR', 123450],
    ['1,234.50', 'EUR', 123450],
    ['800', 'JPY', 800],
    ['25.00', 'JPY', 25],
    ['1500.50', 'HUF', 150050],
    ['19.99', 'EUR', 1999],
    ['0', 'EUR', 0],
    ['', 'EUR', null],
    ['  ', 'EUR', null],
    ['.5', 'EUR', 50],
    ['0,500', 'KWD', 500],
    ['25.', 'EUR', 2500],
    ['1.234,', 'EUR', 123400],
    ['1,234,', 'EUR', 123400],
    ['25,-', 'EUR', 2500],
    [' € 25 ', 'EUR', 2500],
    ['25 eur', 'EUR', 2500],
    ['$25', 'CAD', 2500],
    ['1\u202f234,50\u00a0€', 'EUR', 123450],
    ['CHF 1’234.–', 'CHF', 123400],
    ['1.234.567', 'EUR', 123456700],
    ['₹1,23,456.78', 'INR', 12345678],
    ['١٢٫٥', 'EUR', 1250],
    ['￥８００', 'JPY', 800],
    ['999999999.99', 'EUR', limits.priceMaxMinor],
  ])('"%s" %s is %s minor units', (text, code, priceMinor) => {
    expect(parsePrice(text, getCurrency(code), locales[languageTag])).toEqual({ priceMinor });
  });
});

test.each([
  ['1,234', 'EUR', 'en-GB', 123400],
  ['1.234', 'EUR', 'de-DE', 123400],
  ['1.234', 'KWD', 'en-GB', 1234],
  ['1,234', 'KWD', 'de-DE', 1234],
  ['١٫٢٣٤', 'KWD', 'ar-KW', 1234],
  ['25 zł', 'PLN', 'pl-PL', 2500],
])('"%s" %s on a %s device is %s minor units', (text, code, languageTag, priceMinor) => {
  expect(parsePrice(text, getCurrency(code), locales[languageTag])).toEqual({ priceMinor });
});

test.each([
  ['1.234', 'EUR', 'en-GB', 'could mean thousands or decimals. Type 1234, or use fewer decimals.'],
  ['1,500', 'EUR', 'de-DE', 'could mean thousands or decimals'],
  ['1.500', 'EUR', 'pl-PL', 'could mean thousands or decimals'],
  ['25.000', 'JPY', 'en-GB', 'could mean thousands or decimals'],
  ['1,234', 'KWD', 'en-GB', 'Type 1234 or 1.234.'],
  ['1.2345', 'EUR', 'en-GB', 'EUR prices have at most 2 decimals'],
  ['0.005', 'EUR', 'en-GB', 'EUR prices have at most 2 decimals'],
  ['800.5', 'JPY', 'en-GB', 'JPY prices have no decimals'],
  ['-5', 'EUR', 'en-GB', "can't be negative"],
  ['€−5', 'EUR', 'en-GB', "can't be negative"],
  ['1000000000', 'EUR', 'en-GB', 'The highest price is €999,999,999.99'],
  ['9'.repeat(30), 'EUR', 'en-GB', 'The highest price is'],
  ['$25', 'EUR', 'en-GB', "“$” doesn't match EUR"],
  ['5k', 'EUR', 'en-GB', "“k” doesn't match EUR"],
  ['free', 'EUR', 'de-DE', 'one number, like 12,50'],
  ['10-20', 'EUR', 'en-GB', 'one number'],
  ['25 50', 'EUR', 'en-GB', 'one number'],
  ['1.2.3', 'EUR', 'en-GB', 'one number'],
  ['25..', 'EUR', 'en-GB', 'one number'],
  ['1e3', 'EUR', 'en-GB', 'one number'],
  ['INR.25', 'INR', 'en-GB', 'one number'],
])('"%s" %s on a %s device is rejected with "%s"', (text, code, languageTag, expectedMessage) => {
  const currency = getCurrency(code);
  const { violation } = parsePrice(text, currency, locales[languageTag]);

  expect(describePriceViolation(violation, currency, locales[languageTag])).toContain(
    expectedMessage,
  );
});

describe('in every currency', () => {
  // Uniform in the digit count, so that short amounts occur as often as long ones.
  const priceArbitrary = fc
    .integer({ min: 1, max: String(limits.priceMaxMinor).length })
    .chain((digitCount) => fc.integer({ min: 0, max: 10 ** digitCount - 1 }));
  const localeArbitrary = fc.constantFrom(...Object.values(locales));

  function assertForEveryCurrency(predicate) {
    expect(currencies.length).toBeGreaterThan(150);
    for (const [index, currency] of currencies.entries()) {
      const property = fc.property(
        fc.constant(currency),
        priceArbitrary,
        localeArbitrary,
        predicate,
      );
      fc.assert(property, { seed: 4217 + index, numRuns: 100 });
    }
  }

  test('parsing a formatted price returns the same minor units', () => {
    assertForEveryCurrency((currency, priceMinor) => {
      const text = formatPrice(priceMinor, currency);
      return parsePrice(text, currency, locales['en-GB']).priceMinor === priceMinor;
    });
  });

  test("parsing the field's initial text returns the same minor units on any device", () => {
    assertForEveryCurrency((currency, priceMinor, locale) => {
      const text = formatPriceInput(priceMinor, currency, locale.decimalSeparator);
      return parsePrice(text, currency, locale).priceMinor === priceMinor;
    });
  });

  test('a formatted price never parses to another amount on any device', () => {
    assertForEveryCurrency((currency, priceMinor, locale) => {
      const result = parsePrice(formatPrice(priceMinor, currency), currency, locale);
      return result.priceMinor === priceMinor || result.violation?.code === 'ambiguous';
    });
  });
});
