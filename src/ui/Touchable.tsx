import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from './useTransitionStyle';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** If this returns a promise, further presses are ignored until it settles. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const RELEASED_STYLE = { opacity: 1, transform: [{ scale: 1 }] };

export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isPending = useRef(false);
  const transitionStyle = useTransitionStyle(['transform', 'opacity']);

  function handlePress() {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, transitionStyle, isPressed ? PRESSED_STYLE : RELEASED_STYLE]}
    />
  );
}
