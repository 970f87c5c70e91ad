import { EmptyState, QueryState, Screen } from '..';
import { useGoals } from '../../hooks/use-self-management';
import { t } from '../../i18n';

/** Calls `children` with the goal, or shows why there is none. A clinician passes `patientId`. */
export function GoalLoader({ children, goalId, patientId }) {
  const { isLoaded, items, query } = useGoals(patientId);
  const goal = query.error?.kind === 'refusal' ? undefined : items.find(({ id }) => id === goalId);

  return goal ? (
    children(goal)
  ) : (
    <Screen patientId={patientId} title={t('selfManagement.goals.goal')}>
      <QueryState hasData={isLoaded} query={query}>
        <EmptyState icon="flag-outline" title={t('selfManagement.goals.goneTitle')} tone="neutral" />
      </QueryState>
    </Screen>
  );
}
