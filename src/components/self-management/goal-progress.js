import { StyleSheet } from 'react-native';

import { ProgressBar, Row, Stack, Text } from '..';
import { formatNumber } from '../../domain/format-number';
import { computeGoalPercentage, formatGoalAmount, getGoalProgress, isTargetMet } from '../../domain/goals';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** "1,400 of 2,000 steps" */
export function describeProgress(goal, { target, value }) {
  return t('selfManagement.goals.progress', { amount: formatGoalAmount(target, goal), value: formatNumber(value) });
}

export function GoalProgressBar({ goal, progress }) {
  return (
    <ProgressBar
      color={isTargetMet(progress) ? 'success' : 'primary'}
      label={t('selfManagement.goals.progressLabel', { label: goal.label })}
      percentage={computeGoalPercentage(progress)}
    />
  );
}

/** Today's total against the target. */
export function TodayProgress({ goal, today }) {
  const progress = getGoalProgress(goal, today);

  return (
    <Stack gap="sm">
      <Row wrap align="baseline" aria-live="polite" style={styles.total}>
        <Text variant="value">{formatNumber(progress.value)}</Text>
        <Text variant="detail">
          {t('selfManagement.goals.ofTarget', { amount: formatGoalAmount(progress.target, goal) })}
        </Text>
      </Row>
      <GoalProgressBar goal={goal} progress={progress} />
    </Stack>
  );
}

const styles = StyleSheet.create({ total: { columnGap: spacing.sm } });
