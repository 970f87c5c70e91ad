import * as v from 'valibot';

import { TEXT_LIMITS } from '../domain/limits';
import { isAnswered, MAX_NUMBER_MAGNITUDE } from '../domain/questionnaires';
import { t } from '../i18n';
import { buildNumberSchema, buildOptionalTextSchema } from './schemas';

function buildTypedNumberSchema({ decimalPlaces, max, min }) {
  return v.pipe(
    v.unknown(),
    v.transform(String),
    buildNumberSchema({ decimalPlaces, max, min }),
    v.maxValue(MAX_NUMBER_MAGNITUDE, t('common.number.aboveMaximum', { max: MAX_NUMBER_MAGNITUDE })),
    v.minValue(-MAX_NUMBER_MAGNITUDE, t('common.number.belowMinimum', { min: -MAX_NUMBER_MAGNITUDE })),
  );
}

const SCHEMA_BUILDERS = {
  multi_choice: () => v.array(v.number()),
  number: buildTypedNumberSchema,
  scale: () => v.number(),
  single_choice: () => v.number(),
  text: () => buildOptionalTextSchema(TEXT_LIMITS.freeText),
};

/**
 * Reads `values` as entered. Returns the valid `answers` in the API's form and `errors`, both by question id.
 * `isPartial` lets required questions stay unanswered.
 */
export function parseAnswers(questions, values, { isPartial = false } = {}) {
  const answers = {};
  const errors = {};

  for (const question of questions) {
    const { id, kind, required } = question;

    if (isAnswered(values[id])) {
      const { issues, output } = v.safeParse(SCHEMA_BUILDERS[kind](question), values[id]);

      if (issues) {
        errors[id] = issues[0].message;
      } else {
        answers[id] = output;
      }
    } else if (required && !isPartial) {
      errors[id] = t('questionnaires.answerRequired');
    }
  }
  return { answers, errors };
}
