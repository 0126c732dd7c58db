import type { ReactNode } from 'react';
import type { Currency, Item } from '@/api';
import { QueryGate } from '@/components/QueryGate';
import { useProfileId } from '@/lib/navigation';
import { useCurrenciesQuery } from '../api/currencies';
import { itemList } from '../api/itemList';

interface ItemsGateProps {
  title: string;
  skeleton: ReactNode;
  children: (data: { items: Item[]; currencies: Currency[]; cachedAt: number }) => ReactNode;
}

/** `QueryGate` for the items of the current route's profile and the currencies of their prices. */
export function ItemsGate({ children, ...gateProps }: ItemsGateProps) {
  const { query, entries: items } = itemList.useEntries(useProfileId());
  const currenciesQuery = useCurrenciesQuery();
  return (
    <QueryGate query={query} {...gateProps}>
      {() => (
        <QueryGate query={currenciesQuery} {...gateProps}>
          {(currencies) => children({ items, currencies, cachedAt: query.dataUpdatedAt })}
        </QueryGate>
      )}
    </QueryGate>
  );
}
