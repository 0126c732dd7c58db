import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sizes, spacing, useColors, type ColorName } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, subtitleLineCount = 1, icon, leading, trailing, ...otherProps } = props;
  const {
    subtitleColor = 'textMuted',
    onPress,
    isDestructive,
    isDisabled,
    ...accessibilityProps
  } = otherProps;
  const colors = useColors();
  const chevron = onPress && <Icon source={CaretRightIcon} size={16} color="textMuted" />;
  const content = (
    <View style={[styles.row, isDisabled && !trailing && styles.disabled]}>
      {leading ?? (icon && <IconCircle icon={icon} tone={isDestructive ? 'error' : 'primary'} />)}
      <View style={styles.texts}>
        <Text
          variant="headline"
          color={isDestructive ? 'error' : 'text'}
          align="left"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color={subtitleColor}
            align="left"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...accessibilityProps}
      onPress={() => void onPress()}
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, overflow: 'hidden' },
  disabled: { opacity: 0.55 },
});
