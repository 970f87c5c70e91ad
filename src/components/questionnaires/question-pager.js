import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { Button, Row, Screen, Stack, Text } from '..';
import { exceedsAnswerLimit, findResumeIndex } from '../../domain/questionnaires';
import { parseAnswers } from '../../forms/answer-schema';
import { useAction } from '../../hooks/use-action';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useQuestionnaireDraft } from '../../hooks/use-questionnaire-draft';
import { t } from '../../i18n';
import { useSubmitQuestionnaireMutation } from '../../store/api/questionnaire-api';
import { AnswerList } from './answer-list';
import { PagerProgress } from './pager-progress';
import { QuestionPage } from './question-page';

// How much of a long question stays in view above its error.
const QUESTION_CONTEXT_HEIGHT = 120;
const DOUBLE_TAP_INTERVAL_MS = 700;

/** The screen of an open assignment: one question per page, then a page to check the answers and submit. */
export function QuestionPager({ assignment }) {
  const { id, patientId, questions, title } = assignment;
  const { answers, saveStatus, setAnswer } = useQuestionnaireDraft(assignment);
  const [submitQuestionnaire] = useSubmitQuestionnaireMutation();
  const [page, setPage] = useState({ index: findResumeIndex(assignment) });
  const scrollRef = useRef(null);
  const reviewIndex = questions.length;
  const question = questions[page.index];
  const isReview = !question;
  // Submit replaces Continue and cannot be undone, so it is disabled for the second tap of a double tap.
  const isSubmitEnabled = useDebouncedValue(isReview, isReview ? DOUBLE_TAP_INTERVAL_MS : 0);

  /** `isRevision` pages were opened from the last page, and Continue returns there. */
  function openPage(index, { error, isRevision } = {}) {
    Keyboard.dismiss();
    setPage({ error, index, isRevision });
    scrollRef.current?.scrollTo({ animated: false, y: 0 });
    AccessibilityInfo.announceForAccessibility(questions[index]?.text ?? t('questionnaires.reviewTitle'));
  }

  // A question may be skipped for now, but an entry that cannot be read is corrected at once.
  function openNextPage() {
    const error = parseAnswers([question], answers, { isPartial: true }).errors[question.id];

    if (error) {
      setPage({ ...page, error });
    } else {
      openPage(page.isRevision ? reviewIndex : page.index + 1);
    }
  }

  function changeAnswer(answer) {
    const isRefused = exceedsAnswerLimit({ ...answers, [question.id]: answer });

    if (!isRefused) {
      setAnswer(question.id, answer);
    }
    setPage({ ...page, error: isRefused ? t('questionnaires.answersTooLong') : undefined });
  }

  const [submit, isSubmitting] = useAction(async () => {
    const { answers: finalAnswers, errors } = parseAnswers(questions, answers);
    const errorIndex = questions.findIndex((candidate) => errors[candidate.id]);

    if (errorIndex >= 0) {
      openPage(errorIndex, { error: errors[questions[errorIndex].id], isRevision: true });
    } else {
      await submitQuestionnaire({ answers: finalAnswers, id, patientId }).unwrap();
    }
  });

  const footer = (
    <Row wrap gap="md">
      <Button
        disabled={page.index === 0 || isSubmitting}
        label={t('questionnaires.previous')}
        style={styles.button}
        variant="secondary"
        onPress={() => openPage(page.index - 1)}
      />
      <Button
        disabled={isReview ? !isSubmitEnabled : false}
        isLoading={isSubmitting}
        label={t(isReview ? 'questionnaires.submit' : 'common.continue')}
        style={styles.button}
        onPress={isReview ? submit : openNextPage}
      />
    </Row>
  );

  return (
    <Screen isPlain bodyProps={{ canRefresh: false, ref: scrollRef }} footer={footer} title={title}>
      <PagerProgress pageIndex={page.index} questionCount={questions.length} saveStatus={saveStatus} />
      {question ? (
        <QuestionPage
          key={question.id}
          error={page.error}
          question={question}
          value={answers[question.id]}
          onChange={changeAnswer}
          onErrorLayout={(y) =>
            scrollRef.current?.scrollTo({ animated: false, y: Math.max(y - QUESTION_CONTEXT_HEIGHT, 0) })
          }
        />
      ) : (
        <Stack gap="md">
          <Text headingLevel={2} variant="question">
            {t('questionnaires.reviewTitle')}
          </Text>
          <Text color="textSecondary">{t('questionnaires.reviewMessage')}</Text>
          <AnswerList
            answers={answers}
            questions={questions}
            onSelect={(index) => !isSubmitting && openPage(index, { isRevision: true })}
          />
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Side by side, until large text no longer fits in half the width.
  button: { flexGrow: 1, minWidth: '47%' },
});
