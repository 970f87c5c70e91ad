import { Buffer } from 'buffer';

import { countDaysBetween } from './dates';

const TASK_LEAD_DAYS = 7;
// Leaves room for the rest of the request within the API's body limit of 256 kB.
const MAX_ANSWER_BYTES = 250 * 1024;

export const MAX_NUMBER_MAGNITUDE = 1_000_000;
export const QUESTION_KINDS = ['single_choice', 'multi_choice', 'scale', 'number', 'text'];

export function isChoiceKind(kind) {
  return kind === 'single_choice' || kind === 'multi_choice';
}

/** 0 is an answer; whitespace and an empty selection are not. */
export function isAnswered(answer) {
  const value = typeof answer === 'string' ? answer.trim() : answer;

  return value != null && value.length !== 0;
}

/** Whether `answers`, by question id, are too large for one request although each is within its own limit. */
export function exceedsAnswerLimit(answers) {
  return Buffer.byteLength(JSON.stringify(answers)) > MAX_ANSWER_BYTES;
}

/** Applies the server's `expiresAt` to a cached assignment, which may have expired while the phone was offline. */
export function getAssignmentStatus({ expiresAt, status }, now) {
  return status !== 'submitted' && now > Date.parse(expiresAt) ? 'expired' : status;
}

export function isAssignmentOpen(assignment, now) {
  return ['draft', 'pending'].includes(getAssignmentStatus(assignment, now));
}

/** Whether Home lists the assignment: it is open, and started or due within a week. */
export function isAssignmentDue(assignment, now) {
  const isDueSoon = countDaysBetween(now, assignment.dueAt) <= TASK_LEAD_DAYS;

  return isAssignmentOpen(assignment, now) && (isDueSoon || assignment.status === 'draft');
}

export function countAnswers({ answers, questions }) {
  return questions.filter(({ id }) => isAnswered(answers[id])).length;
}

/** The page on which a draft reopens: its last answered question, which may have been left half-typed. */
export function findResumeIndex({ answers, questions }) {
  return Math.max(questions.map(({ id }) => isAnswered(answers[id])).lastIndexOf(true), 0);
}

/** Groups `scores` (latest first) into one series, oldest first, for each questionnaire that has two or more. */
export function groupRepeatedScores(scores) {
  const scoresByQuestionnaire = new Map(scores.map(({ questionnaireId }) => [questionnaireId, []]));

  scores.forEach((score) => scoresByQuestionnaire.get(score.questionnaireId).unshift(score));
  return [...scoresByQuestionnaire.values()].filter((series) => series.length > 1);
}
