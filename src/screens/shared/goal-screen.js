import { useMemo } from 'react';

import { Button, EmptyState, ListRow, Row, Screen, SectionHeading, Stack, VirtualList } from '../../components';
import { GoalChart } from '../../components/self-management/goal-chart';
import { GoalLoader } from '../../components/self-management/goal-loader';
import { describeProgress } from '../../components/self-management/goal-progress';
import { GoalSummary } from '../../components/self-management/goal-summary';
import { OlderEntriesFooter } from '../../components/self-management/older-entries-footer';
import { GoalStatusChip } from '../../components/self-management/status-chips';
import { formatRelativeDay, toCalendarDate } from '../../domain/dates';
import { mergeGoalEntries } from '../../domain/goals';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useOlderEntries } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useListOlderGoalEntriesInfiniteQuery } from '../../store/api/self-management-api';

function GoalOverview({ goal, patientId, today }) {
  const { isWide } = useLayout();
  const Container = isWide ? Row : Stack;
  const hasEntries = goal.entries.length > 0;

  return (
    <>
      <Container align="stretch" gap="md">
        <Stack fill={isWide}>
          <GoalSummary goal={goal} patientId={patientId} today={today} />
        </Stack>
        <Stack fill={isWide}>{hasEntries ? <GoalChart goal={goal} today={today} /> : null}</Stack>
      </Container>
      {hasEntries ? <SectionHeading title={t('selfManagement.goals.history')} /> : null}
    </>
  );
}

function GoalDetail({ goal, navigation, patientId }) {
  const { isClinician } = useLayout();
  const today = toCalendarDate(useNow());
  const older = useOlderEntries(useListOlderGoalEntriesInfiniteQuery, {
    goalId: goal.id,
    patientId: goal.patientId,
    to: goal.olderEntriesDate,
  });
  const entries = useMemo(() => mergeGoalEntries([...older.entries, ...goal.entries]), [goal.entries, older.entries]);
  const canRecord = !isClinician && goal.active;
  const openForm = (date) => navigation.navigate(ROUTES.goalEntryForm, { date, goalId: goal.id });

  return (
    <Screen
      footer={canRecord ? <Button icon="plus" label={t('selfManagement.goals.record')} onPress={openForm} /> : null}
      isScrollable={false}
      patientId={patientId}
      title={goal.label}
    >
      <VirtualList
        empty={<EmptyState icon="chart-line" title={t('selfManagement.goals.noEntries')} />}
        footer={older.hasMore ? <OlderEntriesFooter older={older} /> : null}
        getKey={(entry) => entry.date}
        header={<GoalOverview goal={goal} patientId={patientId} today={today} />}
        items={entries}
        renderItem={(entry) => (
          <ListRow
            subtitle={formatRelativeDay(entry.date, today)}
            title={describeProgress(goal, entry)}
            trailing={<GoalStatusChip progress={entry} />}
            onPress={canRecord && goal.entries.includes(entry) ? () => openForm(entry.date) : undefined}
          />
        )}
        onEndReached={older.error ? undefined : older.loadMore}
      />
    </Screen>
  );
}

export function GoalScreen({ navigation, route: { params } }) {
  return (
    <GoalLoader goalId={params.goalId} patientId={params.patientId}>
      {(goal) => <GoalDetail goal={goal} navigation={navigation} patientId={params.patientId} />}
    </GoalLoader>
  );
}
