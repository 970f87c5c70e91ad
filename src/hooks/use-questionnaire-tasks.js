import { useSelector } from 'react-redux';

import { describeAction, describeProgress } from '../components/questionnaires/descriptions';
import { isAssignmentDue } from '../domain/questionnaires';
import { ROUTES } from '../navigation/routes';
import { useListOpenQuestionnairesQuery } from '../store/api/questionnaire-api';
import { selectAreOpenQuestionnairesLoaded, selectQuestionnaireAssignments } from '../store/questionnaires-slice';
import { useNow } from './use-now';
import { useUser } from './use-user';

/** `tasks` are Home's rows: `{ id, icon, title, subtitle, actionLabel, route: { name, params } }`. */
export function useQuestionnaireTasks() {
  const assignments = useSelector(selectQuestionnaireAssignments);
  const isLoaded = useSelector(selectAreOpenQuestionnairesLoaded);
  const query = useListOpenQuestionnairesQuery(useUser().id);
  const now = useNow();
  const tasks = assignments
    .filter((assignment) => isAssignmentDue(assignment, now))
    .map((assignment) => ({
      actionLabel: describeAction(assignment),
      icon: 'clipboard-text-outline',
      id: assignment.id,
      route: { name: ROUTES.questionnaireForm, params: { assignmentId: assignment.id } },
      subtitle: describeProgress(assignment),
      title: assignment.title,
    }));

  return { isLoaded, query, tasks };
}
