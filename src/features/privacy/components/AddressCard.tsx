import { getLocales } from 'expo-localization';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { textRules } from '@/api';
import { FormTextField } from '@/components/FormTextField';
import { SearchableSelectField } from '@/components/SearchableSelectField';
import { Card } from '@/ui';
import { useCountryOptionsQuery } from '../api/queries';
import type { Address } from '../hooks/useAddressForm';

interface AddressCardProps {
  form: UseFormReturn<Address>;
  isSaving: boolean;
}

/** The fields have no counters, since a real address is far below the limits. */
export function AddressCard({ form, isSaving }: AddressCardProps) {
  const { t } = useTranslation();
  const countryOptionsQuery = useCountryOptionsQuery();
  const { field: countryField } = useController({ control: form.control, name: 'country' });
  return (
    <Card style={isSaving && styles.lockedFields}>
      <FormTextField
        control={form.control}
        name="line1"
        rule={textRules.addressLine}
        label={t('privacy.street')}
        placeholder={t('privacy.streetPlaceholder')}
        counter={undefined}
        readOnly={isSaving}
        autoCapitalize="words"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormTextField
        control={form.control}
        name="city"
        rule={textRules.city}
        label={t('privacy.city')}
        placeholder={t('privacy.cityPlaceholder')}
        counter={undefined}
        readOnly={isSaving}
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        returnKeyType="done"
      />
      <SearchableSelectField
        label={t('privacy.country')}
        placeholder={t('privacy.countryPlaceholder')}
        searchLabel={t('privacy.searchCountries')}
        optionsQuery={countryOptionsQuery}
        suggestedValue={getLocales()[0].regionCode}
        value={countryField.value}
        onChange={countryField.onChange}
        onClear={() => countryField.onChange('')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  lockedFields: { pointerEvents: 'none' },
});
