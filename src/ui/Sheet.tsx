import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStylesHook, MOTION_DURATION_MS, radii, sizes, spacing } from '@/theme';
import { BottomFade } from './BottomFade';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /**
   * Takes the full height above the keyboard and leaves scrolling to the content, such as a
   * FlashList. Required for content with a text field.
   */
  isFullHeight?: boolean;
}

export const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

function changeOpenSheetCount(delta: number): void {
  useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
}

const SHEET_INSET = spacing.sm;
const enteringAnimation = FadeInDown.duration(MOTION_DURATION_MS).easing(
  Easing.bezier(0, 0, 0.58, 1),
);

function SheetPanel({ title, onClose, footer, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The keyboard that `Sheet` dismisses counts as visible until its animation has ended.
  const marginBottom = Math.max(isFullHeight ? keyboardHeight : 0, insets.bottom) + SHEET_INSET;
  const maxHeight = useWindowDimensions().height - insets.top - spacing.lg - marginBottom;
  return (
    <Animated.View
      entering={enteringAnimation}
      role="dialog"
      aria-label={title}
      style={[styles.panel, { marginBottom, maxHeight }, isFullHeight && { height: maxHeight }]}
    >
      <View style={styles.header}>
        <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {isFullHeight ? (
        children
      ) : (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={styles.footer}>
          <BottomFade color="sheet" />
          {footer}
        </View>
      )}
    </Animated.View>
  );
}

/**
 * The content renders in a portal: it cannot read navigation context, and a text field inside it
 * must keep its value in a component that is also inside it.
 */
export function Sheet(props: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOpen, onClose } = props;
  // On iOS, Paper applies `maxWidth` to an inner view that `alignSelf` does not center.
  const width = Math.min(useWindowDimensions().width, sizes.contentMaxWidth);
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, [isOpen]);
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={[styles.container, { width }]}
      >
        <SheetPanel {...props} />
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  container: { alignSelf: 'center', shadowColor: colors.transparent },
  panel: {
    marginHorizontal: SHEET_INSET,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minWidth: 0, fontSize: 20, lineHeight: 25 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));
