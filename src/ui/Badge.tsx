import { StyleSheet, View } from 'react-native';
import { radii, tones, useColors, type Tone } from '@/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const backgroundColor = useColors()[tones[tone].fill];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="captionStrong" color={tones[tone].foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
});
