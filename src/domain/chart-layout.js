import { computeTicks, createScale } from './chart-geometry';

const TOP_INSET = 20;
const BOTTOM_INSET = 36;
const POINT_INSET = 8;
const TICK_CHARACTER_WIDTH = 8;
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 17;
const LABEL_ANCHOR_RATIOS = { start: 0, end: 1, middle: 0.5 };
// Relative to covering one point.
const OVERLAP_COST = 1_000;

const isInside = (value, start, end) => value > start && value < end;

/** The boxes that a threshold's label may occupy, in order of preference. */
function listLabelBoxes({ label, y }, plot, textScale) {
  const width = label.length * LABEL_CHARACTER_WIDTH * textScale;
  const height = LABEL_HEIGHT * textScale;

  return [y - height, y].flatMap((top) =>
    Object.entries(LABEL_ANCHOR_RATIOS).map(([anchor, ratio]) => {
      const x = plot.left + ratio * (plot.right - plot.left);
      const left = x - ratio * width;

      return { anchor, bottom: top + height, left, right: left + width, top, x };
    }),
  );
}

/** Gives each threshold the `labelBox` that covers the fewest points, lines and other labels. */
function placeLabels(thresholds, coordinates, plot, textScale) {
  const placedBoxes = [];

  function computeCost({ bottom, left, right, top }) {
    const overlaps = [
      ...thresholds.filter(({ y }) => isInside(y, top + 2, bottom - 2)),
      ...placedBoxes.filter((box) => box.left < right && box.right > left && box.top < bottom && box.bottom > top),
    ];
    const coveredPoints = coordinates.filter(({ x, y }) => isInside(x, left, right) && isInside(y, top, bottom));

    return overlaps.length * OVERLAP_COST + coveredPoints.length;
  }

  return thresholds.map((threshold) => {
    const boxes = listLabelBoxes(threshold, plot, textScale);
    const costs = boxes.map(computeCost);
    const labelBox = boxes[costs.indexOf(Math.min(...costs))];

    placedBoxes.push(labelBox);
    return { ...threshold, labelBox };
  });
}

/** Places a `TimeSeriesChart` in pixels: its `plot` rectangle, axis, thresholds and each series' coordinates. */
export function computeChartLayout({
  axisValues,
  from,
  height,
  maxGapMs,
  minStep,
  points,
  textScale,
  thresholds,
  to,
  width,
}) {
  const values = [...points.flatMap((point) => point.values), ...thresholds.map(({ value }) => value), ...axisValues];
  const valueTicks = computeTicks(values, minStep);
  const labelLength = Math.max(...valueTicks.map((tick) => String(tick).length));
  const plot = {
    bottom: height - BOTTOM_INSET * textScale,
    left: (labelLength + 1) * TICK_CHARACTER_WIDTH * textScale,
    right: width,
    top: TOP_INSET * textScale,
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
  const thresholdLines = thresholds.map((threshold) => ({ ...threshold, y: scaleY(threshold.value) }));

  return {
    plot,
    scaleY,
    series,
    thresholds: placeLabels(thresholdLines, series.flat(), plot, textScale),
    valueTicks: values.length > 0 ? valueTicks : [],
  };
}
