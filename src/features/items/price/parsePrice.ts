import type { Locale } from 'expo-localization';
import { limits, type Currency } from '@/api';
import { convertDigitsToAscii } from '@/lib/digits';

export type PriceLocale = Pick<
  Locale,
  'decimalSeparator' | 'digitGroupingSeparator' | 'currencyCode' | 'currencySymbol'
>;

export type PriceViolation =
  | { code: 'invalid' | 'negative' | 'too_many_decimals' | 'too_large' }
  | { code: 'unknown_symbol'; symbol: string }
  | { code: 'ambiguous'; amount: string };

/** A null `priceMinor` means that the item has no price. */
type PriceParseResult =
  | { priceMinor: number | null; violation?: undefined }
  | { priceMinor?: undefined; violation: PriceViolation };

/** The text before the amount, the amount, and the text after it. */
const PRICE_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
/** "1,234" is either 1234 or a number with three decimals. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const INTEGER_PATTERNS = {
  ungrouped: /^\d*$/,
  western: /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/,
  indian: /^[1-9]\d?([.,' ])(\d{2}\1)+\d{3}$/,
};

function normalizeCharacters(text: string): string {
  return convertDigitsToAscii(text)
    .replace(/[\u061c\u200e\u200f]/g, '') // Bidirectional marks
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\u066c\u060c]/g, ',') // Arabic thousands separator and comma
    .replace(/[’‘]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ');
}

/** "CA$" may also be typed as "$", and the device knows the symbol of its own currency, such as "zł". */
function listCurrencySymbols({ code, symbol }: Currency, locale: PriceLocale): string[] {
  const localSymbol = locale.currencyCode === code ? locale.currencySymbol : null;
  return [code, symbol, symbol.replace(/^[A-Z]+(?=[$¥])/, ''), localSymbol ?? code].map((text) =>
    normalizeCharacters(text).toUpperCase(),
  );
}

/** Splits at the decimal separator. Returns null when `currency` and `locale` do not decide it. */
function splitAmount(amount: string, { exponent }: Currency, locale: PriceLocale) {
  const index = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  if (index === -1) return { integer: amount, fraction: '' };
  const separator = amount.charAt(index);
  const asDecimal = { integer: amount.slice(0, index), fraction: amount.slice(index + 1) };
  const asGrouped = { integer: amount, fraction: '' };

  if (AMBIGUOUS_AMOUNT_PATTERN.test(amount)) {
    const isDecimalSeparator = separator === normalizeCharacters(locale.decimalSeparator ?? '.');
    const isGroupSeparator = separator === normalizeCharacters(locale.digitGroupingSeparator ?? '');
    if (exponent >= 3) return isDecimalSeparator ? asDecimal : null;
    return isGroupSeparator ? asGrouped : null;
  }
  const isRepeated = amount.indexOf(separator) < index;
  return isRepeated && asDecimal.fraction ? asGrouped : asDecimal;
}

function parseAmount(amount: string, currency: Currency, locale: PriceLocale): PriceParseResult {
  const parts = splitAmount(amount, currency, locale);
  if (!parts) return { violation: { code: 'ambiguous', amount } };
  const isIntegerValid = Object.values(INTEGER_PATTERNS).some((pattern) =>
    pattern.test(parts.integer),
  );
  if (!isIntegerValid || /\D/.test(parts.fraction)) return { violation: { code: 'invalid' } };

  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > currency.exponent) return { violation: { code: 'too_many_decimals' } };
  // The digits are concatenated, never multiplied, so no value is rounded.
  const priceMinor = Number(
    parts.integer.replace(/\D/g, '') + fraction.padEnd(currency.exponent, '0'),
  );
  return priceMinor > limits.priceMaxMinor ? { violation: { code: 'too_large' } } : { priceMinor };
}

/** Converts a typed price to the minor units of `currency`. */
export function parsePrice(
  text: string,
  currency: Currency,
  locale: PriceLocale,
): PriceParseResult {
  // "25,-" and "25.–" are common notations of a whole amount.
  const normalizedText = normalizeCharacters(text).replace(/(\d[.,])-+/, '$1');
  if (normalizedText.trim() === '') return { priceMinor: null };
  // The full stop of "Rs.25" belongs to the symbol or to the amount: 25 or 0.25.
  if (/[A-Za-z]\.\d/.test(normalizedText)) return { violation: { code: 'invalid' } };
  const [, prefix = '', amount, suffix = ''] = PRICE_PATTERN.exec(normalizedText) ?? [];
  if (!amount) return { violation: { code: 'invalid' } };
  if (`${prefix}${suffix}`.includes('-')) return { violation: { code: 'negative' } };

  const symbols = listCurrencySymbols(currency, locale);
  const unknownSymbol = [prefix.trim(), suffix.trim()].find(
    (affix) => affix !== '' && !symbols.includes(affix.toUpperCase()),
  );
  if (!unknownSymbol) return parseAmount(amount, currency, locale);
  if (/^[.,' ]+$/.test(unknownSymbol)) return { violation: { code: 'invalid' } };
  return { violation: { code: 'unknown_symbol', symbol: unknownSymbol } };
}
