import { useEffect, useEffectEvent, useState } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { describeError, getProblem } from '@/api';
import { navigateBack } from '@/lib/navigation';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme';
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
  /** The heading of the notice after a failed save. */
  failureTitle?: string;
  cancelLabel?: string;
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
    failureTitle = t('common.notSaved'),
    cancelLabel = t('common.cancel'),
    children,
    ...screenProps
  } = otherProps;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isOnline = useIsOnline();
  const [saveError, setSaveError] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  const isClosing = isSaved || shouldClose;
  useLeaveConfirmation(isDirty && !isClosing, isSubmitting && !isClosing);

  // An effect, so that the leave confirmation is off before the screen closes.
  const closeScreen = useEffectEvent(() => (isSaved ? onSaved() : navigateBack()));
  useEffect(() => {
    if (isClosing) closeScreen();
  }, [isClosing]);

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
    // The form closes after the save, so nothing may be entered during it.
    Keyboard.dismiss();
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
            {saveError && <Notice tone="error" title={failureTitle} message={saveError} />}
            <ButtonRow>
              <Button
                variant="tonal"
                label={cancelLabel}
                onPress={navigateBack}
                isDisabled={isSubmitting}
              />
              <Button
                label={saveLabel}
                onPress={form.handleSubmit(saveValues)}
                isBusy={isSubmitting || isSaved}
                isDisabled={!isOnline}
              />
            </ButtonRow>
          </>
        }
      >
        <View style={[styles.fields, isSubmitting && styles.lockedFields]}>{children}</View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: spacing.cardGap },
  lockedFields: { pointerEvents: 'none' },
});
