import { Row, Stack, Text } from '..';
import { t } from '../../i18n';

export function ScoreValue({ maxScore, score, ...props }) {
  const outOf = maxScore === null ? '' : t('questionnaires.outOf', { maxScore });

  return (
    <Stack
      accessible
      aria-label={`${t('questionnaires.scoreValue', { score })} ${outOf}`.trim()}
      role="group"
      {...props}
    >
      <Text color="textSecondary" variant="label">
        {t('questionnaires.score')}
      </Text>
      <Row wrap align="baseline" gap="sm">
        <Text variant="value">{String(score)}</Text>
        {outOf ? <Text variant="detail">{outOf}</Text> : null}
      </Row>
    </Stack>
  );
}
