import { defineError } from './api-error.js';

export const questionnaireErrors = {
  answersInvalid: defineError(422, 'answers_invalid', 'Some answers are missing or need checking.'),
  questionnaireChanged: defineError(
    409,
    'questionnaire_changed',
    'Someone else changed this questionnaire while you were editing. Open it again to see their version.',
  ),
  questionnaireExpired: defineError(409, 'questionnaire_expired', 'This questionnaire has closed.'),
  questionnaireNotSubmitted: defineError(409, 'questionnaire_not_submitted', 'There are no answers to read yet.'),
  questionnaireSubmitted: defineError(
    409,
    'questionnaire_submitted',
    'This questionnaire has already been submitted, so it cannot be changed.',
  ),
};
