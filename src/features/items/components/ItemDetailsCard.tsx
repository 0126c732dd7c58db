import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { textRules, type Currency } from '@/api';
import { FormTextField } from '@/components/FormTextField';
import { normalizeText } from '@/lib/text';
import { Card, SegmentedControl } from '@/ui';
import type { ItemFormValues } from '../formValues';
import { PriceFields } from './PriceFields';

interface ItemDetailsCardProps {
  form: UseFormReturn<ItemFormValues>;
  currencies: Currency[];
}

const ITEM_KINDS = ['product', 'service'] as const;
const DESCRIPTION_MAX_HEIGHT = 216;

export function ItemDetailsCard({ form, currencies }: ItemDetailsCardProps) {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const validateName = (name: string) =>
    normalizeText(name, textRules.itemName) === '' ? t('items.nameRequired') : undefined;
  return (
    <Card>
      <SegmentedControl
        label={t('items.kind')}
        options={ITEM_KINDS.map((kind) => ({ value: kind, label: t(`items.kinds.${kind}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={form.control}
        name="name"
        rule={textRules.itemName}
        validate={validateName}
        label={t('items.name')}
        placeholder={t(`items.namePlaceholders.${kindField.value}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceText')}
      />
      <PriceFields control={form.control} currencies={currencies} />
      <FormTextField
        control={form.control}
        name="description"
        rule={textRules.itemDescription}
        label={t('items.description')}
        placeholder={t('items.descriptionPlaceholder')}
        maxHeight={DESCRIPTION_MAX_HEIGHT}
      />
    </Card>
  );
}
