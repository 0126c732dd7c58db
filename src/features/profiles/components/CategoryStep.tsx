import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { listCategoriesOptions, type Category } from '@/api';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { createStylesHook, radii, spacing } from '@/theme';
import { SearchableList, SkeletonRows, type SearchableOption } from '@/ui';

/** Only leaf categories can be chosen; the parent is shown beneath, and is searchable too. */
function buildOptions(categories: Category[]): SearchableOption[] {
  const namesById = new Map(categories.map(({ id, name }) => [id, name]));
  return categories.flatMap(({ id, name, parentId }) =>
    parentId ? { value: id, title: name, subtitle: namesById.get(parentId) } : [],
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
  if (!query.data) return <QueryPlaceholder query={query} skeleton={<SkeletonRows />} />;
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
}));
