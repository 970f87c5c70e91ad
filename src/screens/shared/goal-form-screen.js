import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';

import { Button, ChoiceField, Field, FormScreen, Row, Text, TextField } from '../../components';
import { GoalLoader } from '../../components/self-management/goal-loader';
import { goalSchema } from '../../forms/self-management-schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useCreateGoalMutation, useUpdateGoalMutation } from '../../store/api/self-management-api';

const TEMPLATES = Object.values(t('selfManagement.goalForm.templates', { returnObjects: true }));
const PRECISION_OPTIONS = [
  { label: t('selfManagement.goalForm.wholeNumbers'), value: 0 },
  { label: t('selfManagement.goalForm.decimals'), value: 2 },
];

// A suggestion has no target: what is safe differs from one patient to the next.
function Suggestions({ form }) {
  function applyTemplate(template) {
    Object.entries({ ...template, decimalPlaces: 0 }).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );
    form.setFocus('target');
  }

  return (
    <Field label={t('selfManagement.goalForm.suggestions')}>
      <Row wrap gap="sm">
        {TEMPLATES.map((template) => (
          <Button
            key={template.label}
            isCompact
            label={template.label}
            variant="tonal"
            onPress={() => applyTemplate(template)}
          />
        ))}
      </Row>
    </Field>
  );
}

function GoalForm({ goal, navigation, patientId }) {
  const user = useUser();
  const { showToast } = useFeedback();
  const [createGoal] = useCreateGoalMutation();
  const [updateGoal] = useUpdateGoalMutation();
  // One id for the life of the form, so that Retry after a lost response cannot store two goals.
  const [id] = useState(() => uuid.v4());
  const { decimalPlaces = 0, label = '', target = '', unit = '' } = goal ?? {};
  const form = useAppForm({
    defaultValues: { decimalPlaces, label, target: String(target), unit },
    onSubmit: (values) =>
      goal
        ? updateGoal({ goalId: goal.id, label: values.label, target: values.target }).unwrap()
        : createGoal({ ...values, id, patientId: patientId ?? user.id }).unwrap(),
    onSuccess() {
      showToast(t('selfManagement.goalForm.saved'));
      navigation.goBack();
    },
    schema: goalSchema,
  });
  const hasDecimals = useWatch({ control: form.control, name: 'decimalPlaces' }) > 0;
  const getFieldProps = (name) => ({ control: form.control, label: t(`selfManagement.goalForm.${name}`), name });
  const targetProps = { ...getFieldProps('target'), inputMode: hasDecimals ? 'decimal' : 'numeric' };
  const addTitle = t(patientId ? 'selfManagement.goals.set' : 'selfManagement.goals.add');

  return (
    <FormScreen
      form={form}
      patientId={patientId}
      submitLabel={t('selfManagement.goalForm.save')}
      title={goal ? t('selfManagement.goals.edit') : addTitle}
    >
      {goal ? null : <Suggestions form={form} />}
      <TextField {...getFieldProps('label')} />
      {goal ? (
        <TextField {...targetProps} hint={t('selfManagement.goalForm.targetHint')} unit={unit} />
      ) : (
        <>
          <Row wrap align="flex-start" gap="lg">
            <TextField {...targetProps} style={styles.halfField} />
            <TextField
              {...getFieldProps('unit')}
              autoCapitalize="none"
              hint={t('selfManagement.goalForm.unitHint')}
              style={styles.halfField}
            />
          </Row>
          <ChoiceField {...getFieldProps('decimalPlaces')} isInline options={PRECISION_OPTIONS} />
        </>
      )}
      {patientId ? null : <Text variant="detail">{t('selfManagement.goalForm.patientHint')}</Text>}
    </FormScreen>
  );
}

export function GoalFormScreen({ navigation, route: { params: { goalId, patientId } = {} } }) {
  const renderForm = (goal) => <GoalForm goal={goal} navigation={navigation} patientId={patientId} />;

  return goalId ? (
    <GoalLoader goalId={goalId} patientId={patientId}>
      {renderForm}
    </GoalLoader>
  ) : (
    renderForm()
  );
}

const styles = StyleSheet.create({ halfField: { flexBasis: 150, flexGrow: 1 } });
