import { errors } from '../errors/index.js';

const SCALE_MIN = 0;
const SCALE_MAX = 10;
const DEFAULT_DECIMAL_PLACES = 2;

function parseChoiceFields({ options, optionValues }, { path, scored }) {
  if (!options || options.length < 2) {
    throw errors.fieldInvalid(`${path}.options`, 'Add at least two options', `${path}.options has fewer than 2 items`);
  }
  if (scored && optionValues?.length !== options.length) {
    throw errors.fieldInvalid(
      `${path}.optionValues`,
      'Give every option a value',
      `${path}.optionValues has ${optionValues?.length ?? 0} items for ${options.length} options`,
    );
  }
  return { options: options.map((option) => option.trim()), optionValues: scored ? optionValues : undefined };
}

function parseRange(min, max, path) {
  if (min != null && max != null && min >= max) {
    throw errors.fieldInvalid(
      `${path}.max`,
      'The highest answer must be above the lowest',
      `${path}.min ${min} is not below max ${max}`,
    );
  }
  return { max: max ?? undefined, min: min ?? undefined };
}

function parseScaleFields({ max, min }, { path }) {
  const range = parseRange(min ?? SCALE_MIN, max ?? SCALE_MAX, path);

  for (const [field, value] of Object.entries(range)) {
    if (!Number.isInteger(value) || value < SCALE_MIN || value > SCALE_MAX) {
      throw errors.fieldInvalid(
        `${path}.${field}`,
        `Enter a whole number from ${SCALE_MIN} to ${SCALE_MAX}`,
        `${path}.${field} ${value} is not an integer in ${SCALE_MIN}..${SCALE_MAX}`,
      );
    }
  }
  return range;
}

function parseNumberFields({ decimalPlaces, max, min, unit }, { path }) {
  return {
    ...parseRange(min, max, path),
    decimalPlaces: decimalPlaces ?? DEFAULT_DECIMAL_PLACES,
    unit: unit?.trim() || undefined,
  };
}

const FIELD_PARSERS = {
  multi_choice: parseChoiceFields,
  number: parseNumberFields,
  scale: parseScaleFields,
  single_choice: parseChoiceFields,
  text: () => ({}),
};

/** Returns the questions with their defaults and only the fields of their kind. `createId(index)` gives each an id. */
export function parseQuestions({ questions, scored }, createId) {
  return questions.map((question, index) => ({
    id: createId(index),
    kind: question.kind,
    text: question.text.trim(),
    hint: question.hint?.trim() || undefined,
    required: question.required ?? true,
    weight: scored && question.kind !== 'text' ? (question.weight ?? 1) : undefined,
    ...FIELD_PARSERS[question.kind](question, { path: `questions.${index}`, scored }),
  }));
}
