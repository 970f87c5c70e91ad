import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';

import { parseAnswers } from '../forms/answer-schema';
import { usePreviewQuestionnaireScoreQuery } from '../store/api/questionnaire-api';

/** Trial answers to a saved or unsaved questionnaire. The server scores them, exactly as it will a patient's. */
export function useScorePreview({ questions, scored }) {
  const [values, setValues] = useState({});
  const previewQuestions = useMemo(
    () => questions.map((question, index) => ({ ...question, id: String(index) })),
    [questions],
  );
  const { answers, errors } = parseAnswers(previewQuestions, values, { isPartial: true });
  const query = usePreviewQuestionnaireScoreQuery(scored ? { answers, questions } : skipToken);

  return {
    errors,
    query,
    questions: previewQuestions,
    scored,
    setValue: (questionId, value) => setValues({ ...values, [questionId]: value }),
    values,
  };
}
