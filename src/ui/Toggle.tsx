import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStylesHook, radii, useColors, type ColorName } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { useTransitionStyle } from './useTransitionStyle';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_INSET = 2;

/** The graphic of a switch. The pressable around it carries the role and the state. */
export function ToggleTrack({
  isOn,
  isDisabled,
  offColor = 'toggleOff',
}: {
  isOn: boolean;
  isDisabled?: boolean;
  offColor?: ColorName;
}) {
  const colors = useColors();
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('transform');
  const translateX = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0;
  return (
    <View
      style={[
        styles.track,
        isDisabled && styles.disabled,
        { backgroundColor: colors[isOn ? 'toggleOn' : offColor] },
      ]}
    >
      <Animated.View style={[styles.thumb, transitionStyle, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      subtitleLineCount={4}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} isDisabled={rowProps.isDisabled} />}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.toggleThumb,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
}));
