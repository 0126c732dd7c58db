import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FeatureRequestCategory } from '@/api';
import { spacing } from '@/theme';
import { ChoiceRow, ListGroup, SelectField, Sheet } from '@/ui';

const categories: FeatureRequestCategory[] = ['profiles', 'links', 'analytics', 'account', 'other'];

interface CategoryFieldProps {
  value: FeatureRequestCategory;
  onChange: (category: FeatureRequestCategory) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('account.featureRequest.category');

  function selectCategory(category: FeatureRequestCategory) {
    onChange(category);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        value={t(`account.featureRequest.categories.${value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          <ListGroup dividerInset={spacing.lg}>
            {categories.map((category) => (
              <ChoiceRow
                key={category}
                title={t(`account.featureRequest.categories.${category}`)}
                isSelected={category === value}
                onSelect={() => selectCategory(category)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}
