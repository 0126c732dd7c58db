import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, sizes, spacing, useColors } from '@/theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

const pulseStyle = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps the placeholder shapes of loading content. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, !isMotionReduced && pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.pill,
}: SkeletonBlockProps) {
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().track }} />
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={sizes.iconCircle} height={sizes.iconCircle} />
          <View style={styles.rowTexts}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const MULTILINE_HEIGHT = 98;

/** The shape of a text field with its label above and its hint or counter below. */
export function SkeletonField({ isMultiline }: { isMultiline?: boolean }) {
  return (
    <View style={styles.field}>
      <SkeletonBlock width={72} />
      <SkeletonBlock height={isMultiline ? MULTILINE_HEIGHT : sizes.field} radius={radii.field} />
    </View>
  );
}

export function SkeletonFields({ fieldCount = 2 }: { fieldCount?: number }) {
  return (
    <Card>
      {Array.from({ length: fieldCount }, (_, index) => (
        <SkeletonField key={index} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.cardGap },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  rowTexts: { flex: 1, gap: spacing.sm },
  field: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
