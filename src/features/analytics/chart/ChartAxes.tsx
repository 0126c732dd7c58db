import { StyleSheet, View } from 'react-native';
import type { Analytics } from '@/api';
import { typography } from '@/theme';
import { Text } from '@/ui';
import { PLOT_HEIGHT, PLOT_INSET } from './ChartPlot';
import { formatAxisDate, formatTick } from './labels';
import { getXFraction } from './scale';

/** The chart has a fixed height, so its labels cannot follow the system text size fully. */
export const MAX_FONT_SCALE = 1.2;
const TICK_HEIGHT = Math.ceil(typography.caption.lineHeight * MAX_FONT_SCALE);
const MIDDLE_LABEL_WIDTH = 100;

function AxisLabel({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}

/** As wide as its longest label, with each label centered on its grid line. */
export function CountAxis({ ticks }: { ticks: number[] }) {
  return (
    <View style={styles.countAxis}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.tick}>
          <AxisLabel>{formatTick(tick)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

/** Labels the start, middle and end of the period. */
export function DateAxis({ analytics }: { analytics: Analytics }) {
  const { series, startDate, endDate } = analytics;
  const middleIndex = Math.floor((series.length - 1) / 2);
  const middleDate = series[middleIndex]?.date ?? startDate;
  const middlePercent = 100 * getXFraction(middleIndex, series.length);
  return (
    <View style={styles.dateAxis}>
      <AxisLabel>{formatAxisDate(analytics, startDate)}</AxisLabel>
      <View style={[styles.middleLabel, { left: `${middlePercent}%` }]}>
        <AxisLabel>{formatAxisDate(analytics, middleDate)}</AxisLabel>
      </View>
      <AxisLabel>{formatAxisDate(analytics, endDate)}</AxisLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  countAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: PLOT_INSET,
  },
  tick: { height: TICK_HEIGHT, marginVertical: -TICK_HEIGHT / 2, justifyContent: 'center' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: PLOT_INSET },
  middleLabel: {
    position: 'absolute',
    width: MIDDLE_LABEL_WIDTH,
    marginLeft: -MIDDLE_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
});
