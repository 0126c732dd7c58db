import { useQuery } from '@tanstack/react-query';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { listCategoriesOptions, type Category } from '@/api';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { createStylesHook, radii, spacing } from '@/theme';
import { Icon, SearchableList, SkeletonRows, Text, type SearchableOption } from '@/ui';

/** Only leaf categories can be chosen; the parent is their heading, and is searchable too. */
function buildOptions(categories: Category[]): SearchableOption[] {
  return categories.flatMap((parent) =>
    categories
      .filter(({ parentId }) => parentId === parent.id)
      .map(({ id, name }) => ({
        value: id,
        title: name,
        section: parent.name,
        keywords: parent.name,
      })),
  );
}

interface CategoryStepProps {
  categoryId: string | undefined;
  onSelect: (categoryId: string) => void;
}

export function CategoryStep({ categoryId, onSelect }: CategoryStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useQuery({ ...listCategoriesOptions(), select: buildOptions });
  if (!query.data)
    return <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={4} />} />;
  const selectedOption = query.data.find(({ value }) => value === categoryId);
  return (
    <View style={styles.panel}>
      <SearchableList
        searchLabel={t('profiles.wizard.categorySearch')}
        options={query.data}
        selectedValue={categoryId}
        onSelect={(value) => {
          Keyboard.dismiss();
          onSelect(value);
        }}
      />
      {selectedOption && (
        <View style={styles.selection}>
          <Icon source={CheckCircleIcon} size={18} color="primaryText" isFilled />
          <Text variant="label" color="primaryText" numberOfLines={1} style={styles.selectionText}>
            {t('profiles.wizard.categorySelected', { name: selectedOption.title })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.cardTop,
  },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.highlight,
  },
  selectionText: { flex: 1 },
}));
