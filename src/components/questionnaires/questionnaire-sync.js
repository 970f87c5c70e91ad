import { useUser } from '../../hooks/use-user';
import {
  useListClosedQuestionnairesInfiniteQuery,
  useListOpenQuestionnairesQuery,
} from '../../store/api/questionnaire-api';

/** Keeps the patient's cached questionnaires current. */
export function QuestionnaireSync() {
  const { id } = useUser();

  useListOpenQuestionnairesQuery(id);
  useListClosedQuestionnairesInfiniteQuery(id);
  return null;
}
