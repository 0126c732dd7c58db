import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EntryGate } from '@/components/EntryGate';
import { itemList } from '../api/itemList';
import { ItemForm } from '../components/ItemForm';
import { ItemFormSkeleton } from '../components/ItemFormSkeleton';
import { ItemsGate } from '../components/ItemsGate';
import { convertItemToValues } from '../formValues';

export function EditItemScreen() {
  const { t } = useTranslation();
  const { profileId, itemId } = useLocalSearchParams<{ profileId: string; itemId: string }>();
  const query = itemList.useEntryQuery(profileId, itemId);
  const title = t('items.editTitle');
  return (
    <ItemsGate title={title} skeleton={<ItemFormSkeleton />}>
      {({ currencies, cachedAt }) => (
        <EntryGate query={query} title={title}>
          {(item) => (
            <ItemForm
              item={item}
              defaultValues={convertItemToValues(item, currencies)}
              currencies={currencies}
              cachedAt={cachedAt}
            />
          )}
        </EntryGate>
      )}
    </ItemsGate>
  );
}
