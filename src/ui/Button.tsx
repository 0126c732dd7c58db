import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, sizes, spacing, useColors, type ColorName } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variantColors = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  tonal: { fill: 'primaryContainer', foreground: 'primaryText' },
  destructive: { fill: 'errorContainer', foreground: 'error' },
  onHero: { fill: 'onHero', foreground: 'heroBottom' },
  text: { fill: 'transparent', foreground: 'primaryText' },
} as const satisfies Record<string, { fill: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variantColors;
  icon?: IconComponent;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isBusy, isDisabled, style } = props;
  const colors = useColors();
  const isText = variant === 'text';
  const { fill, foreground } = isDisabled
    ? ({ fill: isText ? 'transparent' : 'neutralContainer', foreground: 'textMuted' } as const)
    : variantColors[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={isCompact ? (sizes.touchTarget - sizes.compactButton) / 2 : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        isText && styles.text,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {/* The content stays in the layout while busy, so the button keeps its width. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon source={icon} size={isCompact ? 16 : 18} color={foreground} />}
        <Text
          variant={isCompact ? 'label' : 'headline'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator size={20} color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.compactButton, paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
