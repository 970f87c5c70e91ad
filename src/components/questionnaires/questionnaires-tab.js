import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, CardList, EmptyState, PagedList, QueryState, Row, ScrollBody, SectionHeading, Stack } from '..';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useRepeatedScores } from '../../hooks/use-repeated-scores';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import {
  useListClosedQuestionnairesInfiniteQuery,
  useListOpenQuestionnairesQuery,
  useWithdrawQuestionnaireMutation,
} from '../../store/api/questionnaire-api';
import { spacing } from '../../theme';
import { RefreshErrorNotice } from '../states';
import { ClosedAssignmentRow, OpenAssignmentRow } from './assignment-rows';
import { ScoreChart } from './score-chart';

function AssignButton({ patient }) {
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      icon="plus"
      label={t('questionnaires.assign.title')}
      onPress={() => navigation.navigate(ROUTES.assignQuestionnaire, { patientId: patient.id })}
    />
  );
}

function WaitingRow({ assignment, now }) {
  const { confirm, showToast } = useFeedback();
  const [withdrawQuestionnaire] = useWithdrawQuestionnaireMutation();
  const label = t('questionnaires.record.withdraw');
  const [withdraw] = useAction(async () => {
    const message = t('questionnaires.record.withdrawMessage', { title: assignment.title });
    const title = t('questionnaires.record.withdrawTitle');

    if (await confirm({ confirmLabel: label, isDestructive: true, message, title })) {
      await withdrawQuestionnaire(assignment).unwrap();
      showToast(t('questionnaires.record.withdrawn'));
    }
  });
  const action = { accessibilityLabel: `${label} ${assignment.title}`, label, onPress: withdraw, variant: 'text' };

  return <OpenAssignmentRow action={action} assignment={assignment} now={now} />;
}

function QuestionnaireRecord({ patient }) {
  const { isWide } = useLayout();
  const now = useNow();
  const openQuery = useListOpenQuestionnairesQuery(patient.id);
  const closedQuery = useListClosedQuestionnairesInfiniteQuery(patient.id);
  const { query: scoreQuery, seriesList } = useRepeatedScores(patient.id);
  const hasOpenItems = openQuery.currentData?.length > 0;
  const hasClosedItems = closedQuery.currentData?.pages[0].items.length > 0;
  const charts = seriesList.map((scores) => <ScoreChart key={scores[0].questionnaireId} scores={scores} />);
  const chartHeading = charts.length > 0 ? <SectionHeading title={t('questionnaires.chart.title')} /> : null;
  const emptyKey = hasOpenItems ? 'noAnswers' : 'empty';

  const header = (
    <>
      <RefreshErrorNotice query={scoreQuery} />
      {hasOpenItems ? (
        <>
          <SectionHeading title={t('questionnaires.record.waiting')} />
          <CardList>
            {openQuery.currentData.map((assignment) => (
              <WaitingRow key={assignment.id} assignment={assignment} now={now} />
            ))}
          </CardList>
        </>
      ) : null}
      {isWide ? null : chartHeading}
      {isWide ? null : charts}
      {hasClosedItems ? <SectionHeading title={t('questionnaires.answers')} /> : null}
    </>
  );

  return (
    <QueryState query={openQuery}>
      <Row fill align="stretch">
        <Stack fill>
          <PagedList
            empty={
              <EmptyState
                icon="clipboard-text-outline"
                message={t(`questionnaires.record.${emptyKey}Message`)}
                title={t(`questionnaires.record.${emptyKey}Title`)}
              />
            }
            header={header}
            query={closedQuery}
            renderItem={(assignment) => <ClosedAssignmentRow assignment={assignment} now={now} />}
          />
        </Stack>
        {isWide && chartHeading ? (
          <Stack style={styles.chartColumn}>
            <ScrollBody style={styles.chartContent}>
              {chartHeading}
              {charts}
            </ScrollBody>
          </Stack>
        ) : null}
      </Row>
    </QueryState>
  );
}

export const questionnairesTab = { Action: AssignButton, Content: QuestionnaireRecord };

const styles = StyleSheet.create({
  chartColumn: { width: '44%' },
  chartContent: { gap: spacing.md, paddingHorizontal: 0, paddingRight: spacing.xl },
});
