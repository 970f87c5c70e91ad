import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { findNearestIndex } from '../../domain/chart-geometry';
import { computeChartLayout } from '../../domain/chart-layout';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { Stack } from '../layout';
import { Text } from '../text';
import { Axes, FlagMarkers, SelectionMarker, Series, SERIES_COLORS, Threshold } from './chart-layers';
import { ChartLegend } from './chart-legend';

const WIDE_CHART_WIDTH = 520;
// SVG text ignores the system's text size, so it is scaled here, as far as the labels still fit a small phone.
const MAX_TEXT_SCALE = 1.3;
const KEY_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };

function buildTimeLabels({ from, now, to, width }) {
  const intervalCount = width >= WIDE_CHART_WIDTH ? 4 : 2;
  const labels = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const date = moment(from + ((to - from) * index) / intervalCount);

    return date.isSame(now, 'day') ? t('common.today') : date.format('D MMM');
  });

  return from === to
    ? ['', labels[0], '']
    : labels.map((label, index) => (labels.lastIndexOf(label) === index ? label : ''));
}

/**
 * A line chart with a time-proportional axis. Show a list of the same data beside it, for screen readers.
 * - `points`: `[{ time, values, flags? }]`, oldest first: milliseconds, and one number and boolean per series.
 * - `describePoint(point)`: the text shown when a point is tapped or reached with the arrow keys.
 * - `from`, `to`: the time axis in milliseconds; by default the first and last point.
 * - `thresholds`: `[{ value, label, tone? }]`, drawn as dashed lines. A label with no room moves to the legend.
 * - `axisValues`: values that the axis must include, such as 0. `minStep`: the smallest distance between its ticks.
 * - `maxGapMs`: points further apart are not joined. `seriesLabels`: the legend, for two series.
 */
export function TimeSeriesChart({
  axisValues = [],
  describePoint,
  emptyMessage,
  height = 240,
  label,
  maxGapMs = Infinity,
  minStep = 1,
  points,
  seriesLabels = [],
  thresholds = [],
  ...timeAxis
}) {
  const now = useNow();
  const textScale = Math.min(useLayout().fontScale, MAX_TEXT_SCALE);
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState(null);
  const { from = points[0]?.time ?? now, to = points.at(-1)?.time ?? now } = timeAxis;
  const axes = { axisValues, from, minStep, to };
  const layout = computeChartLayout({ ...axes, height, maxGapMs, points, textScale, thresholds, width });
  const { plot, series } = layout;
  const flaggedCoordinates = series.flat().filter(({ isFlagged }) => isFlagged);
  // The time guards the index, so that a refetch never moves the selection to another point.
  const selectedIndex = selection && points[selection.index]?.time === selection.time ? selection.index : null;

  function selectPoint(index) {
    if (points[index]) {
      setSelection({ index, time: points[index].time });
    }
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    selectPoint(findNearestIndex(series.flat(), { x: locationX, y: locationY }) % points.length);
  }

  function handleKeyDown({ key }) {
    if (key in KEY_OFFSETS) {
      selectPoint(selectedIndex === null ? points.length - 1 : selectedIndex + KEY_OFFSETS[key]);
    }
  }

  return (
    <Stack gap="sm">
      <View
        accessible
        aria-label={points.length === 0 && emptyMessage ? `${label}. ${emptyMessage}` : label}
        role="img"
        style={{ height }}
        tabIndex={0}
        onKeyDown={handleKeyDown}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        onResponderRelease={handleRelease}
        onStartShouldSetResponder={() => true}
      >
        <View style={styles.layer}>
          {width > 0 ? (
            <Svg aria-hidden height={height} width={width}>
              <Axes layout={layout} textScale={textScale} timeLabels={buildTimeLabels({ from, now, to, width })} />
              {layout.thresholds.map((threshold) => (
                <Threshold key={threshold.label} plot={plot} textScale={textScale} threshold={threshold} />
              ))}
              {selectedIndex === null ? null : (
                <SelectionMarker coordinates={series.map((coordinates) => coordinates[selectedIndex])} plot={plot} />
              )}
              {series.map((coordinates, index) => (
                <Series key={index} color={SERIES_COLORS[index]} coordinates={coordinates} plot={plot} />
              ))}
              <FlagMarkers coordinates={flaggedCoordinates} />
            </Svg>
          ) : null}
        </View>
        {points.length === 0 && emptyMessage ? (
          <View style={[styles.layer, styles.emptyLayer]}>
            <Text align="center" style={styles.emptyMessage} variant="detail">
              {emptyMessage}
            </Text>
          </View>
        ) : null}
      </View>
      {selectedIndex === null ? null : (
        <Text align="center" aria-live="polite" style={styles.selection} variant="label">
          {describePoint(points[selectedIndex])}
        </Text>
      )}
      <ChartLegend
        hasFlags={flaggedCoordinates.length > 0}
        seriesLabels={seriesLabels}
        thresholds={width > 0 ? layout.thresholds.filter(({ labelBox }) => !labelBox) : []}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  emptyLayer: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.lg },
  emptyMessage: { backgroundColor: colors.surface, padding: spacing.sm },
  // Touches reach the parent, so their location is relative to the chart.
  layer: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
  selection: { backgroundColor: colors.background, borderRadius: radii.field, padding: spacing.sm },
});
