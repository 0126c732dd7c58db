import { getLocales } from 'expo-localization';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Currency } from '@/api';
import { FormTextField } from '@/components/FormTextField';
import { SearchableSelectField } from '@/components/SearchableSelectField';
import { i18n } from '@/i18n';
import { spacing } from '@/theme';
import { Text, useAnnouncement } from '@/ui';
import { findCurrency, useCurrencyOptionsQuery } from '../api/currencies';
import type { ItemFormValues } from '../formValues';
import { describePriceViolation } from '../price/describePriceViolation';
import { formatPrice } from '../price/formatPrice';
import { parsePrice } from '../price/parsePrice';

interface PriceFieldsProps {
  control: Control<ItemFormValues>;
  currencies: Currency[];
}

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

function describePriceText(
  text: string,
  currency: Currency | undefined,
): { error?: string; hint?: string } {
  if (!currency) return { error: i18n.t('items.priceErrors.currencyWithdrawn') };
  const [locale] = getLocales();
  const { priceMinor, violation } = parsePrice(text, currency, locale);
  if (violation) return { error: describePriceViolation(violation, currency, locale) };
  if (priceMinor === null) return { hint: i18n.t('items.priceBlank') };
  return { hint: i18n.t('items.pricePreview', { price: formatPrice(priceMinor, currency) }) };
}

/** The amount and its currency side by side, with the formatted price or the error under both. */
export function PriceFields({ control, currencies }: PriceFieldsProps) {
  const { t } = useTranslation();
  const currencyOptionsQuery = useCurrencyOptionsQuery();
  const { field: currencyField } = useController({ control, name: 'currency' });
  const currency = findCurrency(currencies, currencyField.value);
  const { error, hint } = describePriceText(useWatch({ control, name: 'priceText' }), currency);
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      <View style={[styles.fields, !isStacked && styles.row]}>
        <View style={!isStacked && styles.amount}>
          <FormTextField
            control={control}
            name="priceText"
            validate={(text) => describePriceText(text, currency).error}
            label={t('items.price')}
            accessibilityHint={error ?? hint}
            // The error appears under both fields instead.
            error={undefined}
            isInvalid={!!error}
            inputMode="decimal"
            autoComplete="off"
          />
        </View>
        <View style={!isStacked && styles.currency}>
          <SearchableSelectField
            label={t('items.currency')}
            searchLabel={t('items.searchCurrencies')}
            optionsQuery={currencyOptionsQuery}
            suggestedValue={getLocales()[0].currencyCode}
            value={currencyField.value}
            displayValue={currencyField.value}
            onChange={currencyField.onChange}
          />
        </View>
      </View>
      <Text variant="caption" color={error ? 'error' : 'textMuted'} style={styles.message}>
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  amount: { flex: 3 },
  currency: { flex: 2 },
  message: { paddingHorizontal: spacing.xs },
});
