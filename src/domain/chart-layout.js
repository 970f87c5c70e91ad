import { computeTicks, createScale } from './chart-geometry';

const TOP_INSET = 20;
const BOTTOM_INSET = 36;
const POINT_INSET = 8;
const TICK_CHARACTER_WIDTH = 8;
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 17;
const LABEL_ANCHOR_RATIOS = { start: 0, end: 1, middle: 0.5 };
const LABEL_CLEARANCE = 4;

/** The boxes that a threshold's label may occupy, in order of preference. */
function listLabelBoxes({ label, y }, plot, textScale) {
  const width = label.length * LABEL_CHARACTER_WIDTH * textScale;
  const height = LABEL_HEIGHT * textScale;
  const tops = y + height <= plot.bottom ? [y - height, y] : [y - height];

  return tops.flatMap((top) =>
    Object.entries(LABEL_ANCHOR_RATIOS).map(([anchor, ratio]) => {
      const x = plot.left + ratio * (plot.right - plot.left);
      const left = x - ratio * width;

      return { anchor, bottom: top + height, left, right: left + width, top, x };
    }),
  );
}

/** Whether the segment from `start` to `end`, which runs left to right, comes within the clearance of `box`. */
function touchesBox(start, end, { bottom, left, right, top }) {
  const [startX, endX] = [Math.max(start.x, left - LABEL_CLEARANCE), Math.min(end.x, right + LABEL_CLEARANCE)];

  if (startX > endX) {
    return false;
  }

  const ys = start.x === end.x ? [start.y, end.y] : [startX, endX].map(createScale([start.x, end.x], [start.y, end.y]));

  return Math.max(...ys) > top - LABEL_CLEARANCE && Math.min(...ys) < bottom + LABEL_CLEARANCE;
}

/** Gives each threshold a `labelBox` clear of the series, the other thresholds and their labels, if there is one. */
function placeLabels(thresholds, series, plot, textScale) {
  const placedBoxes = [];
  const seriesSegments = series.flatMap((coordinates) =>
    coordinates.map((end, index) => [index === 0 || end.startsSegment ? end : coordinates[index - 1], end]),
  );

  return thresholds.map((threshold) => {
    const thresholdSegments = thresholds
      .filter((other) => other !== threshold)
      .map(({ y }) => [plot.left, plot.right].map((x) => ({ x, y })));
    const segments = [...seriesSegments, ...thresholdSegments];
    const isFree = (box) =>
      !segments.some(([start, end]) => touchesBox(start, end, box)) &&
      !placedBoxes.some(
        ({ bottom, left, right, top }) => left < box.right && right > box.left && top < box.bottom && bottom > box.top,
      );
    const labelBox = listLabelBoxes(threshold, plot, textScale).find(isFree);

    if (labelBox) {
      placedBoxes.push(labelBox);
    }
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
    thresholds: placeLabels(thresholdLines, series, plot, textScale),
    valueTicks: values.length > 0 ? valueTicks : [],
  };
}
