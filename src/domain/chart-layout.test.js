import fc from 'fast-check';

import { buildLinePath, computeTicks, findNearestIndex, getPeriodStart } from './chart-geometry';
import { computeChartLayout } from './chart-layout';
import { DAY_MS } from './dates';

function layOutChart(dayValuePairs, options) {
  return computeChartLayout({
    axisValues: [],
    from: 0,
    height: 220,
    maxGapMs: 7 * DAY_MS,
    minStep: 1,
    points: dayValuePairs.map(([day, value]) => ({ time: day * DAY_MS, values: [value] })),
    textScale: 1,
    thresholds: [],
    to: 90 * DAY_MS,
    width: 320,
    ...options,
  });
}

function expectInsidePlot({ plot, series }) {
  for (const { x, y } of series.flat()) {
    expect(x).toBeGreaterThanOrEqual(plot.left);
    expect(x).toBeLessThanOrEqual(plot.right);
    expect(y).toBeGreaterThanOrEqual(plot.top);
    expect(y).toBeLessThanOrEqual(plot.bottom);
  }
}

test('lays out a chart with no point', () => {
  const { plot, series } = layOutChart([]);

  expect(series).toEqual([]);
  expect(Object.values(plot).every(Number.isFinite)).toBe(true);
});

test.each([
  ['one point', [[3, 72]], {}],
  ['one point on an empty time axis', [[0, 72]], { to: 0 }],
  ['equal points', [1, 2, 3].map((day) => [day, 80]), {}],
  ['zeros', [1, 2].map((day) => [day, 0]), {}],
])('draws %s inside the plot', (_description, dayValuePairs, options) => {
  const layout = layOutChart(dayValuePairs, options);

  expect(buildLinePath(layout.series[0])).not.toContain('NaN');
  expectInsidePlot(layout);
});

test('keeps an 85-day gap in proportion and does not draw a line across it', () => {
  const [coordinates] = layOutChart([0, 5, 90].map((day) => [day, 70])).series;
  const [first, second, third] = coordinates.map(({ x }) => x);

  expect((third - second) / (second - first)).toBeCloseTo(17, 0);
  expect(buildLinePath(coordinates).match(/[ML]/g)).toEqual(['M', 'L', 'M']);
});

test('includes a threshold that no point reaches', () => {
  expect(
    layOutChart([[1, 120]], { thresholds: [{ label: 'Alert', value: 160 }] }).valueTicks.at(-1),
  ).toBeGreaterThanOrEqual(160);
});

test('keeps every point inside the plot with at most 7 ticks', () => {
  const valueArbitrary = fc.integer({ max: 1e8, min: -1e8 }).map((hundredths) => hundredths / 100);

  fc.assert(
    fc.property(fc.array(valueArbitrary, { maxLength: 20, minLength: 1 }), (values) => {
      const layout = layOutChart(
        values.map((value, day) => [day, value]),
        { minStep: 0.01 },
      );

      expectInsidePlot(layout);
      expect(layout.valueTicks.length).toBeLessThanOrEqual(7);
    }),
    { seed: 20270310 },
  );
});

test('moves a threshold’s label away from the points', () => {
  const dayValuePairs = Array.from({ length: 90 }, (_, day) => [day, 106]);
  const { thresholds } = layOutChart(dayValuePairs, {
    axisValues: [60, 160],
    thresholds: [{ label: 'Alert', value: 100 }],
  });

  expect(thresholds[0].labelBox.top).toBe(thresholds[0].y);
});

test('gives no label box to a threshold with a series on both sides', () => {
  const dayValuePairs = Array.from({ length: 10 }, (_, index) => [index * 10, index % 2 ? 110 : 90]);
  const options = { maxGapMs: Infinity, thresholds: [{ label: 'Alert above 100', value: 100 }] };

  expect(layOutChart(dayValuePairs, options).thresholds[0].labelBox).toBeUndefined();
});

test('rounds ticks', () => {
  expect(computeTicks([79, 172])).toEqual([60, 80, 100, 120, 140, 160, 180]);
  expect(computeTicks([0.1, 0.4], 0.1)).toEqual([0.1, 0.2, 0.3, 0.4]);
});

test('selects by height between points at the same time', () => {
  const coordinates = [10, 150].map((y) => ({ x: 50, y }));

  expect(findNearestIndex(coordinates, { x: 52, y: 140 })).toBe(1);
});

test('starts a period at local midnight across a clock change', () => {
  expect(getPeriodStart(Date.parse('2027-03-30T09:00Z'), 7)).toBe(Date.parse('2027-03-24T00:00Z'));
});
