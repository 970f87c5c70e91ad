import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, FormScreen, Notice, QueryState, Screen, Stack, TextField } from '../../components';
import { CheckboxField } from '../../components/questionnaires/checkbox-field';
import { QuestionListFields } from '../../components/questionnaires/question-list-fields';
import { PreviewDialog } from '../../components/questionnaires/questionnaire-preview';
import { questionnaireSchema, toQuestionnaireValues } from '../../forms/questionnaire-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useGetQuestionnaireQuery, useSaveQuestionnaireMutation } from '../../store/api/questionnaire-api';

const EDITOR_WIDTH = 820;

function EditorForm({ navigation, questionnaire, teamId }) {
  const { showToast } = useFeedback();
  const [saveQuestionnaire] = useSaveQuestionnaireMutation();
  // The version that the form was filled from, so that the server can refuse to overwrite a colleague's edit.
  const [target] = useState(questionnaire ? { id: questionnaire.id, version: questionnaire.version } : { teamId });
  const [previewValues, setPreviewValues] = useState(null);
  const form = useAppForm({
    defaultValues: toQuestionnaireValues(questionnaire),
    onSubmit: (values) => saveQuestionnaire({ ...values, ...target }).unwrap(),
    onSuccess() {
      showToast(t('questionnaires.editor.saved'));
      navigation.goBack();
    },
    schema: questionnaireSchema,
  });
  const previewButton = (
    <Button
      isCompact
      icon="eye-outline"
      label={t('questionnaires.preview.title')}
      variant="secondary"
      onPress={form.handleSubmit((values) => setPreviewValues(values))}
    />
  );

  return (
    <FormScreen
      actions={previewButton}
      form={form}
      hasCard={false}
      submitLabel={t('questionnaires.editor.save')}
      title={t(questionnaire ? 'questionnaires.editor.editTitle' : 'questionnaires.library.create')}
    >
      <Stack gap="md" style={styles.editor}>
        {questionnaire ? <Notice message={t('questionnaires.editor.editNotice')} /> : null}
        <Card gap="lg">
          <TextField control={form.control} label={t('questionnaires.editor.title')} name="title" />
          <CheckboxField
            control={form.control}
            description={t('questionnaires.editor.scoredHint')}
            label={t('questionnaires.editor.scored')}
            name="scored"
          />
        </Card>
        <QuestionListFields form={form} />
      </Stack>
      {previewValues ? <PreviewDialog questionnaire={previewValues} onClose={() => setPreviewValues(null)} /> : null}
    </FormScreen>
  );
}

export function QuestionnaireEditorScreen({ navigation, route: { params } }) {
  const { teamIds } = useUser();
  const { questionnaireId, teamId = teamIds[0] } = params ?? {};
  const query = useGetQuestionnaireQuery(questionnaireId ?? skipToken);

  return questionnaireId && !query.currentData ? (
    <Screen title={t('questionnaires.editor.editTitle')}>
      <QueryState query={query} />
    </Screen>
  ) : (
    <EditorForm key={questionnaireId} navigation={navigation} questionnaire={query.currentData} teamId={teamId} />
  );
}

const styles = StyleSheet.create({
  editor: { maxWidth: EDITOR_WIDTH },
});
