import * as v from 'valibot';

import { addDays, toCalendarDate } from '../domain/dates';
import { MAX_SYMPTOM_COUNT, splitSymptoms } from '../domain/diary';
import { formatNumber } from '../domain/format-number';
import { MAX_GOAL_VALUE, MAX_UNIT_LENGTH } from '../domain/goals';
import { TEXT_LIMITS } from '../domain/limits';
import { t } from '../i18n';
import { buildNumberSchema, buildOptionalTextSchema, buildRequiredTextSchema } from './schemas';

export const MAX_ENTRY_AGE_DAYS = 365;

function buildAmountSchema({ decimalPlaces, emptyMessage, min }) {
  const rangeMessage = t('common.number.outOfRange', { max: formatNumber(MAX_GOAL_VALUE), min });

  return buildNumberSchema({ decimalPlaces, emptyMessage, max: MAX_GOAL_VALUE, min, rangeMessage });
}

/** The Date of an `EntryDateField` to YYYY-MM-DD. `storedDate` is valid at any age, so an old entry can be edited. */
function buildEntryDateSchema(getNow, storedDate) {
  return v.pipe(
    v.date(t('selfManagement.date.required')),
    v.transform(toCalendarDate),
    v.check((date) => date <= toCalendarDate(getNow()), t('selfManagement.date.inFuture')),
    v.check(
      (date) => date === storedDate || date >= addDays(getNow(), -MAX_ENTRY_AGE_DAYS),
      t('selfManagement.date.tooOld'),
    ),
  );
}

export const goalSchema = v.lazy(({ decimalPlaces }) =>
  v.object({
    label: buildRequiredTextSchema(t('selfManagement.goalForm.labelRequired')),
    target: buildAmountSchema({
      decimalPlaces,
      emptyMessage: t('selfManagement.goalForm.targetRequired'),
      min: 10 ** -decimalPlaces,
    }),
    unit: buildRequiredTextSchema(t('selfManagement.goalForm.unitRequired'), MAX_UNIT_LENGTH),
    decimalPlaces: v.number(),
  }),
);

export function buildGoalEntrySchema({ decimalPlaces }, getNow, storedDate) {
  return v.object({
    date: buildEntryDateSchema(getNow, storedDate),
    value: buildAmountSchema({ decimalPlaces, emptyMessage: t('selfManagement.entryForm.valueRequired'), min: 0 }),
  });
}

export function buildDiaryEntrySchema(getNow, storedDate) {
  return v.pipe(
    v.object({
      date: buildEntryDateSchema(getNow, storedDate),
      symptoms: v.array(v.string()),
      otherSymptoms: v.pipe(
        buildOptionalTextSchema(TEXT_LIMITS.name),
        v.transform((text) => splitSymptoms(text ?? '')),
      ),
      severity: v.number(t('selfManagement.diaryForm.severityRequired')),
      text: buildOptionalTextSchema(TEXT_LIMITS.freeText),
    }),
    v.forward(
      v.check(
        ({ otherSymptoms, symptoms }) => symptoms.length + otherSymptoms.length <= MAX_SYMPTOM_COUNT,
        t('selfManagement.diaryForm.tooManySymptoms', { count: MAX_SYMPTOM_COUNT }),
      ),
      ['otherSymptoms'],
    ),
    v.transform(({ otherSymptoms, symptoms, text, ...entry }) => ({
      ...entry,
      symptoms: [...new Set([...symptoms, ...otherSymptoms])],
      text: text ?? '',
    })),
  );
}
