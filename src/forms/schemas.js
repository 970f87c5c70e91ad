import * as v from 'valibot';

import { TEXT_LIMITS } from '../domain/limits';
import { parseDate } from '../domain/parse-date';
import { parseNumber } from '../domain/parse-number';
import { t } from '../i18n';

const MIN_PASSWORD_LENGTH = 10;

const limitLength = (limit) => v.maxLength(limit, t('common.form.tooLong', { limit: limit.toLocaleString('en-GB') }));

// Pasted text can hold U+0000, which PostgreSQL cannot store.
const cleanText = v.transform((text) => text.replaceAll('\0', '').trim());

/** Transforms with `parse(input)`, which returns `{ value }` or `{ message }`. */
function parseWith(parse) {
  return v.rawTransform(({ addIssue, dataset, NEVER }) => {
    const { message, value } = parse(dataset.value);

    if (message) {
      addIssue({ message });
      return NEVER;
    }
    return value;
  });
}

export function buildRequiredTextSchema(emptyMessage, limit = TEXT_LIMITS.name) {
  return v.pipe(v.string(), cleanText, v.nonEmpty(emptyMessage), limitLength(limit));
}

/** Outputs null for blank text. */
export function buildOptionalTextSchema(limit = TEXT_LIMITS.note) {
  return v.pipe(
    v.string(),
    cleanText,
    limitLength(limit),
    v.transform((text) => text || null),
  );
}

function describeRange(min, max) {
  if (min == null) {
    return t('common.number.aboveMaximum', { max });
  }
  return max == null ? t('common.number.belowMinimum', { min }) : t('common.number.outOfRange', { max, min });
}

/** Typed text to a number within the inclusive range. With `isOptional`, blank text outputs null. */
export function buildNumberSchema({ decimalPlaces, emptyMessage, isOptional = false, max, min, rangeMessage }) {
  return v.pipe(
    v.string(),
    parseWith((text) => {
      const { error, value } = parseNumber(text, decimalPlaces);

      if (error === 'empty') {
        return isOptional ? { value: null } : { message: emptyMessage ?? t('common.number.empty') };
      }
      if (error) {
        return { message: t(`common.number.${error}`, { count: decimalPlaces }) };
      }
      return value < (min ?? value) || value > (max ?? value)
        ? { message: rangeMessage ?? describeRange(min, max) }
        : { value };
    }),
  );
}

/** The text of a `TypedDateField` to YYYY-MM-DD. */
export const typedDateSchema = v.pipe(
  v.string(),
  parseWith((text) => {
    const { date, error } = parseDate(text);

    return error ? { message: t(`common.form.${error}`) } : { value: date };
  }),
);

/** The Date of a `DateTimeField`. */
export const dateTimeSchema = v.date(t('common.form.dateTimeRequired'));

export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty(t('auth.passwordRequired')));

export const newPasswordSchema = v.pipe(
  v.string(),
  v.check(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH && /\d/.test(password),
    t('common.form.passwordRule'),
  ),
  limitLength(TEXT_LIMITS.name),
);
