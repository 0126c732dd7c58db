import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/theme';

/** The style that animates changes of `property` on an `Animated` view, unless motion is reduced. */
export function useTransitionStyle(
  property: CSSTransitionProperties['transitionProperty'],
): CSSTransitionProperties {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : MOTION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  };
}
