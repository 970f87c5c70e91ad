import * as v from 'valibot';

import { countDaysBetween, toCalendarDate } from '../domain/dates';
import { TEXT_LIMITS } from '../domain/limits';
import { t } from '../i18n';
import { buildNumberSchema, buildOptionalTextSchema, buildRequiredTextSchema } from './schemas';

export const MAX_MILESTONE_COUNT = 100;

const MAX_PROCEDURE_DISTANCE_DAYS = 10 * 365;

const milestoneSchema = v.pipe(
  v.object({
    dayOffset: buildNumberSchema({
      decimalPlaces: 0,
      emptyMessage: t('recovery.editor.dayRequired'),
      max: 1_095,
      min: -365,
    }),
    guidance: buildOptionalTextSchema(TEXT_LIMITS.freeText),
    // Not `id`, which useFieldArray uses for its own keys.
    milestoneId: v.optional(v.string()),
    title: buildRequiredTextSchema(t('recovery.editor.titleRequired')),
  }),
  v.transform(({ guidance, milestoneId, ...milestone }) => ({
    ...milestone,
    guidance: guidance ?? '',
    id: milestoneId,
  })),
);

/** The fields that a plan and a template share. */
export const planContentEntries = {
  milestones: v.array(milestoneSchema),
  procedureName: buildRequiredTextSchema(t('recovery.editor.nameRequired')),
};

/** A Date to YYYY-MM-DD. The distance limit catches a mistyped year. */
export function buildProcedureDateSchema(now) {
  return v.pipe(
    v.date(t('recovery.editor.dateRequired')),
    v.check(
      (date) => Math.abs(countDaysBetween(now, date)) <= MAX_PROCEDURE_DISTANCE_DAYS,
      t('recovery.editor.checkYear'),
    ),
    v.transform(toCalendarDate),
  );
}

export function toMilestoneValues({ dayOffset = '', guidance = '', id, title = '' } = {}) {
  return { dayOffset: String(dayOffset), guidance, milestoneId: id, title };
}

export function toPlanContentValues({ milestones = [undefined], procedureName = '' } = {}) {
  return { milestones: milestones.map((milestone) => toMilestoneValues(milestone)), procedureName };
}
