import * as v from 'valibot';

import { parseNumber } from '../domain/parse-number';
import { THRESHOLD_NAMES } from '../domain/readings';
import { t } from '../i18n';
import { buildNumberSchema, buildRequiredTextSchema } from './schemas';

const MAX_UNIT_LENGTH = 20;
const CUSTOM_VALUE_RANGE = { max: 1_000_000, min: -1_000_000 };

/** Each pair is a low and a high threshold, with the range of the value that they apply to. */
export function listThresholdPairs({ diastolicMaxValue, diastolicMinValue, maxValue, minValue, type }) {
  const pair = { max: maxValue, min: minValue, names: ['lowAlert', 'highAlert'] };
  const diastolicNames = ['diastolicLowAlert', 'diastolicHighAlert'];

  return type === 'bp' ? [pair, { max: diastolicMaxValue, min: diastolicMinValue, names: diastolicNames }] : [pair];
}

/** A threshold's form value is its text, or null for an explicit "No alert". Blank text is an unanswered question. */
export function buildThresholdValues(assignment) {
  return Object.fromEntries(
    THRESHOLD_NAMES.map((name) => [name, assignment ? (assignment[name]?.toString() ?? null) : '']),
  );
}

function requireOrder([lowName, highName], errorName, message) {
  const isOrdered = (values) =>
    values[lowName] === null || values[highName] === null || values[lowName] < values[highName];

  return v.forward(v.partialCheck([[lowName], [highName]], isOrdered, message), [errorName]);
}

function buildSchema(definition, entries = {}, checks = []) {
  const { decimalPlaces } = definition;
  const pairs = listThresholdPairs(definition);
  const emptyMessage = t('readingsReview.form.thresholdRequired');
  const thresholdEntries = pairs.flatMap(({ max, min, names }) =>
    names.map((name) => [name, v.nullable(buildNumberSchema({ decimalPlaces, emptyMessage, max, min }))]),
  );

  return v.pipe(
    v.object({
      ...entries,
      ...Object.fromEntries(thresholdEntries),
      frequency: v.string(),
    }),
    ...checks,
    ...pairs.map(({ names }) => requireOrder(names, names[0], t('readingsReview.form.lowNotBelowHigh'))),
  );
}

function buildCustomSchema(definition, values) {
  const { decimalPlaces } = definition;
  const limitSchema = buildNumberSchema({ decimalPlaces, ...CUSTOM_VALUE_RANGE });
  const [minValue, maxValue] = [values.minValue, values.maxValue].map((text) => parseNumber(text, decimalPlaces).value);
  const entries = {
    label: buildRequiredTextSchema(t('readingsReview.form.labelRequired')),
    maxValue: limitSchema,
    minValue: limitSchema,
    type: v.string(),
    unit: buildRequiredTextSchema(t('readingsReview.form.unitRequired'), MAX_UNIT_LENGTH),
  };

  return buildSchema({ ...definition, ...(minValue < maxValue ? { maxValue, minValue } : null) }, entries, [
    requireOrder(['minValue', 'maxValue'], 'maxValue', t('readingsReview.form.maxNotAboveMin')),
  ]);
}

/** Outputs the body that assigns a measure. `definitions` is the server's list of measure types. */
export function buildNewMeasureSchema(definitions) {
  return v.lazy((values) => {
    const definition = definitions.find(({ type }) => type === values.type);

    if (!definition) {
      return v.object({ type: v.string(t('readingsReview.form.typeRequired')) });
    }
    return definition.type === 'custom'
      ? buildCustomSchema(definition, values)
      : buildSchema(definition, { type: v.string() });
  });
}

/** Outputs the frequency and thresholds of `assignment`. */
export function buildEditMeasureSchema(assignment) {
  return buildSchema(assignment);
}
