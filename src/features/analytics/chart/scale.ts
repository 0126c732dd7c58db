import type { SeriesPoint } from '@/api';

const MAX_INTERVAL_COUNT = 4;

/** The smallest integer of the form 1, 2 or 5 × 10ⁿ that is at least `minimum`. */
function roundUpStep(minimum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimum, 1)));
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= minimum) ?? 10;
  return factor * magnitude;
}

/** Round, evenly spaced integers from 0 to at least `maxCount`, in ascending order. */
export function computeTicks(maxCount: number): number[] {
  const step = roundUpStep(maxCount / MAX_INTERVAL_COUNT);
  const intervalCount = Math.max(Math.ceil(maxCount / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** The horizontal position of a point, from 0 (left edge) to 1 (right edge). */
export function getXFraction(index: number, pointCount: number): number {
  return pointCount > 1 ? index / (pointCount - 1) : 0.5;
}

/** The inverse of `getXFraction`; `xFraction` may lie outside 0 to 1. */
export function findNearestIndex(xFraction: number, pointCount: number): number {
  return Math.round(Math.min(Math.max(xFraction, 0), 1) * (pointCount - 1));
}

/** The point with the highest count; the latest one on a tie. */
export function findPeak(series: SeriesPoint[]): SeriesPoint {
  return series.reduce((peak, point) => (point.count >= peak.count ? point : peak));
}
