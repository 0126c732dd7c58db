import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { limits } from '@/api';
import { createStylesHook, spacing } from '@/theme';
import { Text } from '@/ui';
import { parseCodeInput } from '../input';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** Six boxes drawn under one transparent input, which handles typing, paste and autofill. */
export function CodeInput({ code, onChange, isInvalid, isDisabled }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: limits.codeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
              isDisabled && styles.disabledBox,
            ]}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!isDisabled}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: spacing.cardGap,
    backgroundColor: colors.field,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  disabledBox: { borderColor: colors.hairline, backgroundColor: colors.neutralContainer },
  // iOS ignores touches on a view below 0.01 opacity, which would disable the paste menu.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
}));
