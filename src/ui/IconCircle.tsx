import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, useColors, type Tone } from '@/theme';
import { Icon, type IconComponent } from './Icon';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = sizes.iconCircle }: IconCircleProps) {
  const backgroundColor = useColors()[tones[tone].fill];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon source={icon} size={size / 2} color={tones[tone].foreground} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
