import { errors } from '../errors/index.js';
import { MEASURE_TYPES } from './measure-types.js';

const CUSTOM_FIELD_MESSAGES = {
  label: 'Enter a name for this measure',
  unit: 'Enter a unit',
  minValue: 'Enter the lowest possible value',
  maxValue: 'Enter the highest possible value',
};

const THRESHOLD_PAIRS = [
  { highField: 'highAlert', lowField: 'lowAlert', maxField: 'maxValue', minField: 'minValue' },
  {
    highField: 'diastolicHighAlert',
    lowField: 'diastolicLowAlert',
    maxField: 'diastolicMaxValue',
    minField: 'diastolicMinValue',
  },
];

export function pickThresholds({ diastolicHighAlert, diastolicLowAlert, highAlert, lowAlert }) {
  return { diastolicHighAlert, diastolicLowAlert, highAlert, lowAlert };
}

function parseCustomDefinition(input) {
  const { label, maxValue, minValue, unit } = input;

  for (const [field, message] of Object.entries(CUSTOM_FIELD_MESSAGES)) {
    if (input[field] === undefined) {
      throw errors.fieldInvalid(field, message, `${field} is required for type custom`);
    }
  }
  if (minValue >= maxValue) {
    throw errors.fieldInvalid(
      'maxValue',
      'The highest value must be above the lowest',
      `minValue ${minValue} is not below maxValue ${maxValue}`,
    );
  }
  return { ...MEASURE_TYPES.custom, label: label.trim(), maxValue, minValue, unit: unit.trim() };
}

/** Returns the label, unit, range and precision for a new assignment. */
export function parseMeasureDefinition(input) {
  if (input.type === 'custom') {
    return parseCustomDefinition(input);
  }

  const definition = MEASURE_TYPES[input.type];

  for (const field of Object.keys(CUSTOM_FIELD_MESSAGES)) {
    if (input[field] !== undefined && input[field] !== definition[field]) {
      throw errors.fieldInvalid(
        field,
        `This cannot be changed for ${definition.label.toLowerCase()}`,
        `${field} is fixed at ${definition[field]} for type ${input.type}; received ${input[field]}`,
      );
    }
  }
  return definition;
}

function validateThreshold(field, value, min, max) {
  if (min == null) {
    throw errors.fieldInvalid(field, 'Only blood pressure has a diastolic alert', `${field} requires type bp`);
  }
  if (value < min || value > max) {
    throw errors.fieldInvalid(
      field,
      `Enter a value from ${min} to ${max}`,
      `${field} ${value} is outside ${min}..${max}`,
    );
  }
}

export function validateThresholds(assignment) {
  for (const { highField, lowField, maxField, minField } of THRESHOLD_PAIRS) {
    const presentFields = [lowField, highField].filter((field) => assignment[field] != null);

    for (const field of presentFields) {
      validateThreshold(field, assignment[field], assignment[minField], assignment[maxField]);
    }
    if (presentFields.length === 2 && assignment[lowField] >= assignment[highField]) {
      throw errors.fieldInvalid(
        lowField,
        'The low alert must be below the high alert',
        `${lowField} ${assignment[lowField]} is not below ${highField} ${assignment[highField]}`,
      );
    }
  }
}
