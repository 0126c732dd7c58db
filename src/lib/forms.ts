import type { FieldValues, UseFormReturn } from 'react-hook-form';

// Keyed by the form's default values, which a reset after a successful save replaces.
const pickedNamesByDefaults = new WeakMap<object, Set<string>>();

/**
 * The fields that the user edited, so that a PATCH leaves another device's changes in place. A field
 * that was picked once stays picked: a save that timed out may have stored it.
 */
export function pickChangedValues<Values extends FieldValues>(form: UseFormReturn<Values>) {
  const defaultValues: FieldValues = form.formState.defaultValues ?? {};
  const pickedNames = pickedNamesByDefaults.get(defaultValues);
  const entries = Object.entries(form.getValues()).filter(
    ([name, value]) => value !== defaultValues[name] || pickedNames?.has(name),
  );
  pickedNamesByDefaults.set(defaultValues, new Set(entries.map(([name]) => name)));
  return Object.fromEntries(entries) as Partial<Values>;
}
