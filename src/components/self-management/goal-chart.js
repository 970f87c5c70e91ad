import moment from 'moment';
import { useState } from 'react';

import { Card } from '..';
import { getPeriodStart } from '../../domain/chart-geometry';
import { DAY_MS, formatRelativeDay } from '../../domain/dates';
import { formatNumber } from '../../domain/format-number';
import { t } from '../../i18n';
import { DEFAULT_DAY_COUNT, PeriodSelector } from '../charts/period-selector';
import { TimeSeriesChart } from '../charts/time-series-chart';
import { describeProgress } from './goal-progress';

export function GoalChart({ goal, today }) {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const from = getPeriodStart(today, dayCount);
  const points = goal.entries
    .map((entry) => ({ entry, time: moment(entry.date).valueOf(), values: [entry.value] }))
    .filter(({ time }) => time >= from)
    .reverse();
  const targetLabel = t('selfManagement.goals.chartTarget', { value: formatNumber(goal.target) });

  return (
    <Card gap="sm">
      <PeriodSelector dayCount={dayCount} onChange={setDayCount} />
      <TimeSeriesChart
        axisValues={[0]}
        describePoint={({ entry }) => `${describeProgress(goal, entry)} · ${formatRelativeDay(entry.date, today)}`}
        emptyMessage={t('selfManagement.goals.chartEmpty', { dayCount })}
        from={from}
        label={t('selfManagement.goals.chartLabel', { dayCount, label: goal.label })}
        maxGapMs={3 * DAY_MS}
        minStep={10 ** -goal.decimalPlaces}
        points={points}
        thresholds={[{ label: targetLabel, tone: 'success', value: goal.target }]}
        to={Math.max(moment(today).valueOf(), points.at(-1)?.time ?? 0)}
      />
    </Card>
  );
}
