import { useMemo } from 'react';

import { groupRepeatedScores } from '../domain/questionnaires';
import { useListQuestionnaireScoresQuery } from '../store/api/questionnaire-api';

/** `seriesList` holds the scores, oldest first, of each questionnaire that the patient has answered more than once. */
export function useRepeatedScores(patientId) {
  const query = useListQuestionnaireScoresQuery(patientId);
  const seriesList = useMemo(() => groupRepeatedScores(query.currentData ?? []), [query.currentData]);

  return { query, seriesList };
}
