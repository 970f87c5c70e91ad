import { useMeasures } from '../../hooks/use-measures';
import { t } from '../../i18n';
import { Screen } from '../screen';
import { QueryState } from '../states';

/** Calls `children` with the cached measure. Just after sign-in the cache is empty, so it shows the request's state. */
export function MeasureLoader({ assignmentId, children }) {
  const { measures, query } = useMeasures();
  const measure = measures.find(({ assignment }) => assignment.id === assignmentId);

  return measure ? (
    children(measure)
  ) : (
    <Screen title={t('navigation.monitoring')}>
      <QueryState hasData={false} query={query} />
    </Screen>
  );
}
