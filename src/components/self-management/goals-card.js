import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, CardList, ListRow, SectionHeading, Stack } from '..';
import { toCalendarDate } from '../../domain/dates';
import { getGoalProgress, isTargetMet } from '../../domain/goals';
import { useNow } from '../../hooks/use-now';
import { useGoals } from '../../hooks/use-self-management';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme';
import { NewGuidesCard } from '../resources/new-guides-card';
import { describeProgress, GoalProgressBar } from './goal-progress';

const MAX_ROW_COUNT = 3;

function GoalRow({ goal, today }) {
  const navigation = useNavigation();
  const progress = getGoalProgress(goal, today);
  const isMet = isTargetMet(progress);
  const details = [
    describeProgress(goal, progress),
    isMet && t('selfManagement.goals.met'),
    progress.isPending && t('common.waitingToSend'),
  ];

  return (
    <ListRow
      icon={isMet ? 'check' : 'flag-outline'}
      subtitle={details.filter(Boolean).join(' · ')}
      title={goal.label}
      tone={isMet ? 'success' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.goalEntryForm, { goalId: goal.id })}
    >
      <Stack aria-hidden style={styles.bar}>
        <GoalProgressBar goal={goal} progress={progress} />
      </Stack>
    </ListRow>
  );
}

function TodayGoals() {
  const navigation = useNavigation();
  const today = toCalendarDate(useNow());
  const goals = useGoals().items.filter((goal) => goal.active);

  return goals.length > 0 ? (
    <Stack>
      <SectionHeading
        title={t('selfManagement.goals.homeTitle')}
        trailing={
          <Button
            isCompact
            accessibilityLabel={t('selfManagement.goals.seeAllLabel')}
            label={t('selfManagement.goals.seeAll')}
            variant="link"
            onPress={() => navigation.navigate(ROUTES.selfManagement, { section: 'goals' })}
          />
        }
      />
      <CardList>
        {goals.slice(0, MAX_ROW_COUNT).map((goal) => (
          <GoalRow key={goal.id} goal={goal} today={today} />
        ))}
      </CardList>
    </Stack>
  ) : null;
}

/** Self-management on Home: new guides, then today's goals. Renders nothing when there are neither. */
export function GoalsCard() {
  return (
    <>
      <NewGuidesCard />
      <TodayGoals />
    </>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs } });
