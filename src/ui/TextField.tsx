import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, sizes, spacing, typography, useColors } from '@/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

// maxLength counts UTF-16 units and breaks CJK composition; limits are shown, never enforced.
export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The height at which a multi-line field stops growing and scrolls. */
  maxHeight?: number;
  /** Shows a long single-line value on several lines; Return still submits. */
  isWrapping?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, isInvalid, counter, ...otherProps } = props;
  const { leading, trailing, maxHeight, isWrapping, ...inputProps } = otherProps;
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, isInvalid, counter, isFocused }}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primaryText}
        maxFontSizeMultiplier={2}
        submitBehavior={isWrapping ? 'blurAndSubmit' : undefined}
        {...inputProps}
        multiline={inputProps.multiline || isWrapping}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, { maxHeight }]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  leading: { marginLeft: spacing.cardGap, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    letterSpacing: typography.body.letterSpacing,
  },
  multilineInput: { minHeight: 96, lineHeight: 24, textAlignVertical: 'top' },
}));
