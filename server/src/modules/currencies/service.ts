import currencyCodes from 'currency-codes';
import type { Currency } from './schemas.ts';

// Funds, precious metals, units of account and test codes: ISO 4217 lists them, but nobody pays in them.
const NON_MONETARY_CODE_PATTERN =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|XA[GU]|XB[A-D]|XDR|XP[DT]|XSU|XTS|XUA|XXX)$/;
// currency-codes holds the list of 2024-06-25. Since then EUR replaced BGN, XCG replaced ANG, and
// CUC was withdrawn.
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const ADDED_CURRENCIES = [{ code: 'XCG', digits: 2, currency: 'Caribbean Guilder' }];

const currencyNames = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });

function getCurrencySymbol(code: string): string {
  const parts = new Intl.NumberFormat('en', { style: 'currency', currency: code }).formatToParts(0);
  const symbol = parts.find((part) => part.type === 'currency')?.value ?? code;
  // A final full stop, as in "Cg.", would read as a decimal point.
  return symbol.endsWith('.') ? code : symbol;
}

// Includes the withdrawn currencies, so that a stored price can always be formatted.
const knownCurrencies: Currency[] = [...currencyCodes.data, ...ADDED_CURRENCIES]
  .filter(({ code }) => !NON_MONETARY_CODE_PATTERN.test(code))
  .map(({ code, digits, currency: isoName }) => ({
    code,
    name: currencyNames.of(code) ?? isoName,
    symbol: getCurrencySymbol(code),
    exponent: digits,
  }));
const currenciesByCode = new Map(knownCurrencies.map((currency) => [currency.code, currency]));
const circulatingCurrencies = [...currenciesByCode.values()]
  .filter(({ code }) => !WITHDRAWN_CODES.includes(code))
  .sort((first, second) => first.code.localeCompare(second.code, 'en'));

/** The currencies in circulation, by code. */
export function listCurrencies(): Currency[] {
  return circulatingCurrencies;
}

export function isCirculatingCurrency(code: string): boolean {
  return currenciesByCode.has(code) && !WITHDRAWN_CODES.includes(code);
}

/** `formatPrice(2500, 'EUR')` is "€25.00". The app repeats this; test-cases.json keeps them equal. */
export function formatPrice(priceMinor: number, currencyCode: string): string {
  const currency = currenciesByCode.get(currencyCode);
  if (!currency) throw new Error(`Unknown currencyCode=${currencyCode}`);
  const { symbol, exponent } = currency;
  const digits = String(priceMinor).padStart(exponent + 1, '0');
  const decimalIndex = digits.length - exponent;
  const integerPart = digits.slice(0, decimalIndex).replace(/\B(?=(\d{3})+$)/g, ',');
  const fractionPart = exponent > 0 ? `.${digits.slice(decimalIndex)}` : '';
  const separator = /[A-Za-z]$/.test(symbol) ? '\u00a0' : '';
  return `${symbol}${separator}${integerPart}${fractionPart}`;
}
