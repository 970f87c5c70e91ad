import { EmptyState, QueryState, Screen } from '../../components';
import { LibraryGate } from '../../components/library/library-gate';
import { AssignPlanForm } from '../../components/recovery/assign-plan-form';
import { EditPlanForm } from '../../components/recovery/edit-plan-form';
import { NewTemplateButton } from '../../components/recovery/recovery-library-tab';
import { t } from '../../i18n';
import { useListRecoveryPlansQuery, useListRecoveryTemplatesQuery } from '../../store/api/recovery-api';

function AssignPlanScreen({ patientId }) {
  const query = useListRecoveryTemplatesQuery();

  return query.currentData?.length > 0 ? (
    <AssignPlanForm patientId={patientId} templates={query.currentData} />
  ) : (
    <LibraryGate
      CreateButton={NewTemplateButton}
      icon="walk"
      patientId={patientId}
      query={query}
      textKey="recovery.library"
      title={t('recovery.assign.title')}
    />
  );
}

function EditPlanScreen({ patientId, planId }) {
  const query = useListRecoveryPlansQuery(patientId);
  const plan = query.currentData?.find(({ id }) => id === planId);

  return plan ? (
    <EditPlanForm key={planId} plan={plan} />
  ) : (
    <Screen patientId={patientId} title={t('recovery.editor.editPlanTitle')}>
      <QueryState query={query}>
        <EmptyState icon="walk" title={t('recovery.record.emptyTitle')} />
      </QueryState>
    </Screen>
  );
}

/** Edits the plan `planId`, or without one assigns a plan. */
export function RecoveryPlanFormScreen({ route: { params } }) {
  return params.planId ? <EditPlanScreen {...params} /> : <AssignPlanScreen {...params} />;
}
