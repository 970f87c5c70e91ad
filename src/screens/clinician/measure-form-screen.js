import { EmptyState, QueryState, Screen } from '../../components';
import { EditMeasureForm, NewMeasureForm } from '../../components/readings-review/measure-forms';
import { t } from '../../i18n';
import { useListMeasureAssignmentsQuery } from '../../store/api/monitoring-api';
import { useListMeasureTypesQuery } from '../../store/api/readings-review-api';

/** Assigns a measure, or with `assignmentId` edits one. */
export function MeasureFormScreen({ route: { params } }) {
  const { assignmentId, patientId } = params;
  const assignmentQuery = useListMeasureAssignmentsQuery(patientId);
  const typeQuery = useListMeasureTypesQuery(undefined, { skip: Boolean(assignmentId) });
  const assignments = assignmentQuery.currentData?.items;
  const definitions = typeQuery.currentData?.items;
  const assignment = assignments?.find(({ id }) => id === assignmentId);

  if (assignment) {
    return <EditMeasureForm key={assignment.id} assignment={assignment} />;
  }
  if (assignments && definitions) {
    return <NewMeasureForm assignments={assignments} definitions={definitions} patientId={patientId} />;
  }
  return (
    <Screen patientId={patientId} title={t(assignmentId ? 'readingsReview.form.editTitle' : 'readingsReview.assign')}>
      <QueryState query={assignments && !assignmentId ? typeQuery : assignmentQuery}>
        <EmptyState icon="help" title={t('readingsReview.form.notFound')} tone="neutral" />
      </QueryState>
    </Screen>
  );
}
