import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Chip, ListRow, Row, Text } from '..';
import { countDaysBetween, formatInlineDay, formatRelativeDay } from '../../domain/dates';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { describeDueDate, describeProgress } from './descriptions';

const READ_STATUSES = {
  read: { icon: 'check-all', tone: 'success' },
  seen: { icon: 'check-all', tone: 'success' },
  sent: { icon: 'check', tone: 'neutral' },
  unread: { icon: 'circle-medium', tone: 'primary' },
};

/** Sent or Seen to the patient; Unread or Read to a clinician. */
function ReadStatusChip({ assignment: { readAt } }) {
  const [unreadStatus, readStatus] = useLayout().isClinician ? ['unread', 'read'] : ['sent', 'seen'];
  const status = readAt ? readStatus : unreadStatus;

  return <Chip label={t(`questionnaires.statuses.${status}`)} {...READ_STATUSES[status]} />;
}

export function OpenAssignmentRow({ action, assignment, now }) {
  const isOverdue = countDaysBetween(now, assignment.dueAt) < 0;

  return (
    <ListRow
      icon="clipboard-text-outline"
      subtitle={describeDueDate(assignment, now)}
      title={assignment.title}
      trailing={<Button isCompact {...action} />}
    >
      <Text variant="detail">{describeProgress(assignment)}</Text>
      {isOverdue ? (
        <Row style={styles.chips}>
          <Chip
            icon="clock-outline"
            label={t('questionnaires.closes', { day: formatInlineDay(assignment.expiresAt, now) })}
            tone="warning"
          />
        </Row>
      ) : null}
    </ListRow>
  );
}

/** A submitted assignment, which opens its answers, or an expired one. */
export function ClosedAssignmentRow({ assignment, now }) {
  const navigation = useNavigation();
  const { isClinician } = useLayout();
  const { id, patientId, score, status, submittedAt, title } = assignment;
  const isSubmitted = status === 'submitted';
  const openAnswers = () => navigation.navigate(ROUTES.questionnaireAnswers, { assignmentId: id, patientId });
  const chips = (
    <Row wrap gap="sm" style={isClinician ? null : styles.chips}>
      {score === null ? null : <Chip label={t('questionnaires.scoreValue', { score })} />}
      {isSubmitted ? (
        <ReadStatusChip assignment={assignment} />
      ) : (
        <Chip icon="clock-remove-outline" label={t('questionnaires.statuses.expired')} />
      )}
    </Row>
  );

  return (
    <ListRow
      icon={isSubmitted ? 'clipboard-check-outline' : 'clipboard-remove-outline'}
      subtitle={isSubmitted ? formatRelativeDay(submittedAt, now) : describeDueDate(assignment, now)}
      title={title}
      tone="neutral"
      trailing={isClinician ? chips : null}
      onPress={isSubmitted ? openAnswers : undefined}
    >
      {isClinician ? null : chips}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
});
