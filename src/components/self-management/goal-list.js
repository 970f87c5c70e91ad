import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, CardList, Icon, ListRow, Row, SectionHeading, Stack, Text, Touchable } from '..';
import { toCalendarDate } from '../../domain/dates';
import { formatGoalAmount, getGoalProgress, isCounterGoal } from '../../domain/goals';
import { useAction } from '../../hooks/use-action';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { buildGoalEntryItem } from '../../sync/self-management-items';
import { sizes, spacing } from '../../theme';
import { TodayProgress } from './goal-progress';
import { GoalStatusChip } from './status-chips';
import { WeekStrip } from './week-strip';

function RecordActions({ goal, today }) {
  const navigation = useNavigation();
  const { queue } = useRuntime();
  const [incrementTotal] = useAction(() =>
    queue.enqueue(buildGoalEntryItem(goal, { date: today, value: getGoalProgress(goal, today).value + 1 })),
  );
  const getButtonProps = (key) => ({
    accessibilityLabel: t(`selfManagement.goals.${key}Label`, { label: goal.label }),
    isCompact: true,
    label: t(`selfManagement.goals.${key}`),
    style: styles.action,
    variant: 'tonal',
  });

  return (
    <Row wrap gap="sm">
      <Button
        {...getButtonProps('record')}
        onPress={() => navigation.navigate(ROUTES.goalEntryForm, { goalId: goal.id })}
      />
      {isCounterGoal(goal) ? <Button {...getButtonProps('addOne')} icon="plus" onPress={incrementTotal} /> : null}
    </Row>
  );
}

function GoalCard({ goal, onOpen, today }) {
  const { isClinician } = useLayout();

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('selfManagement.goals.historyLabel', { label: goal.label })}
        style={styles.title}
        onPress={onOpen}
      >
        <Row fill wrap justify="space-between" style={styles.titleText}>
          <Text variant="strong">{goal.label}</Text>
          <GoalStatusChip progress={getGoalProgress(goal, today)} />
        </Row>
        <Icon color="outline" name="chevron-right" />
      </Touchable>
      <Stack gap="md">
        <TodayProgress goal={goal} today={today} />
        <WeekStrip goal={goal} today={today} />
        {isClinician ? null : <RecordActions goal={goal} today={today} />}
      </Stack>
    </Card>
  );
}

/** A card for each active goal, then the ended ones. A clinician passes `patientId`. */
export function GoalList({ goals, patientId }) {
  const navigation = useNavigation();
  const today = toCalendarDate(useNow());
  const endedGoals = goals.filter((goal) => !goal.active);
  const openGoal = (goal) => navigation.navigate(ROUTES.goal, { goalId: goal.id, patientId });

  return (
    <Stack gap="md">
      {goals
        .filter((goal) => goal.active)
        .map((goal) => (
          <GoalCard key={goal.id} goal={goal} today={today} onOpen={() => openGoal(goal)} />
        ))}
      {endedGoals.length > 0 ? (
        <>
          <SectionHeading title={t('selfManagement.goals.past')} />
          <CardList>
            {endedGoals.map((goal) => (
              <ListRow
                key={goal.id}
                subtitle={t('selfManagement.goals.dailyTarget', { amount: formatGoalAmount(goal.target, goal) })}
                title={goal.label}
                onPress={() => openGoal(goal)}
              />
            ))}
          </CardList>
        </>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  card: { paddingTop: spacing.xs },
  title: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, minHeight: sizes.touchTarget },
  titleText: { columnGap: spacing.sm, paddingVertical: spacing.xs },
});
