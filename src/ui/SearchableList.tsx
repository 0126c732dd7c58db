import { FlashList } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { matchesSearch } from '@/lib/search';
import { createStylesHook, spacing } from '@/theme';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextField } from './TextField';

export interface SearchableOption {
  value: string;
  title: string;
  subtitle?: string;
  /** Consecutive options with the same `section` are listed under it as a heading. */
  section?: string;
  /** Searchable text that the row does not show. */
  keywords?: string;
}

interface SearchableListProps {
  searchLabel: string;
  options: SearchableOption[];
  selectedValue: string | undefined;
  onSelect: (value: string) => void;
}

function buildRows(options: SearchableOption[]) {
  return options.map((option, index) => ({
    ...option,
    heading: option.section === options[index - 1]?.section ? undefined : option.section,
  }));
}

/** A single choice from a long list. Fills its parent: a full-height sheet or a card. */
export function SearchableList({
  searchLabel,
  options,
  selectedValue,
  onSelect,
}: SearchableListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ title, subtitle = '', keywords = '' }) =>
    matchesSearch(`${title} ${subtitle} ${keywords}`, searchText),
  );
  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <TextField
          label={searchLabel}
          isLabelHidden
          placeholder={searchLabel}
          value={searchText}
          onChangeText={setSearchText}
          leading={<Icon source={MagnifyingGlassIcon} size={18} color="textMuted" />}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
        />
      </View>
      <FlashList
        // A new search starts at the top of its results.
        key={searchText}
        data={buildRows(matchingOptions)}
        extraData={selectedValue}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: { value, title, subtitle, heading }, index }) => (
          <>
            {heading && (
              <Text role="heading" variant="captionStrong" color="textMuted" style={styles.heading}>
                {heading}
              </Text>
            )}
            {!heading && index > 0 && <Divider bold style={styles.separator} />}
            <ChoiceRow
              title={title}
              subtitle={subtitle}
              isSelected={value === selectedValue}
              onSelect={() => onSelect(value)}
            />
          </>
        )}
        ListEmptyComponent={
          <Text variant="secondary" color="textMuted" align="center" style={styles.empty}>
            {t('common.noMatches')}
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.neutralContainer,
  },
  separator: { marginLeft: spacing.lg },
  empty: { padding: spacing.xxl },
}));
