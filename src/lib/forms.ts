import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** The fields that the user edited, so that a PATCH leaves another device's changes in place. */
export function pickChangedValues<Values extends FieldValues>(form: UseFormReturn<Values>) {
  const defaultValues: FieldValues = form.formState.defaultValues ?? {};
  const entries = Object.entries(form.getValues());
  return Object.fromEntries(
    entries.filter(([name, value]) => value !== defaultValues[name]),
  ) as Partial<Values>;
}
