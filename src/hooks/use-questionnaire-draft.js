import { useEffect, useState } from 'react';

import { buildDraftItem } from '../store/questionnaires-slice';
import { createAutosaver } from '../sync/autosaver';
import { useRuntime } from './use-runtime';

/**
 * Returns `{ answers, setAnswer, saveStatus }`, and queues each change as a draft. `saveStatus` is saving, saved or
 * failed, or null while there is no draft. Mount it anew for each assignment.
 */
export function useQuestionnaireDraft(assignment) {
  const { queue, services } = useRuntime();
  const [editedAnswers, setEditedAnswers] = useState(null);
  const [saveStatus, setSaveStatus] = useState(assignment.status === 'draft' ? 'saved' : null);
  const [autosaver] = useState(() =>
    createAutosaver({
      onStatusChange: setSaveStatus,
      save: (answers) => queue.enqueue(buildDraftItem(assignment, answers)),
    }),
  );
  const answers = editedAnswers ?? assignment.answers;

  useEffect(() => {
    const unsubscribe = services.appState.subscribe(autosaver.flush);

    return () => {
      unsubscribe();
      autosaver.flush();
    };
  }, [autosaver, services]);

  function setAnswer(questionId, answer) {
    const nextAnswers = { ...answers, [questionId]: answer };

    setEditedAnswers(nextAnswers);
    autosaver.update(nextAnswers);
  }

  return { answers, saveStatus, setAnswer };
}
