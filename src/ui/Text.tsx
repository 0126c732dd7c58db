import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typography, useColors, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'auto' | 'left' | 'center' | 'right';
  /** Gives all digits one width, for figures that change or line up. */
  isTabular?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'auto',
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        styles.naturalDirection,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Paper sets the app's direction, which would misorder right-to-left content.
  naturalDirection: { writingDirection: 'auto' },
  tabular: { fontVariant: ['tabular-nums'] },
});
