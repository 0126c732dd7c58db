import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import type { SeriesPoint } from '@/api';
import { useColors } from '@/theme';
import { findNearestIndex, getXFraction } from './scale';

export const PLOT_HEIGHT = 160;
/** Keeps the marker of a point on an edge inside the SVG viewport. */
export const PLOT_INSET = 9;

/** Below Android's touch slop (8 dp), so a horizontal drag activates before the scroll view. */
const SCRUB_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;
const LONG_PRESS_MS = 250;
const DENSE_POINT_COUNT = 60;

interface ChartPlotProps {
  series: SeriesPoint[];
  ticks: number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Reports the x of a horizontal drag, a tap or a long press. A vertical drag scrolls instead. */
function createScrubGesture(onScrub: (event: { x: number }) => void) {
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
      .onStart(onScrub)
      .onUpdate(onScrub),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_ACTIVATION_DISTANCE).onStart(onScrub),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(onScrub)
      .onUpdate(onScrub),
  );
}

export function ChartPlot({ series, ticks, selectedIndex, onSelect }: ChartPlotProps) {
  const colors = useColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const innerWidth = width - 2 * PLOT_INSET;
  const innerHeight = PLOT_HEIGHT - 2 * PLOT_INSET;
  const maxTick = Math.max(...ticks);

  const getX = (index: number) => PLOT_INSET + innerWidth * getXFraction(index, series.length);
  const getY = (count: number) => PLOT_INSET + innerHeight * (1 - count / maxTick);
  const points = series.map(({ count }, index) => `${getX(index)},${getY(count)}`);
  const areaPoints = [`${getX(0)},${getY(0)}`, ...points, `${getX(series.length - 1)},${getY(0)}`];
  const lineProps = {
    fill: 'none',
    stroke: colors.primaryText,
    strokeWidth: series.length > DENSE_POINT_COUNT ? 1.75 : 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const markerX = getX(selectedIndex);
  const markerY = getY(series[selectedIndex]?.count ?? 0);

  const gesture = createScrubGesture(({ x }) =>
    onSelect(findNearestIndex((x - PLOT_INSET) / innerWidth, series.length)),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={PLOT_HEIGHT} style={styles.drawing}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.primary} stopOpacity={0.3} />
                <Stop offset="1" stopColor={colors.primary} stopOpacity={0.04} />
              </LinearGradient>
            </Defs>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={PLOT_INSET}
                x2={width - PLOT_INSET}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.hairline}
              />
            ))}
            <Polygon points={areaPoints.join(' ')} fill={`url(#${gradientId})`} />
            <Line
              x1={markerX}
              x2={markerX}
              y1={0}
              y2={getY(0)}
              stroke={colors.primaryText}
              strokeOpacity={0.35}
            />
            <Polyline {...lineProps} points={points.slice(0, -1).join(' ')} />
            {/* Dashed, because the last bucket is still incomplete. */}
            <Polyline {...lineProps} points={points.slice(-2).join(' ')} strokeDasharray="2 5" />
            <Circle
              cx={markerX}
              cy={markerY}
              r={6}
              fill={colors.primaryText}
              stroke={colors.cardTop}
              strokeWidth={2.5}
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
