import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { describeTextViolation } from '@/lib/describeTextViolation';
import { measureText, type TextRule } from '@/lib/text';
import { TextField, type TextFieldProps } from '@/ui';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** One of the server's `textRules`; it sets the counter, the validation and `multiline`. */
  rule?: TextRule;
  /** Returns an error message. Runs on submit, before `rule`. */
  validate?: (text: string) => string | undefined;
}

export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { control, name, rule, validate, onChangeText, ...textFieldProps } = props;
  const findError = (text: string) =>
    validate?.(text) ?? (rule && describeTextViolation(measureText(text, rule), rule));
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: findError } });

  const measurement = rule && measureText(value, rule);
  // An excess shows while typing; a missing value only after a submit.
  const limitError =
    rule && measurement?.graphemeCount ? describeTextViolation(measurement, rule) : undefined;
  return (
    <TextField
      multiline={rule?.multiline}
      counter={rule && `${measurement?.graphemeCount}/${rule.maxLength}`}
      error={limitError ?? fieldState.error?.message}
      {...textFieldProps}
      ref={ref}
      value={value}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
