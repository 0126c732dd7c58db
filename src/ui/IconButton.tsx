import { ActivityIndicator } from 'react-native-paper';
import { createStylesHook, radii, sizes, useColors, type ColorName } from '@/theme';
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
  isBusy?: boolean;
  color?: ColorName;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, isPlain, isFilled, isDisabled, isBusy, color = 'text' } = props;
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={label}
      style={[styles.button, !isPlain && styles.raised]}
    >
      {isBusy ? (
        <ActivityIndicator size={20} color={colors[color]} />
      ) : (
        <Icon source={icon} color={isDisabled ? 'toggleOff' : color} isFilled={isFilled} />
      )}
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
