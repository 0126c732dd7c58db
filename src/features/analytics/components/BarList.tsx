import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AnalyticsMetric } from '@/api';
import { createStylesHook, radii, spacing } from '@/theme';
import { Card, Text } from '@/ui';
import { formatCount, formatMetricCount } from '../format';

interface BarListRow {
  key: string;
  name: string;
  count: number;
  leading?: ReactNode;
  /** Shown under the name. */
  note?: string;
}

interface BarListProps {
  title: string;
  metric: AnalyticsMetric;
  rows: BarListRow[];
}

/** Bars in proportion to the largest count. Renders nothing without rows. */
export function BarList({ title, metric, rows }: BarListProps) {
  const styles = useStyles();
  if (rows.length === 0) return null;
  const maxCount = Math.max(...rows.map(({ count }) => count));
  return (
    <Card>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <View role="list" style={styles.rows}>
        {rows.map(({ key, name, count, leading, note }) => (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={[name, note, formatMetricCount(metric, count)].filter(Boolean).join(', ')}
          >
            <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
            <View style={styles.row}>
              {leading && <View style={styles.leading}>{leading}</View>}
              <View style={styles.texts}>
                <Text variant="secondary" align="left" numberOfLines={2}>
                  {name}
                </Text>
                {note && (
                  <Text variant="caption" color="textMuted">
                    {note}
                  </Text>
                )}
              </View>
              <Text variant="label" isTabular>
                {formatCount(count)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  rows: { gap: 6 },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.highlight,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  leading: { minWidth: spacing.xl, alignItems: 'center' },
  texts: { flex: 1 },
}));
