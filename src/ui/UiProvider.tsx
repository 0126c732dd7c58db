import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors, useIsDark } from '@/theme';
import { ConfirmationHost } from './ConfirmationHost';
import { useOpenSheetStore } from './Sheet';
import { ToastHost } from './ToastHost';

function useLibraryThemes() {
  const colors = useColors();
  const isDark = useIsDark();
  const isMotionReduced = useReducedMotion();
  // Paper's default theme. Importing MD3LightTheme by name would bundle all of its components.
  const paperBase = usePaperTheme();
  return useMemo(() => {
    const navigationBase = isDark ? DarkTheme : DefaultTheme;
    const {
      primary,
      background,
      backdrop,
      error,
      text: onSurface,
      hairline: outlineVariant,
    } = colors;
    return {
      paperTheme: {
        ...paperBase,
        dark: isDark,
        animation: { scale: isMotionReduced ? 0 : 1 },
        colors: {
          ...paperBase.colors,
          primary,
          background,
          backdrop,
          error,
          onSurface,
          outlineVariant,
        },
      },
      navigationTheme: { ...navigationBase, colors: { ...navigationBase.colors, background } },
    };
  }, [colors, isDark, isMotionReduced, paperBase]);
}

/** Hides the screens from screen readers while a sheet covers them. */
function SheetBackground({ children }: PropsWithChildren) {
  const isCovered = useOpenSheetStore((state) => state.openSheetCount > 0);
  return (
    <View style={styles.fill} collapsable={false} aria-hidden={isCovered}>
      {children}
    </View>
  );
}

export function UiProvider({ children }: PropsWithChildren) {
  const { paperTheme, navigationTheme } = useLibraryThemes();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <PaperProvider theme={paperTheme}>
            <SheetBackground>{children}</SheetBackground>
            <ConfirmationHost />
          </PaperProvider>
          <ToastHost />
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
