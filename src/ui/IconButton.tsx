import { createStylesHook, radii, sizes, type ColorName } from '@/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  /** Omits the raised circle, for use inside a row or a field. */
  isPlain?: boolean;
  isFilled?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, isPlain, isFilled, isDisabled, color = 'text' } = props;
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      style={[styles.button, !isPlain && styles.raised]}
    >
      <Icon source={icon} color={isDisabled ? 'toggleOff' : color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.raised, boxShadow: `0 2px 10px ${colors.shadow}` },
}));
