import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, Divider, Row, Stack, Text } from '..';
import { formatGoalAmount, getGoalProgress } from '../../domain/goals';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { useUpdateGoalMutation } from '../../store/api/self-management-api';
import { TodayProgress } from './goal-progress';
import { GoalStatusChip } from './status-chips';
import { WeekStrip } from './week-strip';

function describeAuthor({ createdBy, createdByName, patientId }, userId) {
  if (createdBy === userId) {
    return t('selfManagement.goals.setByYou');
  }
  return createdBy === patientId
    ? t('selfManagement.goals.setByPatient')
    : t('selfManagement.goals.setBy', { name: createdByName });
}

function GoalActions({ goal, patientId }) {
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const [updateGoal] = useUpdateGoalMutation();

  const [endGoal, isEnding] = useAction(async () => {
    const isConfirmed = await confirm({
      confirmLabel: t('selfManagement.goals.end'),
      isDestructive: true,
      message: t('selfManagement.goals.endMessage'),
      title: t('selfManagement.goals.endTitle'),
    });

    if (isConfirmed) {
      await updateGoal({ active: false, goalId: goal.id }).unwrap();
      showToast(t('selfManagement.goals.endDone'));
      navigation.goBack();
    }
  });

  const [restartGoal, isRestarting] = useAction(async () => {
    await updateGoal({ active: true, goalId: goal.id }).unwrap();
    showToast(t('selfManagement.goals.restartDone'));
  });

  return goal.active ? (
    <Row wrap gap="sm" justify="space-between">
      <Button
        isCompact
        icon="pencil-outline"
        label={t('selfManagement.goals.edit')}
        variant="link"
        onPress={() => navigation.navigate(ROUTES.goalForm, { goalId: goal.id, patientId })}
      />
      <Button
        isCompact
        isLoading={isEnding}
        label={t('selfManagement.goals.end')}
        variant="dangerText"
        onPress={endGoal}
      />
    </Row>
  ) : (
    <Button
      isCompact
      icon="restart"
      isLoading={isRestarting}
      label={t('selfManagement.goals.restart')}
      variant="link"
      onPress={restartGoal}
    />
  );
}

/** The target, its author and today's progress, with the actions that this user may take. */
export function GoalSummary({ goal, patientId, today }) {
  const user = useUser();
  const canEdit = user.role === 'clinician' || goal.createdBy === user.id;

  return (
    <Card gap="md" style={styles.card}>
      <Row wrap align="flex-start" gap="sm" justify="space-between">
        <Stack style={styles.target}>
          <Text variant="strong">
            {t('selfManagement.goals.dailyTarget', { amount: formatGoalAmount(goal.target, goal) })}
          </Text>
          <Text variant="detail">{describeAuthor(goal, user.id)}</Text>
        </Stack>
        {goal.active ? (
          <GoalStatusChip progress={getGoalProgress(goal, today)} />
        ) : (
          <Chip icon="flag-checkered" label={t('selfManagement.goals.ended')} />
        )}
      </Row>
      {goal.active ? (
        <>
          <TodayProgress goal={goal} today={today} />
          <WeekStrip goal={goal} today={today} />
        </>
      ) : null}
      {canEdit ? (
        <>
          <Divider />
          <GoalActions goal={goal} patientId={patientId} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, target: { maxWidth: '100%' } });
