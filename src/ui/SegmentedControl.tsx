import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStylesHook, radii, spacing } from '@/theme';
import { Text } from './Text';
import { useTransitionStyle } from './useTransitionStyle';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('left');
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View
        style={[
          styles.thumbSlot,
          transitionStyle,
          { width: `${widthPercent}%`, left: `${leftPercent}%` },
        ]}
      >
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          hitSlop={{ top: 3, bottom: 3 }}
          style={({ pressed }) => [styles.segment, pressed && styles.pressedSegment]}
        >
          <Text
            variant={option.value === value ? 'label' : 'secondary'}
            color={option.value === value ? 'text' : 'textMuted'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.track },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  segment: { flex: 1, minHeight: 38, justifyContent: 'center', padding: spacing.xs },
  pressedSegment: { opacity: 0.6 },
}));
