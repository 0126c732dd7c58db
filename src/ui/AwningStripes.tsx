import { StyleSheet, View } from 'react-native';
import { radii } from '@/theme';

interface AwningStripesProps {
  height: number;
  stripeCount: number;
  color: string;
  alternateColor: string;
}

/** The scalloped canopy, across the full width of its parent. */
export function AwningStripes({ height, stripeCount, color, alternateColor }: AwningStripesProps) {
  return (
    <View aria-hidden style={[styles.canopy, { height }]}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View
          key={index}
          style={[styles.stripe, { backgroundColor: index % 2 === 0 ? color : alternateColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canopy: { flexDirection: 'row', overflow: 'hidden' },
  // The rounded top lies outside the canopy and is clipped, which leaves a semicircular hem.
  stripe: { flex: 1, marginTop: -100, borderRadius: radii.pill },
});
