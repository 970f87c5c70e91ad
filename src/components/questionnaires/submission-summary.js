import { Card, Divider, IconCircle, Row, Stack, Text } from '..';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { describeSubmission } from './descriptions';
import { ScoreValue } from './score-value';

function describeReadStatus({ readAt, readByName }, isClinician) {
  if (isClinician) {
    return readAt ? t('questionnaires.readBy', { name: readByName }) : t('questionnaires.statuses.unread');
  }
  return t(readAt ? 'questionnaires.seenTitle' : 'questionnaires.sentTitle');
}

/** When the answers were submitted, whether they have been read, and the score. */
export function SubmissionSummary({ assignment }) {
  const { isClinician } = useLayout();
  const now = useNow();
  const { maxScore, readAt, score } = assignment;
  const needsReading = isClinician && !readAt;

  return (
    <Card gap="md">
      <Row gap="md">
        {needsReading ? (
          <IconCircle icon="clipboard-text-outline" />
        ) : (
          <IconCircle icon={readAt ? 'check-all' : 'check'} tone="success" />
        )}
        <Stack fill>
          <Text variant="strong">{describeReadStatus(assignment, isClinician)}</Text>
          <Text variant="detail">{describeSubmission(assignment, now)}</Text>
        </Stack>
      </Row>
      {score === null ? null : (
        <>
          <Divider />
          <Stack gap="xs">
            <ScoreValue maxScore={maxScore} score={score} />
            {isClinician ? null : <Text variant="detail">{t('questionnaires.scoreExplanation')}</Text>}
          </Stack>
        </>
      )}
    </Card>
  );
}
