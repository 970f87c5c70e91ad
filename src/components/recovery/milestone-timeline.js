import { Button, Chip, Dialog, Stack } from '..';
import { findCurrentMilestone, getRecoveryDay } from '../../domain/recovery';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { sizes } from '../../theme';
import { DoneChip, MilestoneSummaryCard } from './milestone-card';
import { TimelineItem } from './timeline-item';

/** The read-only timeline of a plan, or of a template with an optional `procedureDate`. Only a plan shows ticks. */
export function MilestoneTimeline({ plan }) {
  const now = useNow();
  const { milestones, patientId, procedureDate } = plan;
  const day = patientId ? getRecoveryDay(plan, now) : -Infinity;
  const currentMilestone = patientId && !plan.endedAt ? findCurrentMilestone(plan, day) : null;

  function renderStatus({ completedAt, dayOffset }) {
    if (completedAt) {
      return <DoneChip completedAt={completedAt} now={now} />;
    }
    return dayOffset < day ? <Chip icon="clock-outline" label={t('recovery.record.notTicked')} /> : null;
  }

  return (
    <Stack gap="md">
      {milestones.map((milestone, index) => (
        <TimelineItem
          key={milestone.id ?? index}
          isCurrent={milestone === currentMilestone}
          isDone={Boolean(milestone.completedAt)}
          isFirst={index === 0}
          isLast={index === milestones.length - 1}
        >
          <MilestoneSummaryCard
            isCurrent={milestone === currentMilestone}
            milestone={milestone}
            now={now}
            procedureDate={procedureDate}
            status={renderStatus(milestone)}
          />
        </TimelineItem>
      ))}
    </Stack>
  );
}

export function TimelineDialog({ children, onClose, title }) {
  const closeButton = <Button label={t('common.close')} variant="secondary" onPress={onClose} />;

  return (
    <Dialog actions={closeButton} title={title} width={sizes.formWidth} onDismiss={onClose}>
      {children}
    </Dialog>
  );
}
