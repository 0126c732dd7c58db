import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): ThemeColors {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that yields the style sheet of the current color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
