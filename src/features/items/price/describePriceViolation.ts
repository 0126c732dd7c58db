import { limits, type Currency } from '@/api';
import { i18n } from '@/i18n';
import { formatPrice, formatPriceInput } from './formatPrice';
import type { PriceLocale, PriceViolation } from './parsePrice';

/** The message under the price field. */
export function describePriceViolation(
  violation: PriceViolation,
  currency: Currency,
  { decimalSeparator }: PriceLocale,
): string {
  const { code, exponent } = currency;
  switch (violation.code) {
    case 'invalid':
      return i18n.t('items.priceErrors.invalid', {
        example: formatPriceInput(1250, currency, decimalSeparator),
      });
    case 'negative':
      return i18n.t('items.priceErrors.negative');
    case 'unknown_symbol':
      return i18n.t('items.priceErrors.unknownSymbol', { symbol: violation.symbol, code });
    case 'too_many_decimals':
      return exponent === 0
        ? i18n.t('items.priceErrors.noDecimals', { code })
        : i18n.t('items.priceErrors.tooManyDecimals', { code, exponent });
    case 'too_large':
      return i18n.t('items.priceErrors.tooLarge', {
        maximum: formatPrice(limits.priceMaxMinor, currency),
      });
    case 'ambiguous': {
      const { amount } = violation;
      const digits = amount.replace(/\D/g, '');
      return exponent < 3
        ? i18n.t('items.priceErrors.ambiguous', { amount, digits })
        : i18n.t('items.priceErrors.ambiguousWithDecimals', {
            amount,
            digits,
            decimal: formatPriceInput(Number(digits), currency, decimalSeparator),
          });
    }
  }
}
