import moment from 'moment';

export const MAX_CHART_DAY_COUNT = 90;

const STEP_FACTORS = [1, 2, 5, 10];
const MAX_INTERVAL_COUNT = 5;
const TRIANGLE_RADIUS = 7;

/** Local midnight at the start of a chart of `dayCount` days that ends today, in milliseconds. */
export function getPeriodStart(now, dayCount) {
  return moment(now)
    .startOf('day')
    .subtract(dayCount - 1, 'days')
    .valueOf();
}

/** Returns `[min, max]`. */
export function computeExtent(values) {
  return values.reduce(([min, max], value) => [Math.min(min, value), Math.max(max, value)], [Infinity, -Infinity]);
}

/** Round, evenly spaced ticks that enclose `values`, at least `minStep` apart. */
export function computeTicks(values, minStep = 1) {
  const [min, max] = values.length > 0 ? computeExtent(values) : [0, 0];
  const rawStep = Math.max((max - min) / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(rawStep));
  const step = STEP_FACTORS.find((factor) => factor * magnitude >= rawStep) * magnitude;
  const padding = min === max ? 1 : 0;
  const firstIndex = Math.floor(min / step) - (min === 0 ? 0 : padding);
  const lastIndex = Math.ceil(max / step) + padding;

  // toPrecision removes binary rounding error, as in 3 * 0.1.
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** A linear map from `domain` to `range`, rounded to 0.1. An empty domain maps to the middle of the range. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  return (value) => {
    const ratio = domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);

    return Math.round((rangeStart + ratio * (rangeEnd - rangeStart)) * 10) / 10;
  };
}

/** A line through `[{ x, y, startsSegment? }]`. */
export function buildLinePath(coordinates) {
  return coordinates
    .map(({ startsSegment, x, y }, index) => `${index === 0 || startsSegment ? 'M' : 'L'}${x} ${y}`)
    .join('');
}

/** Near-zero-length segments, which a round line cap draws as dots: one element for any number of points. */
export function buildDotsPath(coordinates) {
  return coordinates.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
}

export function buildTrianglesPath(coordinates) {
  const radius = TRIANGLE_RADIUS;

  return coordinates.map(({ x, y }) => `M${x} ${y}m0 ${-radius}l${radius} ${2 * radius - 2}h${-2 * radius}z`).join('');
}

/** The index of the coordinate nearest to a tap. Vertical distance counts less, so a tap above a point selects it. */
export function findNearestIndex(coordinates, tap) {
  const distances = coordinates.map(({ x, y }) => Math.abs(x - tap.x) + Math.abs(y - tap.y) / 8);

  return distances.indexOf(computeExtent(distances)[0]);
}
