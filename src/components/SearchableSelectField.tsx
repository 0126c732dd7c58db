import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { i18n } from '@/i18n';
import { SearchableList, SelectField, Sheet, SkeletonRows, type SearchableOption } from '@/ui';
import { QueryPlaceholder } from './QueryPlaceholder';

interface SearchableSelectFieldProps extends Omit<
  ComponentProps<typeof SelectField>,
  'value' | 'onPress'
> {
  searchLabel: string;
  optionsQuery: UseQueryResult<SearchableOption[], unknown>;
  value: string;
  onChange: (value: string) => void;
  /** The text in the field; by default the title of the selected option. */
  displayValue?: string;
  /** Listed first, since it is the likeliest choice. */
  suggestedValue?: string | null;
}

function groupOptions(options: SearchableOption[], suggestedValues: (string | null | undefined)[]) {
  const suggestedOptions = options.filter(({ value }) => suggestedValues.includes(value));
  if (suggestedOptions.length === 0) return options;
  const otherOptions = options.filter(({ value }) => !suggestedValues.includes(value));
  return [
    ...suggestedOptions.map((option) => ({ ...option, section: i18n.t('lists.suggested') })),
    ...otherOptions.map((option) => ({ ...option, section: i18n.t('lists.all') })),
  ];
}

/** A field that opens a searchable list of options from the server in a full-height sheet. */
export function SearchableSelectField(props: SearchableSelectFieldProps) {
  const { searchLabel, optionsQuery, value, onChange, ...otherProps } = props;
  const { displayValue, suggestedValue, ...fieldProps } = otherProps;
  const [isOpen, setIsOpen] = useState(false);
  const options = optionsQuery.data;
  return (
    <>
      <SelectField
        {...fieldProps}
        value={displayValue ?? options?.find((option) => option.value === value)?.title ?? value}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)} isFullHeight>
        {options ? (
          <SearchableList
            searchLabel={searchLabel}
            options={groupOptions(options, [value, suggestedValue])}
            selectedValue={value}
            onSelect={(selectedValue) => {
              Keyboard.dismiss();
              setIsOpen(false);
              onChange(selectedValue);
            }}
          />
        ) : (
          <QueryPlaceholder query={optionsQuery} skeleton={<SkeletonRows rowCount={6} />} />
        )}
      </Sheet>
    </>
  );
}
