import * as v from 'valibot';

import { TEXT_LIMITS } from '../domain/limits';
import { MAX_NUMBER_MAGNITUDE } from '../domain/questionnaires';
import { t } from '../i18n';
import { buildNumberSchema, buildOptionalTextSchema, buildRequiredTextSchema } from './schemas';

export const MAX_QUESTION_COUNT = 100;
export const MAX_OPTION_COUNT = 30;
export const MIN_OPTION_COUNT = 2;

const MAX_UNIT_LENGTH = 20;
const MAX_FACTOR = 1_000;
const DECIMAL_PLACES = 2;

const factorLimits = { decimalPlaces: DECIMAL_PLACES, max: MAX_FACTOR, min: -MAX_FACTOR };
const weightSchema = buildNumberSchema({ ...factorLimits, isOptional: true });
const optionValueSchema = buildNumberSchema({
  ...factorLimits,
  emptyMessage: t('questionnaires.editor.valueRequired'),
});
const limitSchema = buildNumberSchema({
  decimalPlaces: DECIMAL_PLACES,
  isOptional: true,
  max: MAX_NUMBER_MAGNITUDE,
  min: -MAX_NUMBER_MAGNITUDE,
});

const commonEntries = {
  hint: buildOptionalTextSchema(),
  kind: v.string(),
  required: v.boolean(),
  text: buildRequiredTextSchema(t('questionnaires.editor.textRequired'), TEXT_LIMITS.note),
};

function buildChoiceSchema(entries, scored) {
  const label = buildRequiredTextSchema(t('questionnaires.editor.optionRequired'));

  return v.pipe(
    v.object({ ...entries, options: v.array(v.object(scored ? { label, value: optionValueSchema } : { label })) }),
    v.transform(({ options, ...question }) => ({
      ...question,
      options: options.map((option) => option.label),
      optionValues: scored ? options.map((option) => option.value) : null,
    })),
  );
}

function buildNumberQuestionSchema(entries) {
  return v.pipe(
    v.object({
      ...entries,
      allowsDecimals: v.boolean(),
      max: limitSchema,
      min: limitSchema,
      unit: buildOptionalTextSchema(MAX_UNIT_LENGTH),
    }),
    v.forward(
      v.check(({ max, min }) => max === null || min === null || min < max, t('questionnaires.editor.rangeInvalid')),
      ['max'],
    ),
    v.transform(({ allowsDecimals, ...question }) => ({
      ...question,
      decimalPlaces: allowsDecimals ? DECIMAL_PLACES : 0,
    })),
  );
}

function buildScaleSchema(entries) {
  return v.pipe(
    v.object({ ...entries, scaleRange: v.object({ max: v.number(), min: v.number() }) }),
    v.transform(({ scaleRange, ...question }) => ({ ...question, ...scaleRange })),
  );
}

// The form keeps the fields of every kind, so that trying another kind loses nothing. Only those shown are read.
function buildQuestionSchema(kind, scored) {
  const entries = scored && kind !== 'text' ? { ...commonEntries, weight: weightSchema } : commonEntries;
  const builders = {
    multi_choice: buildChoiceSchema,
    number: buildNumberQuestionSchema,
    scale: buildScaleSchema,
    single_choice: buildChoiceSchema,
    text: () => v.object(entries),
  };

  return builders[kind](entries, scored);
}

/** The editor's values to the API's `{ title, scored, questions }`. */
export const questionnaireSchema = v.lazy(({ scored }) =>
  v.object({
    questions: v.array(v.lazy(({ kind }) => buildQuestionSchema(kind, scored))),
    scored: v.boolean(),
    title: buildRequiredTextSchema(t('questionnaires.editor.titleRequired')),
  }),
);

/** The editor's values for a stored question, or for a new one without `question`. */
export function toQuestionValues(question = {}) {
  const { decimalPlaces, hint, kind = 'single_choice', options = ['', ''], optionValues, unit, weight = 1 } = question;
  const { max = '', min = '' } = kind === 'number' ? question : {};

  return {
    allowsDecimals: decimalPlaces > 0,
    hint: hint ?? '',
    kind,
    max: String(max),
    min: String(min),
    options: options.map((label, index) => ({ label, value: String(optionValues?.[index] ?? index) })),
    required: question.required ?? true,
    scaleRange: kind === 'scale' ? { max: question.max, min: question.min } : { max: 10, min: 0 },
    text: question.text ?? '',
    unit: unit ?? '',
    weight: String(weight),
  };
}

export function toQuestionnaireValues({ questions = [undefined], scored = false, title = '' } = {}) {
  return { questions: questions.map((question) => toQuestionValues(question)), scored, title };
}
