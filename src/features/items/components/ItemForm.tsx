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
import { pickChangedValues } from '@/lib/forms';
import { useProfileId } from '@/lib/navigation';
import { Card, ListGroup, ToggleRow } from '@/ui';
import { itemList } from '../api/itemList';
import { buildItemUpdate, convertValuesToFields, type ItemFormValues } from '../formValues';
import { ItemDetailsCard } from './ItemDetailsCard';

interface ItemFormProps {
  /** Undefined for a new item. */
  item?: Item;
  defaultValues: ItemFormValues;
  currencies: Currency[];
  cachedAt?: number;
}

export function ItemForm({ item, defaultValues, currencies, cachedAt }: ItemFormProps) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const [creationId] = useState(randomUUID);
  // Set once a save has stored the fields but not the image.
  const [partiallySavedItem, setPartiallySavedItem] = useState<Item>();
  const [hasImageSaveFailed, setHasImageSaveFailed] = useState(false);
  const savedItem = item ?? partiallySavedItem;
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({ defaultValues });
  const imageField = useImageField(form, 'imageUrl');
  const { field: visibleField } = useController({ control: form.control, name: 'visible' });

  function saveFields(values: ItemFormValues): Promise<Item> {
    const fields = convertValuesToFields(values, currencies);
    return savedItem
      ? itemList.updateEntry(savedItem, buildItemUpdate(pickChangedValues(form), fields))
      : itemList.createEntry(profileId, { id: creationId, ...fields });
  }

  async function saveImage({ id }: Item) {
    const response = await imageField.saveChange({
      upload: (options) => uploadItemImage({ path: { id }, ...options }),
      remove: () => deleteItemImage({ path: { id } }),
    });
    if (response) await itemList.cacheEntry(response.data);
  }

  // The fields go first, because the upload needs an existing item.
  async function saveItem(values: ItemFormValues) {
    setHasImageSaveFailed(false);
    const storedItem = await saveFields(values);
    try {
      await saveImage(storedItem);
    } catch (error) {
      setPartiallySavedItem(storedItem);
      setHasImageSaveFailed(true);
      // The fields are stored, so closing the form discards none of them.
      form.reset(values);
      throw error;
    }
  }

  return (
    <FormScreen
      title={t(savedItem ? 'items.editTitle' : 'items.newTitle')}
      form={form}
      cachedAt={cachedAt}
      onSave={saveItem}
      saveLabel={imageField.hasUploadFailed ? t('common.retry') : undefined}
      cancelLabel={partiallySavedItem && t('common.close')}
      failureTitle={hasImageSaveFailed ? t('items.savedWithoutImage') : undefined}
      shouldClose={isDeleted}
      actions={
        savedItem && (
          <DeleteEntryButton
            label={t('items.delete')}
            name={savedItem.name}
            message={t('items.deleteMessage')}
            onDelete={() => itemList.deleteEntry(savedItem)}
            onDeleted={() => setIsDeleted(true)}
          />
        )
      }
    >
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
