import { errors } from '../errors/index.js';
import { addMilliseconds, HOUR_MS } from '../time.js';

export const MAX_ACTIVE_GOAL_COUNT = 20;

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The bound is the latest date in any time zone, because the patient's stored zone can lag behind their phone's. */
export function assertEntryDate(date, now) {
  const latestDate = addMilliseconds(now, MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);

  if (date > latestDate) {
    throw errors.entryDateInFuture(`date ${date} is after ${latestDate}`);
  }
}

export function assertDecimalPlaces(field, value, decimalPlaces) {
  if (Number(value.toFixed(decimalPlaces)) !== value) {
    const message =
      decimalPlaces === 0 ? 'Enter a whole number' : `Use up to ${decimalPlaces} digits after the decimal point`;

    throw errors.fieldInvalid(field, message, `${field} ${value} has more than ${decimalPlaces} decimal places`);
  }
}

export function parseGoal({ decimalPlaces, label, target, unit }) {
  const goal = {
    decimalPlaces: decimalPlaces ?? (Number.isInteger(target) ? 0 : 2),
    label: label.trim(),
    target,
    unit: unit.trim(),
  };

  assertDecimalPlaces('target', target, goal.decimalPlaces);
  return goal;
}

/** Trims the text, and keeps the first spelling of a symptom that is repeated in another case. */
export function parseDiaryEntry({ date, enteredOffline = false, severity, symptoms = [], text = '' }) {
  const names = symptoms.map((symptom) => symptom.trim());
  const keys = names.map((name) => name.toLowerCase());

  return {
    date,
    enteredOffline,
    severity,
    symptoms: names.filter((_name, index) => keys.indexOf(keys[index]) === index),
    text: text.trim(),
  };
}
