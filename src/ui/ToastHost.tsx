import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
  tones,
  useColors,
} from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, useToastStore } from './toast';

const TOAST_DURATION_MS = 3500;
const toneIcons = { success: CheckCircleIcon, error: WarningCircleIcon };

export function ToastHost() {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={[styles.toast, { backgroundColor: colors[tones[toast.tone].fill] }]}
        >
          <Icon source={toneIcons[toast.tone]} color={toast.tone} isFilled />
          <Text variant="label" color={toast.tone} style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: `0 8px 28px ${colors.shadow}, 0 0 0 1px ${colors.hairline}`,
  },
  message: { flexShrink: 1 },
}));
