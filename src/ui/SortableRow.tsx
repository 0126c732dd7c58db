import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { createStylesHook, radii, sizes, spacing, useColors, type Tone } from '@/theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

export interface SortableRowContent {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Appears between the drag handle and the title, such as a thumbnail. */
  leading?: ReactNode;
  badge?: { label: string; tone?: Tone };
  /** An `IconButton` that replaces the chevron. */
  action?: ReactNode;
  onPress: () => void;
}

interface SortableRowProps extends SortableRowContent, AccessibilityProps {
  hasDivider: boolean;
  isDraggable: boolean;
}

/** Below this window width, divided by the font scale, the badge stacks and the chevron is omitted. */
const MIN_WIDE_LAYOUT_WIDTH = 350;
export const CONTROL_INSET = sizes.touchTarget + spacing.xs;

export function SortableRow(props: SortableRowProps) {
  const { title, subtitle, leading, badge, action, onPress, ...otherProps } = props;
  const { subtitleLineCount = 1, hasDivider, isDraggable, ...accessibilityProps } = otherProps;
  const colors = useColors();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const isBadgeInline = isWide && !leading;
  const { activationAnimationProgress } = useItemContext();
  const activeStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));
  return (
    <View>
      {hasDivider && <Divider bold style={styles.divider} />}
      <Animated.View style={[styles.activeBackground, activeStyle]} />
      <TouchableRipple
        role="button"
        aria-label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
        {...accessibilityProps}
        onPress={() => onPress()}
        rippleColor={colors.pressed}
        underlayColor={colors.pressed}
      >
        <View style={[styles.row, !!action && styles.rowWithAction]}>
          {leading && <View style={styles.leading}>{leading}</View>}
          <View style={styles.texts}>
            <Text variant="headline" align="left" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="secondary"
                color="textMuted"
                align="left"
                numberOfLines={subtitleLineCount}
              >
                {subtitle}
              </Text>
            ) : null}
            {badge && !isBadgeInline && (
              <View style={styles.stackedBadge}>
                <Badge {...badge} />
              </View>
            )}
          </View>
          {badge && isBadgeInline && <Badge {...badge} />}
          {!action && isWide && <Icon source={CaretRightIcon} size={16} color="textMuted" />}
        </View>
      </TouchableRipple>
      {/* Siblings of the pressable, because screen readers skip a control inside another. */}
      <Sortable.Handle style={[styles.control, styles.handle]}>
        <View testID="drag-handle">
          <Icon source={DotsSixVerticalIcon} color={isDraggable ? 'textMuted' : 'toggleOff'} />
        </View>
      </Sortable.Handle>
      {action && <View style={[styles.control, styles.action]}>{action}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: CONTROL_INSET,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
  rowWithAction: { paddingRight: CONTROL_INSET + spacing.xs },
  leading: { marginRight: spacing.xs },
  texts: { flex: 1, overflow: 'hidden' },
  stackedBadge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  divider: { position: 'absolute', top: 0, left: CONTROL_INSET, right: 0 },
  activeBackground: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  control: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { left: 0, width: CONTROL_INSET, paddingLeft: spacing.xs },
  action: { right: spacing.xs },
}));
