import * as v from 'valibot';

import { t } from '../i18n';
import { buildNumberSchema, buildOptionalTextSchema } from './schemas';

// An earlier year is a slip in the picker, such as 0027 for 2027.
const MIN_YEAR = 2000;

function buildValueSchema(decimalPlaces, min, max) {
  return buildNumberSchema({ decimalPlaces, max, min, rangeMessage: t('monitoring.form.outOfRange', { max, min }) });
}

function buildTimeCheck(isValid, message) {
  return v.forward(
    v.partialCheck([['isNow'], ['takenAt']], ({ isNow, takenAt }) => isNow || isValid(takenAt), message),
    ['takenAt'],
  );
}

/** Validates the Add reading form against the assignment's ranges. With `isNow`, `takenAt` is ignored. */
export function buildReadingSchema(assignment, getNow) {
  const { decimalPlaces, diastolicMaxValue, diastolicMinValue, maxValue, minValue, type } = assignment;
  const isBloodPressure = type === 'bp';

  return v.pipe(
    v.object({
      isNow: v.boolean(),
      note: buildOptionalTextSchema(),
      takenAt: v.nullable(v.date()),
      value1: buildValueSchema(decimalPlaces, minValue, maxValue),
      ...(isBloodPressure ? { value2: buildValueSchema(decimalPlaces, diastolicMinValue, diastolicMaxValue) } : null),
    }),
    v.forward(
      v.partialCheck(
        [['value1'], ['value2']],
        ({ value1, value2 }) => !isBloodPressure || value2 < value1,
        t('monitoring.form.diastolicNotLower'),
      ),
      ['value2'],
    ),
    buildTimeCheck((takenAt) => takenAt !== null, t('common.form.dateTimeRequired')),
    buildTimeCheck((takenAt) => takenAt === null || takenAt.getFullYear() >= MIN_YEAR, t('monitoring.form.checkYear')),
    buildTimeCheck((takenAt) => takenAt === null || takenAt.getTime() <= getNow(), t('monitoring.form.futureTime')),
  );
}
