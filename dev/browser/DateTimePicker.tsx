import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '@/services';
import { radii, sizes, spacing, useColors, useIsDark } from '@/theme';
import { Button, Sheet } from '@/ui';

function PickerContent({ title, initialValue, onSelect }: DateTimePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [value, setValue] = useState(dayjs(initialValue).format('YYYY-MM-DDTHH:mm'));
  const inputStyle = {
    height: sizes.field,
    padding: `0 ${spacing.lg}px`,
    border: `1px solid ${colors.fieldBorder}`,
    borderRadius: radii.field,
    background: colors.field,
    color: colors.text,
    colorScheme: useIsDark() ? 'dark' : 'light',
    font: '17px system-ui',
  };
  return (
    <>
      <input
        type="datetime-local"
        aria-label={title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={inputStyle}
      />
      <Button
        label={t('common.done')}
        onPress={() => onSelect(new Date(value))}
        isDisabled={!value}
      />
    </>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onDismiss}>
      <PickerContent {...props} />
    </Sheet>
  );
}
