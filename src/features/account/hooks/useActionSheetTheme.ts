import type { ActionSheetOptions } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, typography, useColors, useIsDark } from '@/theme';

/** iOS shows the system sheet and reads only `userInterfaceStyle` and the tint colors. */
export function useActionSheetTheme(): Omit<ActionSheetOptions, 'options'> {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return {
    userInterfaceStyle: useIsDark() ? 'dark' : 'light',
    tintColor: colors.primaryText,
    cancelButtonTintColor: colors.textMuted,
    destructiveColor: colors.error,
    titleTextStyle: { ...typography.title, color: colors.text },
    messageTextStyle: { ...typography.secondary, color: colors.textMuted, marginTop: spacing.xs },
    textStyle: typography.headline,
    showSeparators: true,
    separatorStyle: { backgroundColor: colors.hairline },
    containerStyle: {
      width: '96%',
      maxWidth: sizes.contentMaxWidth,
      alignSelf: 'center',
      marginBottom: insets.bottom + spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingBottom: spacing.sm,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.cardEdge,
      backgroundColor: colors.sheet,
    },
  };
}
