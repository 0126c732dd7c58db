import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Analytics } from '@/api';
import { radii, spacing } from '@/theme';
import { SkeletonBlock, Text } from '@/ui';
import { describeIncompleteBucket } from '../chart/labels';
import { LineChart } from '../chart/LineChart';
import { formatCount } from '../format';

const NARROW_WINDOW_WIDTH = 375;

/** Whether two counts of this size are too wide to share a line in the display font. */
function useIsCompact(count: number): boolean {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return count >= (isNarrow ? 10_000 : 100_000);
}

function Total({ label, count, isCompact }: { label: string; count: number; isCompact: boolean }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(count)}`}
      style={styles.total}
    >
      <Text variant={isCompact ? 'title' : 'display'} isTabular maxFontSizeMultiplier={1.5}>
        {formatCount(count)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** Every label derives from `analytics`, which lags behind the selectors during a switch. */
export function Overview({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  const { metric, totalCount, uniqueVisitorCount } = analytics;
  const isCompact = useIsCompact(totalCount);
  const notes = [describeIncompleteBucket(analytics), t('analytics.uniqueVisitorsNote')];
  return (
    <View style={styles.overview}>
      <View style={styles.totals}>
        <Total
          label={t(`analytics.metricNames.${metric}`)}
          count={totalCount}
          isCompact={isCompact}
        />
        <Total
          label={t('analytics.uniqueVisitors')}
          count={uniqueVisitorCount}
          isCompact={isCompact}
        />
      </View>
      <LineChart analytics={analytics} />
      <Text variant="caption" color="textMuted">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

export function OverviewSkeleton() {
  return (
    <View style={styles.overview}>
      <View style={styles.totals}>
        <SkeletonBlock width={96} height={60} radius={radii.small} />
        <SkeletonBlock width={96} height={60} radius={radii.small} />
      </View>
      <SkeletonBlock height={225} radius={radii.field} />
      <SkeletonBlock width="60%" height={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  total: { minWidth: '40%' },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.section,
    rowGap: spacing.sm,
  },
});
