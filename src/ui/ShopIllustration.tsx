import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';
import { Icon, type IconComponent } from './Icon';

const WIDTH = 184;
const HEIGHT = 156;
const STRIPE_COUNT = 5;

/** A stripe widens from 22 at the top of the canopy to 28 at its scalloped hem. */
function buildStripePath(index: number): string {
  const topLeft = 37 + index * 22;
  const hemLeft = 22 + index * 28;
  return `M${topLeft} 24h22L${hemLeft + 28} 54a14 14 0 0 1-28 0z`;
}

/** A shop front under the awning, with `icon` on display. */
export function ShopIllustration({ icon }: { icon: IconComponent }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={92} cy={78} r={78} fill={colors.primaryContainer} opacity={0.6} />
        <Rect
          x={36}
          y={44}
          width={112}
          height={92}
          rx={14}
          fill={colors.raised}
          stroke={colors.fieldBorder}
        />
        <Rect x={50} y={76} width={84} height={48} rx={12} fill={colors.background} />
        <Rect x={16} y={132} width={152} height={6} rx={3} fill={colors.primaryText} />
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <Path
            key={index}
            d={buildStripePath(index)}
            fill={index % 2 === 0 ? colors.primary : colors.stripeAlternate}
          />
        ))}
        <Rect x={33} y={19} width={118} height={7} rx={3.5} fill={colors.primaryText} />
      </Svg>
      <Icon source={icon} size={28} color="primaryText" isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, height: HEIGHT, alignItems: 'center', paddingTop: 86 },
});
