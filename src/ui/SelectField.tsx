import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder = '',
  onPress,
  onClear,
  ...frameProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const { label } = frameProps;
  const isClearable = !!value && !!onClear;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        onPress={onPress}
        aria-label={`${label}, ${value || placeholder}`}
        style={styles.trigger}
      >
        <Text color={value ? 'text' : 'placeholder'} numberOfLines={2} style={styles.value}>
          {value || placeholder}
        </Text>
        {!isClearable && <Icon source={CaretDownIcon} size={16} color="textMuted" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={XIcon}
          label={t('common.clearField', { label })}
          onPress={onClear}
          color="textMuted"
          isPlain
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    minHeight: sizes.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
