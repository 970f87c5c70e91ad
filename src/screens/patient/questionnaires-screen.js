import { useSelector } from 'react-redux';

import { CardList, EmptyState, ListRow, PagedList, QueryState, Screen, SectionHeading } from '../../components';
import { ClosedAssignmentRow, OpenAssignmentRow } from '../../components/questionnaires/assignment-rows';
import { describeAction } from '../../components/questionnaires/descriptions';
import { isAssignmentOpen } from '../../domain/questionnaires';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import {
  useListClosedQuestionnairesInfiniteQuery,
  useListOpenQuestionnairesQuery,
} from '../../store/api/questionnaire-api';
import {
  selectAreClosedQuestionnairesLoaded,
  selectAreOpenQuestionnairesLoaded,
  selectQuestionnaireAssignments,
} from '../../store/questionnaires-slice';

function ToDoSection({ assignments, navigation, now }) {
  const buildAction = (assignment) => ({
    accessibilityLabel: `${describeAction(assignment)} ${assignment.title}`,
    label: describeAction(assignment),
    onPress: () => navigation.navigate(ROUTES.questionnaireForm, { assignmentId: assignment.id }),
    variant: 'tonal',
  });

  return (
    <>
      <SectionHeading title={t('questionnaires.toDo')} />
      <CardList>
        {assignments.map((assignment) => (
          <OpenAssignmentRow key={assignment.id} action={buildAction(assignment)} assignment={assignment} now={now} />
        ))}
        {assignments.length === 0 ? (
          <ListRow
            icon="check"
            subtitle={t('questionnaires.nothingToDoMessage')}
            title={t('questionnaires.nothingToDo')}
            tone="success"
          />
        ) : null}
      </CardList>
    </>
  );
}

export function QuestionnairesScreen({ navigation }) {
  const { id: patientId } = useUser();
  const now = useNow();
  const openQuery = useListOpenQuestionnairesQuery(patientId);
  const closedQuery = useListClosedQuestionnairesInfiniteQuery(patientId);
  const cachedAssignments = useSelector(selectQuestionnaireAssignments);
  const isOpenLoaded = useSelector(selectAreOpenQuestionnairesLoaded);
  const isClosedLoaded = useSelector(selectAreClosedQuestionnairesLoaded);
  const olderAssignments = closedQuery.currentData?.pages.slice(1).flatMap(({ items }) => items) ?? [];
  const openAssignments = cachedAssignments.filter((assignment) => isAssignmentOpen(assignment, now));
  const closedAssignments = [...cachedAssignments, ...olderAssignments].filter(
    (assignment) => !isAssignmentOpen(assignment, now),
  );
  const header = (
    <>
      <ToDoSection assignments={openAssignments} navigation={navigation} now={now} />
      {closedAssignments.length > 0 ? <SectionHeading title={t('questionnaires.completed')} /> : null}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="clipboard-text-outline"
      message={t('questionnaires.emptyMessage')}
      title={t('questionnaires.emptyTitle')}
    />
  );
  const isEmpty = cachedAssignments.length === 0;

  return (
    <Screen isScrollable={!isOpenLoaded} title={t('navigation.questionnaires')}>
      {isOpenLoaded ? (
        <PagedList
          empty={isEmpty ? emptyState : null}
          hasData={isClosedLoaded}
          header={isEmpty ? null : header}
          items={closedAssignments}
          query={closedQuery}
          renderItem={(assignment) => <ClosedAssignmentRow assignment={assignment} now={now} />}
        />
      ) : (
        <QueryState hasData={false} query={openQuery} />
      )}
    </Screen>
  );
}
