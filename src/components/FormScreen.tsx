import { useEffect, useEffectEvent, useState } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError, getProblem } from '@/api';
import { navigateBack } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import {
  Button,
  ButtonRow,
  Notice,
  playLightHaptic,
  Screen,
  showToast,
  type ScreenProps,
} from '@/ui';
import { OfflineBanner } from './OfflineBanner';
import { useLeaveConfirmation } from './confirmLeaving';

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: UseFormReturn<Values>;
  /** Rejects to stay on the form: field errors appear beside their fields, others beside Save. */
  onSave: (values: Values) => Promise<unknown>;
  /** Runs after a save; by default the screen closes. */
  onSaved?: () => void;
  saveLabel?: string;
  /** The toast after a save; null shows none. */
  savedMessage?: string | null;
  /** Closes the screen without asking, such as after the edited row was deleted. */
  shouldClose?: boolean;
  cachedAt?: number;
}

/** A form with Cancel and Save above the keyboard, the offline rule and the leave confirmation. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const {
    form,
    onSave,
    onSaved = navigateBack,
    shouldClose = false,
    cachedAt,
    ...otherProps
  } = props;
  const {
    saveLabel = t('common.save'),
    savedMessage = t('common.saved'),
    ...screenProps
  } = otherProps;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isOnline = useIsOnline();
  const [saveError, setSaveError] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  useLeaveConfirmation(isDirty && !isSaved && !shouldClose);

  // An effect, so that the leave confirmation is off before the screen closes.
  const closeScreen = useEffectEvent(() => (isSaved ? onSaved() : navigateBack()));
  useEffect(() => {
    if (isSaved || shouldClose) closeScreen();
  }, [isSaved, shouldClose]);

  function showSaveError(error: unknown) {
    const fieldNames = Object.keys(form.getValues()) as Path<Values>[];
    // `onSave` has already shown the error beside a field.
    if (fieldNames.some((name) => form.getFieldState(name).invalid)) return;
    const fieldError = getProblem(error)?.errors?.find(({ field }) => field in form.getValues());
    if (!fieldError) return setSaveError(describeError(error));
    const message = t(`fieldErrors.${fieldError.code}`);
    form.setError(fieldError.field as Path<Values>, { message }, { shouldFocus: true });
  }

  async function saveValues(values: Values) {
    setSaveError(undefined);
    try {
      await onSave(values);
    } catch (error) {
      return showSaveError(error);
    }
    playLightHaptic();
    if (savedMessage) showToast(savedMessage);
    setIsSaved(true);
  }

  return (
    <FormProvider {...form}>
      <Screen
        {...screenProps}
        banner={<OfflineBanner cachedAt={cachedAt} />}
        footer={
          <>
            {saveError && <Notice tone="error" message={saveError} />}
            <ButtonRow>
              <Button variant="tonal" label={t('common.cancel')} onPress={navigateBack} />
              <Button
                label={saveLabel}
                onPress={form.handleSubmit(saveValues)}
                isBusy={isSubmitting || isSaved}
                isDisabled={!isOnline}
              />
            </ButtonRow>
          </>
        }
      />
    </FormProvider>
  );
}
