import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Chip, EmptyState, QueryState, Row, Screen, SectionHeading, Stack, Text } from '../../components';
import { AnswerList } from '../../components/questionnaires/answer-list';
import { ScoreChart } from '../../components/questionnaires/score-chart';
import { SubmissionSummary } from '../../components/questionnaires/submission-summary';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useLayout } from '../../hooks/use-layout';
import { useRepeatedScores } from '../../hooks/use-repeated-scores';
import { t } from '../../i18n';
import {
  useGetQuestionnaireAssignmentQuery,
  useMarkQuestionnaireReadMutation,
} from '../../store/api/questionnaire-api';
import { selectQuestionnaireAssignment } from '../../store/questionnaires-slice';

function MarkReadButton({ assignment }) {
  const { showToast } = useFeedback();
  const [markQuestionnaireRead] = useMarkQuestionnaireReadMutation();
  const [markRead, isMarking] = useAction(async () => {
    await markQuestionnaireRead(assignment).unwrap();
    showToast(t('questionnaires.markedRead'));
  });

  return (
    <Button isCompact icon="check-all" isLoading={isMarking} label={t('questionnaires.markRead')} onPress={markRead} />
  );
}

function SubmittedAnswers({ assignment }) {
  const { isClinician, isWide } = useLayout();
  const { answers, patientId, points, questionnaireId, questions } = assignment;
  const scores = useRepeatedScores(patientId).seriesList.find(([first]) => first.questionnaireId === questionnaireId);
  const summary = <SubmissionSummary assignment={assignment} />;
  const chart = scores ? <ScoreChart scores={scores} title={t('questionnaires.chart.title')} /> : null;
  const answerList = <AnswerList answers={answers} points={isClinician ? points : null} questions={questions} />;

  if (isWide) {
    return (
      <Row align="flex-start" gap="lg">
        <Stack fill>{answerList}</Stack>
        <Stack gap="lg" style={styles.summaryColumn}>
          {summary}
          {chart}
        </Stack>
      </Row>
    );
  }
  return (
    <>
      {summary}
      <SectionHeading
        title={t(isClinician ? 'questionnaires.answers' : 'questionnaires.yourAnswers')}
        trailing={<Chip icon="lock-outline" label={t('questionnaires.locked')} />}
      />
      {answerList}
      {chart}
      {isClinician ? null : <Text variant="detail">{t('questionnaires.notReadAtOnce')}</Text>}
    </>
  );
}

export function QuestionnaireAnswersScreen({ navigation, route: { params } }) {
  const { isClinician } = useLayout();
  const query = useGetQuestionnaireAssignmentQuery(params.assignmentId);
  const cachedAssignment = useSelector((state) => selectQuestionnaireAssignment(state, params.assignmentId));
  const assignment = query.error?.kind === 'refusal' ? undefined : (query.currentData ?? cachedAssignment);
  const isSubmitted = assignment?.status === 'submitted';

  return (
    <Screen
      actions={isClinician && isSubmitted && !assignment.readAt ? <MarkReadButton assignment={assignment} /> : null}
      // The record's own patient, so that an edited address cannot put another name above these answers.
      patientId={assignment?.patientId ?? params.patientId}
      title={assignment?.title ?? t('questionnaires.questionnaire')}
    >
      <QueryState hasData={Boolean(assignment)} query={query}>
        {isSubmitted ? (
          <SubmittedAnswers assignment={assignment} />
        ) : (
          <EmptyState icon="clipboard-text-outline" title={t('questionnaires.record.noAnswersTitle')} />
        )}
      </QueryState>
      {/* Not in the footer, where a second tap meant for Submit would close the screen before the score is seen. */}
      {isSubmitted && !isClinician ? <Button label={t('common.done')} onPress={navigation.goBack} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summaryColumn: { width: '42%' },
});
