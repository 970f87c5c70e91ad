import { computeTicks, createScale } from './chart-geometry';

const TOP_INSET = 20;
const BOTTOM_INSET = 36;
const POINT_INSET = 8;
const TICK_CHARACTER_WIDTH = 8;

/** Places a `TimeSeriesChart` in pixels: its `plot` rectangle, `valueTicks`, `scaleY` and each series' coordinates. */
export function computeChartLayout({ axisValues, from, height, maxGapMs, minStep, points, thresholds, to, width }) {
  const values = [...points.flatMap((point) => point.values), ...thresholds.map(({ value }) => value), ...axisValues];
  const valueTicks = computeTicks(values, minStep);
  const labelLength = Math.max(...valueTicks.map((tick) => String(tick).length));
  const plot = {
    bottom: height - BOTTOM_INSET,
    left: (labelLength + 1) * TICK_CHARACTER_WIDTH,
    right: width,
    top: TOP_INSET,
  };
  const scaleX = createScale([from, to], [plot.left + POINT_INSET, plot.right - POINT_INSET]);
  const scaleY = createScale([valueTicks[0], valueTicks.at(-1)], [plot.bottom, plot.top]);
  const series = (points[0]?.values ?? []).map((_, seriesIndex) =>
    points.map((point, index) => ({
      isFlagged: point.flags?.[seriesIndex] ?? false,
      startsSegment: index > 0 && point.time - points[index - 1].time > maxGapMs,
      x: scaleX(point.time),
      y: scaleY(point.values[seriesIndex]),
    })),
  );

  return { plot, scaleY, series, valueTicks: values.length > 0 ? valueTicks : [] };
}
