import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardList,
  Divider,
  EmptyState,
  ListRow,
  QueryState,
  Row,
  ScrollBody,
  SectionHeading,
  Stack,
  Text,
} from '..';
import { formatDate, formatFullDate } from '../../domain/dates';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useEndRecoveryPlanMutation, useListRecoveryPlansQuery } from '../../store/api/recovery-api';
import { describeCompletion } from './descriptions';
import { MilestoneTimeline, TimelineDialog } from './milestone-timeline';
import { PlanSummary } from './plan-summary';

const findActivePlan = (plans) => plans.find(({ endedAt }) => !endedAt);

function PlanButton({ patient }) {
  const navigation = useNavigation();
  const { currentData: plans } = useListRecoveryPlansQuery(patient.id);
  const planId = plans && findActivePlan(plans)?.id;

  return plans ? (
    <Button
      isCompact
      icon={planId ? 'pencil-outline' : 'plus'}
      label={t(planId ? 'recovery.record.edit' : 'recovery.record.assign')}
      onPress={() => navigation.navigate(ROUTES.recoveryPlanForm, { patientId: patient.id, ...(planId && { planId }) })}
    />
  ) : null;
}

function ActivePlanSummary({ now, plan }) {
  const { confirm, showToast } = useFeedback();
  const [endRecoveryPlan] = useEndRecoveryPlanMutation();
  const label = t('recovery.record.end');
  const [endPlan] = useAction(async () => {
    const message = t('recovery.record.endMessage');

    if (await confirm({ confirmLabel: label, isDestructive: true, message, title: t('recovery.record.endTitle') })) {
      await endRecoveryPlan(plan).unwrap();
      showToast(t('recovery.record.ended'));
    }
  });

  return (
    <PlanSummary now={now} plan={plan}>
      <Divider />
      <Row gap="sm" justify="space-between">
        <Text variant="detail">{t('recovery.record.procedureOn', { date: formatFullDate(plan.procedureDate) })}</Text>
        <Button isCompact label={label} variant="dangerText" onPress={endPlan} />
      </Row>
    </PlanSummary>
  );
}

function EarlierPlans({ now, plans }) {
  const [openPlan, setOpenPlan] = useState(null);

  return (
    <Stack gap="md">
      <SectionHeading title={t('recovery.record.earlierPlans')} />
      <CardList>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            subtitle={`${t('recovery.record.endedOn', { date: formatDate(plan.endedAt, now) })} · ${describeCompletion(plan)}`}
            title={plan.procedureName}
            onPress={() => setOpenPlan(plan)}
          />
        ))}
      </CardList>
      {openPlan ? (
        <TimelineDialog title={openPlan.procedureName} onClose={() => setOpenPlan(null)}>
          <MilestoneTimeline plan={openPlan} />
        </TimelineDialog>
      ) : null}
    </Stack>
  );
}

function PlanList({ plans }) {
  const { isWide } = useLayout();
  const now = useNow();
  const plan = findActivePlan(plans);
  const endedPlans = plans.filter(({ endedAt }) => endedAt);
  const earlierPlans = endedPlans.length > 0 ? <EarlierPlans now={now} plans={endedPlans} /> : null;

  if (!plan) {
    return (
      <>
        <EmptyState icon="walk" message={t('recovery.record.emptyMessage')} title={t('recovery.record.emptyTitle')} />
        {earlierPlans}
      </>
    );
  }
  return isWide ? (
    <Row align="flex-start" gap="lg">
      <Stack gap="lg" style={styles.summaryColumn}>
        <ActivePlanSummary now={now} plan={plan} />
        {earlierPlans}
      </Stack>
      <Stack fill>
        <MilestoneTimeline plan={plan} />
      </Stack>
    </Row>
  ) : (
    <>
      <ActivePlanSummary now={now} plan={plan} />
      <MilestoneTimeline plan={plan} />
      {earlierPlans}
    </>
  );
}

function RecoveryRecord({ patient }) {
  const query = useListRecoveryPlansQuery(patient.id);

  return (
    <ScrollBody>
      <QueryState query={query}>{(plans) => <PlanList plans={plans} />}</QueryState>
    </ScrollBody>
  );
}

export const recoveryTab = { Action: PlanButton, Content: RecoveryRecord };

const styles = StyleSheet.create({
  summaryColumn: { width: 370 },
});
