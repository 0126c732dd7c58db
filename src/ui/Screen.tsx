import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, sizes, spacing, useColors } from '@/theme';
import { BottomFade } from './BottomFade';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The first element of the content. */
  banner?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Space to keep visible between the caret and the keyboard or footer. */
  caretClearance?: number;
  /** False for content that fills the screen and scrolls by itself. */
  isScrollable?: boolean;
}

const DEFAULT_CARET_CLEARANCE = 56;

/** The scroll view of the enclosing `Screen`, for content that scrolls it during a drag. */
export const ScreenScrollContext = createContext<
  AnimatedRef<KeyboardAwareScrollViewRef> | undefined
>(undefined);

function useRefreshControl(onRefresh: ScreenProps['onRefresh']) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textMuted}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.raised}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

export function Screen(props: ScreenProps) {
  const { banner, footer, onRefresh, children, ...otherProps } = props;
  const {
    caretClearance = DEFAULT_CARET_CLEARANCE,
    isScrollable = true,
    ...headerProps
  } = otherProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarSpace = headerProps.isTab ? sizes.tabBar + spacing.lg : 0;
  const paddingBottom = spacing.xxl + tabBarSpace + (footer ? 0 : insets.bottom);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={caretClearance + (footer ? footerHeight : 0)}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent, { paddingBottom }]}
        >
          {banner}
          <ScreenScrollContext value={scrollRef}>{children}</ScreenScrollContext>
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.column, styles.fixedContent, !footer && { paddingBottom: insets.bottom }]}
        >
          {banner}
          {children}
        </View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footerBackground, { paddingBottom: insets.bottom }]}
        >
          {isScrollable && <BottomFade color="background" />}
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
  },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  footerBackground: { backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
