import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme';

/** A solid band, because neither a light nor a dark status bar is legible on both stripe colors. */
export function StatusBarBackground() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The screen stays mounted under the screens that it opens.
  const isFocused = useIsFocused();
  return (
    <View style={[styles.band, { height: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  band: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.heroBottom },
}));
