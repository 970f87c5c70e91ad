import { errors } from '../errors/index.js';

const MAX_MAGNITUDE = 1_000_000;
const MAX_TEXT_LENGTH = 5_000;

function isAnswered(answer) {
  const value = typeof answer === 'string' ? answer.trim() : answer;

  return value != null && value.length !== 0;
}

function describeRange({ max, min }) {
  if (min == null) {
    return `Enter ${max} or less`;
  }
  return max == null ? `Enter ${min} or more` : `Enter a number from ${min} to ${max}`;
}

function checkNumber(question, answer) {
  const { decimalPlaces = 0, max = Infinity, min = -Infinity } = question;

  if (typeof answer !== 'number') {
    return 'Enter a number';
  }
  if (answer < min || answer > max) {
    return describeRange(question);
  }
  if (Math.abs(answer) > MAX_MAGNITUDE) {
    return describeRange(answer > 0 ? { max: MAX_MAGNITUDE } : { min: -MAX_MAGNITUDE });
  }
  if (Number(answer.toFixed(decimalPlaces)) !== answer) {
    return decimalPlaces === 0 ? 'Enter a whole number' : `Use no more than ${decimalPlaces} after the decimal point`;
  }
  return null;
}

function checkText(_question, answer) {
  if (typeof answer !== 'string') {
    return 'Enter your answer as text';
  }
  return answer.length > MAX_TEXT_LENGTH ? `Use ${MAX_TEXT_LENGTH.toLocaleString('en-GB')} characters or fewer` : null;
}

const isOptionIndex = ({ options }, index) => Number.isInteger(index) && index >= 0 && index < options.length;

// Each returns a message for the patient, or null for a valid answer.
const ANSWER_CHECKS = {
  multi_choice: (question, answer) =>
    Array.isArray(answer) && answer.every((index) => isOptionIndex(question, index)) ? null : 'Choose from the options',
  number: checkNumber,
  scale: checkNumber,
  single_choice: (question, answer) => (isOptionIndex(question, answer) ? null : 'Choose one of the options'),
  text: checkText,
};

const checkAnswer = (question, answer) => (isAnswered(answer) ? ANSWER_CHECKS[question.kind](question, answer) : null);

/** Throws with a message for each question that `check(question, answer)` faults, and for each unknown id. */
function validateAnswers(questions, answers, check) {
  const questionIds = new Set(questions.map(({ id }) => id));
  const faults = [
    ...questions.map((question) => [question.id, check(question, answers[question.id])]),
    ...Object.keys(answers).map((id) => [id, questionIds.has(id) ? null : 'This is not one of the questions']),
  ].filter(([, message]) => message);

  if (faults.length > 0) {
    const fields = Object.fromEntries(faults.map(([id, message]) => [`answers.${id}`, message]));

    throw errors.answersInvalid(`missing or invalid: ${Object.keys(fields).join(', ')}`, { fields });
  }
}

/** A draft may be incomplete, and holds a number question's answer as it was typed. */
export function validateDraft(questions, answers) {
  validateAnswers(questions, answers, (question, answer) =>
    question.kind === 'number' && isAnswered(answer) && !Array.isArray(answer)
      ? checkText(question, String(answer))
      : checkAnswer(question, answer),
  );
}

function normalizeAnswer(answer) {
  if (Array.isArray(answer)) {
    return answer.toSorted((first, second) => first - second);
  }
  return typeof answer === 'string' ? answer.trim() : answer;
}

/** The stored form of final answers: text trimmed, options in order and unanswered questions left out. */
export function normalizeAnswers(answers) {
  return Object.fromEntries(
    Object.entries(answers)
      .filter(([, answer]) => isAnswered(answer))
      .map(([id, answer]) => [id, normalizeAnswer(answer)]),
  );
}

/** Validates and normalises final answers. `isPartial` lets required questions stay unanswered. */
export function parseAnswers(questions, answers, { isPartial = false } = {}) {
  validateAnswers(questions, answers, (question, answer) =>
    question.required && !isPartial && !isAnswered(answer) ? 'Answer this question' : checkAnswer(question, answer),
  );
  return normalizeAnswers(answers);
}
