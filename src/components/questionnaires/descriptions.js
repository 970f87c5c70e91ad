import { countDaysBetween, formatInlineDay, formatTime } from '../../domain/dates';
import { formatNumber } from '../../domain/format-number';
import { countAnswers, isAnswered, isChoiceKind } from '../../domain/questionnaires';
import { t } from '../../i18n';

/** "6 questions", or for a draft "2 of 6 answered". */
export function describeProgress(assignment) {
  const questionCount = assignment.questions.length;

  return assignment.status === 'draft'
    ? t('questionnaires.answeredCount', { answeredCount: countAnswers(assignment), questionCount })
    : t('questionnaires.questionCount', { count: questionCount });
}

export function describeDueDate({ dueAt }, now) {
  const key = countDaysBetween(now, dueAt) < 0 ? 'wasDue' : 'due';

  return t(`questionnaires.${key}`, { day: formatInlineDay(dueAt, now) });
}

export function describeSubmission({ submittedAt }, now) {
  return t('questionnaires.submitted', { day: formatInlineDay(submittedAt, now), time: formatTime(submittedAt) });
}

export function describeQuestionnaire({ questionCount, scored }) {
  return [
    t('questionnaires.questionCount', { count: questionCount }),
    t(scored ? 'questionnaires.library.scored' : 'questionnaires.library.notScored'),
  ].join(' · ');
}

/** An answer in words, or null when there is none. */
export function describeAnswer({ kind, max, options, unit }, answer) {
  if (!isAnswered(answer)) {
    return null;
  }
  if (isChoiceKind(kind)) {
    return options.filter((_option, index) => [answer].flat().includes(index)).join('\n');
  }
  const suffix = kind === 'scale' ? t('questionnaires.outOf', { maxScore: max }) : unit;

  return [typeof answer === 'number' ? formatNumber(answer) : answer.trim(), suffix].filter(Boolean).join(' ');
}

/** The label of the button that opens an assignment. */
export function describeAction({ status }) {
  return t(status === 'draft' ? 'common.continue' : 'questionnaires.start');
}
