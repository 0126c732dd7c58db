import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { spacing, useColors } from '@/theme';

/** Fades scrolling content into the footer that contains this. */
export function BottomFade({ color }: { color: 'background' | 'sheet' }) {
  const opaqueColor = useColors()[color];
  return <LinearGradient colors={[`${opaqueColor}00`, opaqueColor]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
