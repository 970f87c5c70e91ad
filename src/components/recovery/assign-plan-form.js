import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Card, FormScreen, Row, SectionHeading, Stack, Text } from '..';
import { buildProcedureDateSchema } from '../../forms/recovery-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useLayout } from '../../hooks/use-layout';
import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { useAssignRecoveryPlanMutation } from '../../store/api/recovery-api';
import { LibraryChoiceField } from '../library/library-choice-field';
import { describeTemplate } from './descriptions';
import { ProcedureDateField } from './plan-content-fields';
import { TemplateTimeline } from './recovery-library-tab';

export function AssignPlanForm({ patientId, templates }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { showToast } = useFeedback();
  const [assignPlan] = useAssignRecoveryPlanMutation();
  const dateSchema = buildProcedureDateSchema(useNow());
  const form = useAppForm({
    defaultValues: { procedureDate: null, templateId: null },
    onSubmit: (values) => assignPlan({ ...values, patientId }).unwrap(),
    onSuccess() {
      showToast(t('recovery.assign.assigned'));
      navigation.goBack();
    },
    schema: v.object({ procedureDate: dateSchema, templateId: v.string(t('recovery.assign.templateRequired')) }),
  });
  const { procedureDate, templateId } = useWatch({ control: form.control });
  const Columns = isWide ? Row : Stack;
  const options = templates.map((template) => ({
    description: describeTemplate(template),
    label: template.procedureName,
    value: template.id,
  }));

  return (
    <FormScreen
      form={form}
      hasCard={false}
      patientId={patientId}
      submitLabel={t('recovery.record.assign')}
      title={t('recovery.assign.title')}
    >
      <Columns align={isWide ? 'flex-start' : undefined} gap="xl">
        <Card gap="lg" style={isWide ? styles.fieldColumn : null}>
          <LibraryChoiceField
            control={form.control}
            label={t('recovery.assign.template')}
            name="templateId"
            options={options}
            textKey="recovery.library"
          />
          <ProcedureDateField control={form.control} />
        </Card>
        {templateId ? (
          <Stack fill={isWide} gap="md">
            <Stack>
              <SectionHeading title={t('recovery.editor.milestones')} />
              <Text variant="detail">{t('recovery.assign.previewHint')}</Text>
            </Stack>
            <TemplateTimeline
              procedureDate={v.is(dateSchema, procedureDate) ? procedureDate : undefined}
              templateId={templateId}
            />
          </Stack>
        ) : null}
      </Columns>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fieldColumn: { width: 400 },
});
