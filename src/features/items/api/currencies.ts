import { useQuery } from '@tanstack/react-query';
import { listCurrenciesOptions, type Currency } from '@/api';

export function useCurrenciesQuery() {
  return useQuery(listCurrenciesOptions());
}

const convertToOptions = (currencies: Currency[]) =>
  currencies
    .map(({ code, name, symbol }) => ({
      value: code,
      title: name,
      subtitle: symbol === code ? code : `${code} · ${symbol}`,
    }))
    .sort((first, second) => (first.title.toLowerCase() < second.title.toLowerCase() ? -1 : 1));

export function useCurrencyOptionsQuery() {
  return useQuery({ ...listCurrenciesOptions(), select: convertToOptions });
}

/** Returns undefined for a currency that was withdrawn after an item was saved with it. */
export function findCurrency(currencies: Currency[], code: string | null | undefined) {
  return currencies.find((currency) => currency.code === code);
}
