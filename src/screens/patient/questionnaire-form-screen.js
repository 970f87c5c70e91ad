import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { Button, EmptyState, LoadingState, QueryState, Screen } from '../../components';
import { QuestionPager } from '../../components/questionnaires/question-pager';
import { getAssignmentStatus, isAssignmentOpen } from '../../domain/questionnaires';
import { useNow } from '../../hooks/use-now';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListOpenQuestionnairesQuery } from '../../store/api/questionnaire-api';
import { selectAreOpenQuestionnairesLoaded, selectQuestionnaireAssignment } from '../../store/questionnaires-slice';

export function QuestionnaireFormScreen({ navigation, route: { params } }) {
  const { assignmentId } = params;
  const { id: patientId } = useUser();
  const now = useNow();
  const query = useListOpenQuestionnairesQuery(patientId);
  const isLoaded = useSelector(selectAreOpenQuestionnairesLoaded);
  const assignment = useSelector((state) => selectQuestionnaireAssignment(state, assignmentId));
  const status = assignment ? getAssignmentStatus(assignment, now) : 'withdrawn';
  const isFocused = useIsFocused();

  // Following the status covers a submit from this screen, one whose response was lost, and one from another device.
  useEffect(() => {
    if (status === 'submitted' && isFocused) {
      navigation.replace(ROUTES.questionnaireAnswers, { assignmentId, patientId });
    }
  }, [assignmentId, isFocused, navigation, patientId, status]);

  if (isLoaded && assignment && isAssignmentOpen(assignment, now)) {
    return <QuestionPager key={assignmentId} assignment={assignment} />;
  }

  return (
    <Screen title={assignment?.title ?? t('questionnaires.questionnaire')}>
      <QueryState hasData={isLoaded} query={query}>
        {['expired', 'withdrawn'].includes(status) ? (
          <EmptyState
            icon="clipboard-remove-outline"
            message={t(`questionnaires.${status}Message`)}
            title={t(`questionnaires.${status}Title`)}
            tone="neutral"
          >
            <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </QueryState>
    </Screen>
  );
}
