import { useTranslation } from 'react-i18next';
import { ItemForm } from '../components/ItemForm';
import { ItemFormSkeleton } from '../components/ItemFormSkeleton';
import { ItemsGate } from '../components/ItemsGate';
import { buildNewItemValues } from '../formValues';

export function NewItemScreen() {
  const { t } = useTranslation();
  return (
    <ItemsGate title={t('items.newTitle')} skeleton={<ItemFormSkeleton />}>
      {({ items, currencies }) => (
        <ItemForm defaultValues={buildNewItemValues(items, currencies)} currencies={currencies} />
      )}
    </ItemsGate>
  );
}
