import moment from 'moment';

import { Card, Text } from '..';
import { DAY_MS, formatRelativeDay } from '../../domain/dates';
import { listDailySeverities, MAX_SEVERITY } from '../../domain/diary';
import { t } from '../../i18n';
import { TimeSeriesChart } from '../charts/time-series-chart';

/** Renders nothing until `entries` cover two days. */
export function SeverityChart({ entries, today }) {
  const points = listDailySeverities(entries).map(({ date, severity }) => ({
    time: moment(date).valueOf(),
    values: [severity],
  }));
  const describePoint = ({ time, values: [severity] }) =>
    `${t('selfManagement.diary.severityOutOf', { severity })} · ${formatRelativeDay(time, today)}`;

  return points.length > 1 ? (
    <Card>
      <Text variant="strong">{t('selfManagement.diary.chartTitle')}</Text>
      <TimeSeriesChart
        axisValues={[0, MAX_SEVERITY]}
        describePoint={describePoint}
        height={160}
        label={t('selfManagement.diary.chartTitle')}
        maxGapMs={14 * DAY_MS}
        minStep={MAX_SEVERITY / 2}
        points={points}
      />
    </Card>
  ) : null;
}
