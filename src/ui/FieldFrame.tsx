import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '@/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows the error border when the caller displays the error itself. */
  isInvalid?: boolean;
  counter?: string;
}

/** The label above a field, its border, and the hint, error and counter below. */
export function FieldFrame(props: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>) {
  const { label, isLabelHidden, hint, error, isInvalid, counter, isFocused, children } = props;
  const styles = useStyles();
  const message = error ?? hint;
  const messageColor = error ? 'error' : 'textMuted';
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          (isInvalid || !!error) && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {message || counter ? (
        <View style={styles.footer}>
          <Text variant="caption" color={messageColor} style={styles.message}>
            {message}
          </Text>
          {counter ? (
            <Text variant="caption" color={messageColor} isTabular>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
