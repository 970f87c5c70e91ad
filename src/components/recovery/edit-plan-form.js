import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import * as v from 'valibot';

import { FormScreen } from '..';
import { buildProcedureDateSchema, planContentEntries, toPlanContentValues } from '../../forms/recovery-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { useUpdateRecoveryPlanMutation } from '../../store/api/recovery-api';
import { PlanContentFields, ProcedureDateField } from './plan-content-fields';

export function EditPlanForm({ plan }) {
  const navigation = useNavigation();
  const { getNow } = useRuntime();
  const { showToast } = useFeedback();
  const [updatePlan] = useUpdateRecoveryPlanMutation();
  // Kept from the first render: the server refuses the save if a colleague has edited the plan since.
  const [{ id, patientId, version }] = useState(plan);
  const form = useAppForm({
    defaultValues: { ...toPlanContentValues(plan), procedureDate: moment(plan.procedureDate).toDate() },
    onSubmit: (values) => updatePlan({ ...values, id, patientId, version }).unwrap(),
    onSuccess() {
      showToast(t('recovery.editor.planSaved'));
      navigation.goBack();
    },
    schema: v.object({ ...planContentEntries, procedureDate: buildProcedureDateSchema(getNow()) }),
  });

  return (
    <FormScreen
      form={form}
      hasCard={false}
      patientId={patientId}
      submitLabel={t('recovery.editor.savePlan')}
      title={t('recovery.editor.editPlanTitle')}
    >
      <PlanContentFields form={form} notice={t('recovery.editor.editPlanNotice')}>
        <ProcedureDateField control={form.control} />
      </PlanContentFields>
    </FormScreen>
  );
}
