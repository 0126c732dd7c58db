import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii, spacing, useColors } from '@/theme';
import { AwningStripes } from './AwningStripes';

interface CardProps extends PropsWithChildren {
  /** The blue card under a canopy. Its content brings its own padding. */
  isHero?: boolean;
  /** Omits the padding and the gap, for content that reaches the card's edges. */
  isFlush?: boolean;
  /** Applies to the content container. */
  style?: StyleProp<ViewStyle>;
}

const GRADIENT_START = { x: 0.35, y: 0 };
const GRADIENT_END = { x: 0.65, y: 1 };

export function Card({ isHero, isFlush, style, children }: CardProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={isHero ? [colors.heroTop, colors.heroBottom] : [colors.cardTop, colors.cardBottom]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={[styles.surface, !isFlush && !isHero && styles.padded, style]}
      >
        {isHero && (
          <AwningStripes
            height={34}
            stripeCount={11}
            color={colors.heroStripe}
            alternateColor={colors.heroStripeAlternate}
          />
        )}
        {children}
      </LinearGradient>
      <View style={styles.edge} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  shadow: { borderRadius: radii.card, boxShadow: `0 8px 24px ${colors.shadow}` },
  surface: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  edge: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    pointerEvents: 'none',
  },
}));
