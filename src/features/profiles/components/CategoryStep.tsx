import { useQuery } from '@tanstack/react-query';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { listCategoriesOptions, type Category } from '@/api';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { createStylesHook, radii, sizes, spacing } from '@/theme';
import { Card, Icon, SearchableList, SkeletonBlock, Text, type SearchableOption } from '@/ui';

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

const SKELETON_ROW_WIDTHS = ['70%', '40%', '55%', '35%', '60%'] as const;

const skeleton = (
  <Card style={{ gap: spacing.xxl }}>
    <SkeletonBlock height={sizes.field} radius={radii.field} />
    {SKELETON_ROW_WIDTHS.map((width) => (
      <SkeletonBlock key={width} width={width} />
    ))}
  </Card>
);

interface CategoryStepProps {
  categoryId: string | undefined;
  onSelect: (categoryId: string) => void;
}

export function CategoryStep({ categoryId, onSelect }: CategoryStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useQuery({ ...listCategoriesOptions(), select: buildOptions });
  if (!query.data) {
    return (
      <ScrollView style={styles.placeholder} contentContainerStyle={styles.placeholderContent}>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollView>
    );
  }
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
  // Spans the screen, so that it does not clip the shadow of the skeleton card.
  placeholder: { marginHorizontal: -spacing.lg },
  placeholderContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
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
