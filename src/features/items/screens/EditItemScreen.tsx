import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntryGate } from '@/components/EntryGate';
import { QueryGate } from '@/components/QueryGate';
import { SkeletonFields } from '@/ui';
import { useCurrenciesQuery } from '../api/currencies';
import { itemList } from '../api/itemList';
import { ItemForm } from '../components/ItemForm';
import { convertItemToValues } from '../formValues';

export function EditItemScreen() {
  const { t } = useTranslation();
  const { profileId, itemId } = useLocalSearchParams<{ profileId: string; itemId: string }>();
  const query = itemList.useEntryQuery(profileId, itemId);
  const currenciesQuery = useCurrenciesQuery();
  const title = t('items.editTitle');
  return (
    <EntryGate query={query} title={title}>
      {(item) => (
        <QueryGate
          query={currenciesQuery}
          title={title}
          skeleton={<SkeletonFields fieldCount={3} />}
        >
          {(currencies) => (
            <ItemForm
              title={title}
              item={item}
              defaultValues={convertItemToValues(item, currencies)}
              currencies={currencies}
              cachedAt={query.dataUpdatedAt}
            />
          )}
        </QueryGate>
      )}
    </EntryGate>
  );
}
