import { randomUUID } from 'expo-crypto';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteItemImage, uploadItemImage, type Currency, type Item } from '@/api';
import { DeleteEntryButton } from '@/components/DeleteEntryButton';
import { FormImageField } from '@/components/FormImageField';
import { FormScreen } from '@/components/FormScreen';
import { useImageField } from '@/components/useImageField';
import { useProfileId } from '@/lib/navigation';
import { Card, ListGroup, Notice, ToggleRow } from '@/ui';
import { itemList } from '../api/itemList';
import { convertValuesToFields, pickChangedFields, type ItemFormValues } from '../formValues';
import { ItemDetailsCard } from './ItemDetailsCard';

interface ItemFormProps {
  title: string;
  /** Undefined for a new item. */
  item?: Item;
  defaultValues: ItemFormValues;
  currencies: Currency[];
  cachedAt?: number;
}

export function ItemForm({ title, item, defaultValues, currencies, cachedAt }: ItemFormProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const [creationId] = useState(randomUUID);
  // The item as this form last loaded or saved it.
  const [savedItem, setSavedItem] = useState(item);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({ defaultValues });
  const imageField = useImageField(form, 'imageUrl');
  const { field: visibleField } = useController({ control: form.control, name: 'visible' });

  async function saveFields(values: ItemFormValues): Promise<Item> {
    const fields = convertValuesToFields(values, currencies);
    const response = await (savedItem
      ? itemList.updateEntry(savedItem, pickChangedFields(fields, savedItem))
      : itemList.createEntry(profileId, { id: creationId, ...fields }));
    setSavedItem({ ...response, ...fields });
    return response;
  }

  // The fields go first, because the upload needs an existing item.
  async function saveItem(values: ItemFormValues) {
    const path = { id: (await saveFields(values)).id };
    const imageResponse = await imageField.saveChange({
      upload: (options) => uploadItemImage({ path, ...options }),
      remove: () => deleteItemImage({ path }),
    });
    if (imageResponse) await itemList.cacheEntry(imageResponse.data);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      cachedAt={cachedAt}
      onSave={saveItem}
      saveLabel={imageField.hasUploadFailed ? t('common.retry') : undefined}
      shouldClose={isDeleted}
      actions={
        item && (
          <DeleteEntryButton
            label={t('items.delete')}
            name={item.name}
            message={t('items.deleteMessage')}
            onDelete={() => itemList.deleteEntry(item)}
            onDeleted={() => setIsDeleted(true)}
          />
        )
      }
    >
      {imageField.hasUploadFailed && <Notice message={t('items.savedWithoutImage')} />}
      <Card>
        <FormImageField field={imageField} label={t('items.image')} hint={t('items.imageHint')} />
      </Card>
      <ItemDetailsCard form={form} currencies={currencies} />
      <ListGroup>
        <ToggleRow
          icon={visibleField.value ? EyeIcon : EyeSlashIcon}
          title={t('items.visible')}
          subtitle={t(visibleField.value ? 'items.visibleOn' : 'items.visibleOff')}
          isOn={visibleField.value}
          onChange={visibleField.onChange}
        />
      </ListGroup>
    </FormScreen>
  );
}
