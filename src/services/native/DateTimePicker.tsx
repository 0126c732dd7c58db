import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '@/ui';
import type { DateTimePickerProps } from '../types';

/**
 * Android has no combined mode: the date dialog is followed by the time dialog.
 * A dialog that fails to open counts as dismissed, so that the next press opens it again.
 */
function AndroidDateTimePicker({ isOpen, initialValue, onSelect, onDismiss }: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      onDismiss,
      onError: onDismiss,
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          onDismiss,
          onError: onDismiss,
          onValueChange: (_timeEvent, dateTime) => onSelect(dateTime),
        }),
    });
  });
  useEffect(() => {
    if (isOpen) openDialogs();
  }, [isOpen]);
  return null;
}

function IosPickerContent({ initialValue, onSelect }: DateTimePickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <NativePicker
        mode="datetime"
        display="spinner"
        value={value}
        style={styles.iosPicker}
        onValueChange={(_event, date) => setValue(date)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(value)} />
    </>
  );
}

function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onDismiss}>
      <IosPickerContent {...props} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center', maxWidth: '100%' } });
