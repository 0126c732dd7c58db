import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import type { Analytics } from '@/api';
import { createStylesHook, radii, spacing } from '@/theme';
import { Text } from '@/ui';
import { formatMetricCount } from '../format';
import { CountAxis, DateAxis, MAX_FONT_SCALE } from './ChartAxes';
import { ChartPlot } from './ChartPlot';
import { describeChart, formatBucket } from './labels';
import { computeTicks, findPeak, getXFraction } from './scale';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const TOOLTIP_HEIGHT = 44;
const TOOLTIP_GAP = spacing.xs;

/** Two spacers in proportion to `xFraction` keep the tooltip above its point and inside the chart. */
function Tooltip({ date, value, xFraction }: { date: string; value: string; xFraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.tooltipTrack}>
      <View style={{ flexGrow: xFraction }} />
      <View style={styles.tooltip}>
        <Text
          variant="captionStrong"
          color="primaryText"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {value}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - xFraction }} />
    </View>
  );
}

/** One point is always selected: the peak, until the user selects another. */
export function LineChart({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { series, metric } = analytics;
  const peak = findPeak(series);
  const ticks = computeTicks(peak.count);
  const selectedPoint = series.find(({ date }) => date === selectedDate) ?? peak;
  const selectedIndex = series.indexOf(selectedPoint);
  const selection = {
    date: formatBucket(analytics, selectedPoint.date),
    value: formatMetricCount(metric, selectedPoint.count),
  };

  function selectIndex(index: number) {
    const point = series[index];
    if (point) setSelectedDate(point.date);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'increment') selectIndex(selectedIndex + 1);
    if (actionName === 'decrement') selectIndex(selectedIndex - 1);
  }

  return (
    <View
      accessible
      // iOS sets the adjustable trait for this value only, and not for role="slider".
      accessibilityRole="adjustable"
      aria-label={describeChart(analytics)}
      aria-valuemin={0}
      aria-valuemax={series.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={t('analytics.chart.selection', selection)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden style={styles.chart}>
        <View style={styles.countAxis}>
          <CountAxis ticks={ticks} />
        </View>
        <View style={styles.plotColumn}>
          <Tooltip {...selection} xFraction={getXFraction(selectedIndex, series.length)} />
          <ChartPlot
            series={series}
            ticks={ticks}
            selectedIndex={selectedIndex}
            onSelect={selectIndex}
          />
          <DateAxis analytics={analytics} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', userSelect: 'none' },
  countAxis: { marginTop: TOOLTIP_HEIGHT + TOOLTIP_GAP },
  plotColumn: { flex: 1 },
  tooltipTrack: { height: TOOLTIP_HEIGHT, marginBottom: TOOLTIP_GAP, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.small,
    backgroundColor: colors.highlight,
  },
}));
