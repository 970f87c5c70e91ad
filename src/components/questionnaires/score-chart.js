import { useMemo } from 'react';

import { Card, Stack, Text } from '..';
import { formatDate } from '../../domain/dates';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { TimeSeriesChart } from '../charts/time-series-chart';

const SPOKEN_SCORE_COUNT = 10;

/** `scores` are one questionnaire's, oldest first. The heading is its latest title unless `title` is given. */
export function ScoreChart({ scores, title = scores.at(-1).title }) {
  const now = useNow();
  const points = useMemo(
    () => scores.map(({ score, submittedAt }) => ({ time: Date.parse(submittedAt), values: [score] })),
    [scores],
  );
  const describePoint = ({ time, values }) =>
    t('questionnaires.chart.point', { day: formatDate(time, now), score: values[0] });
  const wasEdited = scores.some(({ questionnaireVersion }) => questionnaireVersion !== scores[0].questionnaireVersion);
  const label = t('questionnaires.chart.label', {
    scores: points.slice(-SPOKEN_SCORE_COUNT).map(describePoint).join('. '),
    title: scores.at(-1).title,
  });

  return (
    <Card gap="md">
      <Stack>
        <Text headingLevel={2} variant="strong">
          {title}
        </Text>
        <Text variant="detail">
          {t('questionnaires.chart.scoreCount', { count: scores.length, day: formatDate(points[0].time, now) })}
        </Text>
      </Stack>
      <TimeSeriesChart axisValues={[0]} describePoint={describePoint} height={190} label={label} points={points} />
      {wasEdited ? <Text variant="detail">{t('questionnaires.chart.edited')}</Text> : null}
    </Card>
  );
}
