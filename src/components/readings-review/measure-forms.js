import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField, FormScreen, Notice } from '..';
import { getMeasureIcon } from '../../domain/readings';
import { buildEditMeasureSchema, buildNewMeasureSchema, buildThresholdValues } from '../../forms/measure-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import {
  useCreateMeasureAssignmentMutation,
  useUpdateMeasureAssignmentMutation,
} from '../../store/api/readings-review-api';
import { CustomMeasureFields, MeasureSettingsFields } from './measure-fields';

const EMPTY_VALUES = { frequency: 'daily', label: '', maxValue: '', minValue: '', type: null, unit: '' };

function useShowMeasure() {
  const navigation = useNavigation();
  const { showToast } = useFeedback();

  return ({ id, patientId }, message) => {
    navigation.popTo(ROUTES.patientDetail, { assignmentId: id, patientId, tab: 'readings' });
    showToast(message);
  };
}

export function NewMeasureForm({ assignments, definitions, patientId }) {
  const showMeasure = useShowMeasure();
  const [createAssignment] = useCreateMeasureAssignmentMutation();
  const form = useAppForm({
    defaultValues: { ...EMPTY_VALUES, ...buildThresholdValues() },
    onSubmit: (values) => createAssignment({ ...values, patientId }).unwrap(),
    onSuccess: (assignment) =>
      showMeasure(assignment, t('readingsReview.form.assigned', { measure: assignment.label })),
    schema: buildNewMeasureSchema(definitions),
  });
  const { control } = form;
  const [selectedType, customUnit] = useWatch({ control, name: ['type', 'unit'] });
  const definition = definitions.find(({ type }) => type === selectedType);
  const options = definitions.map(({ label = t('readingsReview.form.custom'), type }) => ({
    disabled: type !== 'custom' && assignments.some((assignment) => assignment.active && assignment.type === type),
    icon: getMeasureIcon(type),
    label,
    value: type,
  }));

  // A threshold typed for one measure must never become another's.
  function clearThresholds(type) {
    if (type !== selectedType) {
      Object.entries(buildThresholdValues()).forEach(([name, value]) => form.setValue(name, value));
      form.clearErrors();
    }
  }

  return (
    <FormScreen
      form={form}
      patientId={patientId}
      submitLabel={t('readingsReview.assign')}
      title={t('readingsReview.assign')}
    >
      <ChoiceField
        isInline
        control={control}
        hint={options.some(({ disabled }) => disabled) ? t('readingsReview.form.alreadyAssignedHint') : null}
        label={t('readingsReview.form.type')}
        name="type"
        options={options}
        onChange={clearThresholds}
      />
      {selectedType === 'custom' ? <CustomMeasureFields control={control} /> : null}
      {definition ? <MeasureSettingsFields control={control} definition={{ unit: customUnit, ...definition }} /> : null}
    </FormScreen>
  );
}

export function EditMeasureForm({ assignment: currentAssignment }) {
  const [assignment] = useState(currentAssignment);
  const { frequency, id: assignmentId, label, patientId } = assignment;
  const showMeasure = useShowMeasure();
  const [updateAssignment] = useUpdateMeasureAssignmentMutation();

  // Only what was edited is sent, so a colleague's change to another field since the form opened is kept.
  async function saveChanges(values) {
    const changedEntries = Object.entries(values).filter(([name, value]) => value !== assignment[name]);

    if (changedEntries.length > 0) {
      await updateAssignment({ assignmentId, changes: Object.fromEntries(changedEntries), patientId }).unwrap();
    }
  }

  const form = useAppForm({
    defaultValues: { frequency, ...buildThresholdValues(assignment) },
    onSubmit: saveChanges,
    onSuccess: () => showMeasure(assignment, t('readingsReview.form.saved')),
    schema: buildEditMeasureSchema(assignment),
  });

  return (
    <FormScreen form={form} patientId={patientId} submitLabel={t('common.save')} title={label}>
      <MeasureSettingsFields control={form.control} definition={assignment} />
      <Notice message={t('readingsReview.form.editHint')} />
    </FormScreen>
  );
}
