import { useMemo } from 'react';

import { getPeriodStart } from '../../domain/chart-geometry';
import { DAY_MS, formatDayAndTime } from '../../domain/dates';
import {
  computeValueFlags,
  formatReadingWithUnit,
  isFlagged,
  isValidReading,
  listThresholds,
} from '../../domain/readings';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { TimeSeriesChart } from '../charts/time-series-chart';

const AXIS_VALUES = { pain: [0, 10], spo2: [100] };
const MAX_GAP_DAYS = { daily: 7, twice_daily: 7, weekly: 21 };

function buildThresholdLines(assignment) {
  return listThresholds(assignment, assignment.type).map(({ label, name, value }) => ({
    label,
    tone: name.startsWith('diastolic') ? 'secondSeries' : 'warning',
    value,
  }));
}

// A reading carries the thresholds that flagged it, so the marker is on the value that was outside them.
function buildPoint(reading) {
  const [firstFlag, secondFlag] = computeValueFlags(reading, reading);
  const isSecondFlagged = secondFlag !== 'none';

  return {
    flags: isFlagged(reading) ? [firstFlag !== 'none' || !isSecondFlagged, isSecondFlagged] : undefined,
    reading,
    time: Date.parse(reading.takenAt),
    values: reading.value2 == null ? [reading.value1] : [reading.value1, reading.value2],
  };
}

/** The last `dayCount` days of `readings`, which may be in any order. Only valid readings are drawn. */
export function ReadingChart({ assignment, dayCount, height, readings }) {
  const now = useNow();
  const from = getPeriodStart(now, dayCount);
  const points = useMemo(
    () =>
      readings
        .filter(isValidReading)
        .map(buildPoint)
        .filter(({ time }) => time >= from)
        .sort((first, second) => first.time - second.time),
    [from, readings],
  );

  function describePoint({ reading }) {
    const flagLabels = isFlagged(reading) ? [t(`monitoring.flags.${reading.flag}`)] : [];
    const value = [formatReadingWithUnit(reading, assignment), ...flagLabels].join(' · ');

    return `${value}\n${formatDayAndTime(reading.takenAt, now)}`;
  }

  return (
    <TimeSeriesChart
      axisValues={AXIS_VALUES[assignment.type]}
      describePoint={describePoint}
      emptyMessage={t('monitoring.chart.empty', { dayCount })}
      from={from}
      height={height}
      label={t('monitoring.chart.label', { count: points.length, dayCount, measure: assignment.label })}
      maxGapMs={MAX_GAP_DAYS[assignment.frequency] * DAY_MS}
      minStep={assignment.decimalPlaces === 1 ? 0.5 : 10 ** -assignment.decimalPlaces}
      points={points}
      seriesLabels={assignment.type === 'bp' ? [t('monitoring.chart.systolic'), t('monitoring.chart.diastolic')] : []}
      thresholds={buildThresholdLines(assignment)}
      to={Math.max(now, points.at(-1)?.time ?? now)}
    />
  );
}
