import { useSelector } from 'react-redux';

import { computeProgress, getRecoveryDay, toInlineName } from '../domain/recovery';
import { t } from '../i18n';
import { selectRecoveryPlan } from '../store/recovery-slice';
import { useNow } from './use-now';

const CAPTION_KEYS = { '-1': 'before', 0: 'today', 1: 'after' };

/** `{ percentage, caption }` of the patient's plan, such as "Day 16 after your knee replacement"; null without one. */
export function useRecoverySummary() {
  const plan = useSelector(selectRecoveryPlan);
  const now = useNow();

  if (!plan) {
    return null;
  }

  const day = getRecoveryDay(plan, now);
  const values = { count: Math.abs(day), procedure: toInlineName(plan.procedureName) };

  return {
    caption: t(`recovery.captions.${CAPTION_KEYS[Math.sign(day)]}`, values),
    percentage: computeProgress(plan).percentage,
  };
}
