import { getLocales } from 'expo-localization';
import type { Currency, Item, ItemUpdate } from '@/api';
import { findCurrency } from './api/currencies';
import { formatPriceInput } from './price/formatPrice';
import { parsePrice } from './price/parsePrice';

type ItemFields = Required<ItemUpdate>;

export interface ItemFormValues extends Omit<ItemFields, 'priceMinor'> {
  priceText: string;
  imageUrl: string | null;
}

const FALLBACK_CURRENCY_CODE = 'EUR';

/** The currency is that of the last of `items`, else that of the device's region. */
export function buildNewItemValues(items: Item[], currencies: Currency[]): ItemFormValues {
  const currency =
    findCurrency(currencies, items.at(-1)?.currency) ??
    findCurrency(currencies, getLocales()[0].currencyCode);
  return {
    kind: 'product',
    name: '',
    description: '',
    priceText: '',
    currency: currency?.code ?? FALLBACK_CURRENCY_CODE,
    imageUrl: null,
    visible: true,
  };
}

export function convertItemToValues(item: Item, currencies: Currency[]): ItemFormValues {
  const { kind, name, description, priceMinor, imageUrl, visible } = item;
  const currency = findCurrency(currencies, item.currency);
  const priceText =
    currency && priceMinor !== null
      ? formatPriceInput(priceMinor, currency, getLocales()[0].decimalSeparator)
      : '';
  return { kind, name, description, priceText, currency: item.currency, imageUrl, visible };
}

/** `values` must have passed the form's validation. */
export function convertValuesToFields(values: ItemFormValues, currencies: Currency[]): ItemFields {
  const { kind, name, description, priceText, visible } = values;
  const currency = findCurrency(currencies, values.currency);
  const priceMinor = currency && parsePrice(priceText, currency, getLocales()[0]).priceMinor;
  if (priceMinor === undefined) throw new Error(`Invalid priceText in currency=${values.currency}`);
  return { kind, name, description, priceMinor, currency: values.currency, visible };
}

/** `changedValues` comes from `pickChangedValues`; the update has their counterparts in `fields`. */
export function buildItemUpdate(
  changedValues: Partial<ItemFormValues>,
  fields: ItemFields,
): ItemUpdate {
  const { kind, name, description, visible } = changedValues;
  // Minor units have no meaning without their currency, so the two are always sent together.
  const isPriceChanged = 'priceText' in changedValues || 'currency' in changedValues;
  const price = isPriceChanged ? { priceMinor: fields.priceMinor, currency: fields.currency } : {};
  return { kind, name, description, visible, ...price };
}
