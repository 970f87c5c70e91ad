import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, Notice, Screen, Text, VirtualList } from '../../components';
import { MilestoneCard } from '../../components/recovery/milestone-card';
import { PlanSummary } from '../../components/recovery/plan-summary';
import { TimelineItem } from '../../components/recovery/timeline-item';
import { countEarlierMilestones, findCurrentMilestone, getRecoveryDay } from '../../domain/recovery';
import { useAction } from '../../hooks/use-action';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { useGetActiveRecoveryPlanQuery } from '../../store/api/recovery-api';
import { buildTickItem, selectRecoveryPlan } from '../../store/recovery-slice';

function MilestoneRow({ isCurrent, milestone, now, plan }) {
  const { getNow, queue } = useRuntime();
  const [toggleMilestone] = useAction(() =>
    queue.enqueue(buildTickItem(plan.id, milestone, milestone.completedAt ? null : new Date(getNow()).toISOString())),
  );

  return (
    <TimelineItem
      isCurrent={isCurrent}
      isDone={Boolean(milestone.completedAt)}
      isFirst={milestone === plan.milestones[0]}
      isLast={milestone === plan.milestones.at(-1)}
      label={milestone.title}
      onToggle={toggleMilestone}
    >
      <MilestoneCard
        isCurrent={isCurrent}
        milestone={milestone}
        now={now}
        procedureDate={plan.procedureDate}
        onToggle={toggleMilestone}
      />
    </TimelineItem>
  );
}

function PlanTimeline({ plan }) {
  const now = useNow();
  const query = useGetActiveRecoveryPlanQuery(plan.patientId);
  // The count never grows while the screen is open, so a tick does not move the list.
  const [maxHiddenCount, setMaxHiddenCount] = useState(() => countEarlierMilestones(plan));
  const hiddenCount = Math.min(maxHiddenCount, countEarlierMilestones(plan));
  const currentMilestone = findCurrentMilestone(plan, getRecoveryDay(plan, now));

  const header = (
    <>
      <PlanSummary now={now} plan={plan} />
      {currentMilestone ? null : (
        <Notice message={t('recovery.completeMessage')} title={t('recovery.completeTitle')} tone="success" />
      )}
      {hiddenCount > 0 ? (
        <Button
          isCompact
          icon="chevron-up"
          label={t('recovery.showEarlier', { count: hiddenCount })}
          variant="tonal"
          onPress={() => setMaxHiddenCount(0)}
        />
      ) : null}
    </>
  );

  return (
    <VirtualList
      hasSeparateItems
      footer={<Text variant="detail">{t('recovery.advice')}</Text>}
      header={header}
      items={plan.milestones.slice(hiddenCount)}
      query={query}
      renderItem={(milestone) => (
        <MilestoneRow isCurrent={milestone === currentMilestone} milestone={milestone} now={now} plan={plan} />
      )}
    />
  );
}

export function RecoveryScreen() {
  const plan = useSelector(selectRecoveryPlan);

  return (
    <Screen isTab isScrollable={false} title={t('navigation.recovery')}>
      {plan ? <PlanTimeline key={plan.id} plan={plan} /> : null}
    </Screen>
  );
}
