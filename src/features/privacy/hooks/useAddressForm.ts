import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError, type Location } from '@/api';
import { pickChangedValues } from '@/lib/forms';
import { playLightHaptic, showToast } from '@/ui';
import { useUpdateLocation } from '../api/mutations';

export type Address = Pick<Location, 'line1' | 'city' | 'country'>;

const pickAddress = ({ line1, city, country }: Location): Address => ({ line1, city, country });

export function useAddressForm(location: Location) {
  const { t } = useTranslation();
  const update = useUpdateLocation(location.profileId);
  // A refetched address replaces only the fields that the user has not edited.
  const form = useForm({ values: pickAddress(location), resetOptions: { keepDirtyValues: true } });

  function resetForm(savedLocation: Location) {
    Keyboard.dismiss();
    form.reset(pickAddress(savedLocation), { keepDirtyValues: false });
  }

  async function saveChangedFields() {
    // The form is reset after the save, so nothing may be entered during it.
    Keyboard.dismiss();
    try {
      resetForm((await update.mutateAsync(pickChangedValues(form))).data);
    } catch (error) {
      return form.setError('root', { message: describeError(error) });
    }
    playLightHaptic();
    showToast(t('privacy.addressSaved'));
  }

  const { isDirty, isSubmitting, errors } = form.formState;
  return {
    form,
    isDirty,
    // A refetch during the save resets the form, which clears `isSubmitting`.
    isSaving: isSubmitting || update.isPending,
    saveError: errors.root?.message,
    saveAddress: form.handleSubmit(saveChangedFields),
    discardChanges: () => resetForm(location),
  };
}
