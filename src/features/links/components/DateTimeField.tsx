import dayjs from 'dayjs';
import { useState } from 'react';
import { formatDateTime } from '@/lib/dates';
import { getServices } from '@/services';
import { SelectField } from '@/ui';

interface DateTimeFieldProps {
  label: string;
  placeholder: string;
  error?: string;
  /** An ISO 8601 instant. */
  value: string | null;
  /** Where the picker starts when `value` is null. */
  getDefaultDate: () => Date;
  onChange: (value: string | null) => void;
}

export function DateTimeField({
  value,
  getDefaultDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = getServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value ? `${dayjs(value).format('ddd')} ${formatDateTime(value)}` : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <DateTimePicker
        isOpen={isOpen}
        title={fieldProps.label}
        initialValue={value ? new Date(value) : getDefaultDate()}
        onDismiss={() => setIsOpen(false)}
        onSelect={(date) => {
          setIsOpen(false);
          onChange(dayjs(date).startOf('minute').toISOString());
        }}
      />
    </>
  );
}
