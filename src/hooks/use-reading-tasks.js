import { getDuePeriod, isMeasureDue, isMeasureDueAtNoon } from '../domain/due-tasks';
import { getMeasureIcon } from '../domain/readings';
import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';
import { useMeasures } from './use-measures';
import { useNow } from './use-now';

function buildTask({ assignment, readings }, now) {
  const period = getDuePeriod(assignment.frequency, now);

  return {
    actionLabel: t('home.add'),
    icon: getMeasureIcon(assignment.type),
    id: assignment.id,
    route: { name: ROUTES.addReading, params: { assignmentId: assignment.id } },
    subtitle: readings.length > 0 ? t(`home.periods.${period.name}`) : t('monitoring.noReadings'),
    title: assignment.label,
  };
}

/** Home's rows for the readings that are due, in the same form as `useQuestionnaireTasks`. */
export function useReadingTasks() {
  const now = useNow();
  const { isLoaded, measures, query } = useMeasures();

  return {
    hasMeasures: measures.length > 0,
    isDueAtNoon: measures.some((measure) => isMeasureDueAtNoon(measure, now)),
    isLoaded,
    query,
    tasks: measures.filter((measure) => isMeasureDue(measure, now)).map((measure) => buildTask(measure, now)),
  };
}
