import { errors } from '../errors/index.js';
import { MINUTE_MS } from '../time.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const RANGE_ADVICE = 'If this reading is correct, contact your healthcare provider or emergency services.';

function validateValue(field, value, { decimalPlaces, max, min }) {
  if (value < min || value > max) {
    throw errors.fieldInvalid(
      field,
      `Enter a number from ${min} to ${max}. ${RANGE_ADVICE}`,
      `${field} ${value} is outside ${min}..${max}`,
    );
  }
  if (Number(value.toFixed(decimalPlaces)) !== value) {
    throw errors.fieldInvalid(
      field,
      decimalPlaces === 0 ? 'Enter a whole number' : `Use no more than ${decimalPlaces} after the decimal point`,
      `${field} ${value} has more than ${decimalPlaces} decimal places`,
    );
  }
}

function validateDiastolic({ value1, value2 }, { decimalPlaces, diastolicMaxValue, diastolicMinValue }) {
  if (value2 == null) {
    throw errors.fieldInvalid('value2', 'Enter the bottom number', 'value2 is required for type bp');
  }
  validateValue('value2', value2, { decimalPlaces, max: diastolicMaxValue, min: diastolicMinValue });
  if (value2 >= value1) {
    throw errors.fieldInvalid(
      'value2',
      'The bottom number must be lower than the top number',
      `value2 ${value2} is not below value1 ${value1}`,
    );
  }
}

export function validateReadingValues(reading, assignment) {
  const { decimalPlaces, maxValue, minValue, type } = assignment;

  validateValue('value1', reading.value1, { decimalPlaces, max: maxValue, min: minValue });
  if (type === 'bp') {
    validateDiastolic(reading, assignment);
  } else if (reading.value2 != null) {
    throw errors.fieldInvalid('value2', 'This measure has one value', `value2 is not allowed for type ${type}`);
  }
}

/** A time slightly ahead is clock skew and becomes the time of receipt. */
export function resolveTakenAt(takenAt, now) {
  const leadMs = Date.parse(takenAt) - now.getTime();

  if (leadMs > MAX_CLOCK_SKEW_MS) {
    throw errors.fieldInvalid(
      'takenAt',
      'The time cannot be in the future',
      `takenAt ${takenAt} is more than ${MAX_CLOCK_SKEW_MS} ms after ${now.toISOString()}`,
    );
  }
  return leadMs > 0 ? now : new Date(takenAt);
}

function compareWithThresholds(value, lowAlert, highAlert) {
  if (highAlert != null && value > highAlert) {
    return 'high';
  }
  return lowAlert != null && value < lowAlert ? 'low' : null;
}

/** Thresholds are strict. When both blood pressure values are flagged, the systolic direction is returned. */
export function computeFlag({ value1, value2 }, thresholds) {
  return (
    compareWithThresholds(value1, thresholds.lowAlert, thresholds.highAlert) ??
    compareWithThresholds(value2, thresholds.diastolicLowAlert, thresholds.diastolicHighAlert) ??
    'none'
  );
}

/** Whether `reading` repeats `storedReading`, as opposed to reusing its id for other values. */
export function isReplay(reading, storedReading) {
  return (
    storedReading.assignmentId === reading.assignmentId &&
    storedReading.value1 === reading.value1 &&
    storedReading.value2 === reading.value2
  );
}
