import type { Icon as IconComponent } from 'phosphor-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from '@/theme';

export type { IconComponent };

interface IconProps {
  source: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ source: Source, size = 20, color = 'text', isFilled = false }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} weight={isFilled ? 'fill' : 'bold'} />
    </View>
  );
}
