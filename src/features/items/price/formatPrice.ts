import type { Currency } from '@/api';

function splitMinorUnits(priceMinor: number, exponent: number) {
  const digits = String(priceMinor).padStart(exponent + 1, '0');
  const decimalIndex = digits.length - exponent;
  return { integer: digits.slice(0, decimalIndex), fraction: digits.slice(decimalIndex) };
}

/** The price as the public page shows it: 2500 EUR is "€25.00". */
export function formatPrice(priceMinor: number, { symbol, exponent }: Currency): string {
  const { integer, fraction } = splitMinorUnits(priceMinor, exponent);
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',');
  const prefix = /[A-Za-z]$/.test(symbol) ? `${symbol}\u00a0` : symbol;
  return fraction ? `${prefix}${groupedInteger}.${fraction}` : `${prefix}${groupedInteger}`;
}

/** The initial text of the price field. It has no character that the device's keypad lacks. */
export function formatPriceInput(
  priceMinor: number,
  { exponent }: Currency,
  decimalSeparator: string | null,
): string {
  const { integer, fraction } = splitMinorUnits(priceMinor, exponent);
  return fraction ? `${integer}${decimalSeparator ?? '.'}${fraction}` : integer;
}
