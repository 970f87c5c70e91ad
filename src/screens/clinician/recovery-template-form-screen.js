import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import * as v from 'valibot';

import { FormScreen, QueryState, Screen } from '../../components';
import { PlanContentFields } from '../../components/recovery/plan-content-fields';
import { planContentEntries, toPlanContentValues } from '../../forms/recovery-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useGetRecoveryTemplateQuery, useSaveRecoveryTemplateMutation } from '../../store/api/recovery-api';

const schema = v.object(planContentEntries);

function TemplateForm({ navigation, teamId, template }) {
  const { showToast } = useFeedback();
  const [saveTemplate] = useSaveRecoveryTemplateMutation();
  // A refetch must not advance the version, or saving would overwrite the edit that caused it.
  const [target] = useState(template ? { id: template.id, version: template.version } : { teamId });
  const form = useAppForm({
    defaultValues: toPlanContentValues(template),
    onSubmit: (values) => saveTemplate({ ...values, ...target }).unwrap(),
    onSuccess() {
      showToast(t('recovery.editor.templateSaved'));
      navigation.goBack();
    },
    schema,
  });

  return (
    <FormScreen
      form={form}
      hasCard={false}
      submitLabel={t('recovery.editor.saveTemplate')}
      title={t(template ? 'recovery.editor.editTemplateTitle' : 'recovery.library.create')}
    >
      <PlanContentFields form={form} notice={template ? t('recovery.editor.editTemplateNotice') : null} />
    </FormScreen>
  );
}

export function RecoveryTemplateFormScreen({ navigation, route: { params } }) {
  const { teamIds } = useUser();
  const { teamId = teamIds[0], templateId } = params ?? {};
  const query = useGetRecoveryTemplateQuery(templateId ?? skipToken);

  return templateId && !query.currentData ? (
    <Screen title={t('recovery.editor.editTemplateTitle')}>
      <QueryState query={query} />
    </Screen>
  ) : (
    <TemplateForm key={templateId} navigation={navigation} teamId={teamId} template={query.currentData} />
  );
}
