import { errors } from '../errors/index.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { computeMaxScore, scoreAnswers } from './scoring.js';

export const GRACE_PERIOD_MS = 7 * DAY_MS;

const computeExpiry = ({ dueAt }) => addMilliseconds(dueAt, GRACE_PERIOD_MS);

function getStatus(assignment, now) {
  return assignment.status !== 'submitted' && now > computeExpiry(assignment) ? 'expired' : assignment.status;
}

/** Throws unless `assignment`, found by a request's client-made id, is the one that the request describes. */
export function assertReplay(assignment, { dueAt, id, patientId, questionnaireId }) {
  const isSameRecord = assignment?.patientId === patientId && assignment.questionnaireId === questionnaireId;

  if (!isSameRecord || new Date(assignment.dueAt).getTime() !== Date.parse(dueAt)) {
    throw errors.idConflict(`id ${id} belongs to an assignment with other values`);
  }
}

export function assertNotSubmitted({ id, status }) {
  if (status === 'submitted') {
    throw errors.questionnaireSubmitted(`assignmentId ${id} has status submitted`);
  }
}

export function assertOpen(assignment, now) {
  assertNotSubmitted(assignment);
  if (getStatus(assignment, now) === 'expired') {
    throw errors.questionnaireExpired(
      `assignmentId ${assignment.id} expired at ${computeExpiry(assignment).toISOString()}`,
    );
  }
}

/** The API form of an assignment. To a clinician, one with a draft is the same as one that was never opened. */
export function serializeAssignment(assignment, actor, now) {
  const isSubmitted = assignment.status === 'submitted';
  const hidesDraft = actor.role === 'clinician' && !isSubmitted;
  const visibleAssignment = hidesDraft
    ? { ...assignment, answers: {}, enteredOffline: false, status: 'pending' }
    : assignment;
  const { answers, questions, scored } = assignment;

  return {
    ...visibleAssignment,
    expiresAt: computeExpiry(assignment).toISOString(),
    maxScore: scored ? computeMaxScore(questions) : null,
    points: scored && isSubmitted ? scoreAnswers(questions, answers).points : null,
    status: getStatus(visibleAssignment, now),
  };
}
