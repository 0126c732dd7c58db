import { useTranslation } from 'react-i18next';
import { QueryGate } from '@/components/QueryGate';
import { useProfileId } from '@/lib/navigation';
import { SkeletonFields } from '@/ui';
import { useCurrenciesQuery } from '../api/currencies';
import { itemList } from '../api/itemList';
import { ItemForm } from '../components/ItemForm';
import { buildNewItemValues } from '../formValues';

export function NewItemScreen() {
  const { t } = useTranslation();
  const { query, entries: items } = itemList.useEntries(useProfileId());
  const currenciesQuery = useCurrenciesQuery();
  const gateProps = { title: t('items.newTitle'), skeleton: <SkeletonFields fieldCount={3} /> };
  return (
    <QueryGate query={query} {...gateProps}>
      {() => (
        <QueryGate query={currenciesQuery} {...gateProps}>
          {(currencies) => (
            <ItemForm
              title={gateProps.title}
              defaultValues={buildNewItemValues(items, currencies)}
              currencies={currencies}
            />
          )}
        </QueryGate>
      )}
    </QueryGate>
  );
}
