import { Chip } from '..';
import { isTargetMet } from '../../domain/goals';
import { t } from '../../i18n';

export function PendingChip() {
  return <Chip icon="clock-outline" label={t('common.waitingToSend')} />;
}

/** The status of one day of a goal. Renders nothing for a sent total below the target. */
export function GoalStatusChip({ progress }) {
  if (progress.isPending) {
    return <PendingChip />;
  }
  return isTargetMet(progress) ? <Chip icon="check" label={t('selfManagement.goals.met')} tone="success" /> : null;
}
