import { computeProgress } from '../../domain/recovery';
import { t } from '../../i18n';

/** "Day 16", "3 days before" */
export function describeDay(day) {
  return t(day < 0 ? 'recovery.daysBefore' : 'recovery.day', { count: Math.abs(day) });
}

/** "4 of 8 milestones done" */
export function describeCompletion(plan) {
  const { completedCount } = computeProgress(plan);

  return t('recovery.completedCount', { completedCount, count: plan.milestones.length });
}

export function describeTemplate({ lastDayOffset, milestoneCount }) {
  return [
    t('recovery.milestoneCount', { count: milestoneCount }),
    lastDayOffset > 0 ? t('recovery.library.lastDay', { day: lastDayOffset }) : null,
  ]
    .filter(Boolean)
    .join(' · ');
}
