import { useDeferredValue, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, ChoiceField, FormScreen, Notice, QueryState, Row, Screen, Text, TextField } from '../../components';
import { PdfField } from '../../components/documents/pdf-field';
import { ArticleText } from '../../components/resources/article-text';
import { RESOURCE_ICONS } from '../../components/resources/resource-row';
import { resourceSchema } from '../../forms/resource-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import {
  useCreateResourceMutation,
  useGetResourceQuery,
  useUpdateResourceMutation,
} from '../../store/api/resource-api';
import { sizes, spacing } from '../../theme';

const KIND_OPTIONS = ['article', 'video', 'pdf'].map((kind) => ({
  icon: RESOURCE_ICONS[kind],
  label: t(`resources.kinds.${kind}`),
  value: kind,
}));

function buildDefaultValues({ body, file = null, fileUrl, kind = 'article', title = '' } = {}) {
  return {
    body: kind === 'article' ? (body ?? '') : '',
    description: kind === 'article' ? '' : (body ?? ''),
    fileId: file,
    fileUrl: kind === 'video' ? fileUrl : '',
    kind,
    title,
  };
}

function ArticlePreview({ control }) {
  const title = useWatch({ control, name: 'title' }).trim();
  const body = useDeferredValue(useWatch({ control, name: 'body' })).trim();

  return (
    <Card gap="md" style={[styles.card, styles.preview]}>
      <Text color="textSecondary" headingLevel={2} variant="label">
        {t('resources.form.preview')}
      </Text>
      {title ? <Text variant="question">{title}</Text> : null}
      {body ? <ArticleText body={body} /> : <Text variant="detail">{t('resources.form.previewEmpty')}</Text>}
    </Card>
  );
}

function ResourceForm({ navigation, resource, teamId }) {
  const { showToast } = useFeedback();
  const [createResource] = useCreateResourceMutation();
  const [updateResource] = useUpdateResourceMutation();
  // The version that the form was filled from, so that a colleague's later edit is not overwritten.
  const [version] = useState(resource?.version);
  const form = useAppForm({
    defaultValues: buildDefaultValues(resource),
    onSubmit: ({ kind, ...content }) =>
      resource
        ? updateResource({ ...content, resourceId: resource.id, version }).unwrap()
        : createResource({ ...content, kind, teamId }).unwrap(),
    onSuccess() {
      showToast(t('resources.form.saved'));
      navigation.goBack();
    },
    schema: resourceSchema,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const getFieldProps = (name) => ({ control, label: t(`resources.form.${name}`), name });

  return (
    <FormScreen
      form={form}
      hasCard={false}
      submitLabel={t('resources.form.save')}
      title={t(resource ? 'resources.form.editTitle' : 'resources.library.add')}
    >
      <Row wrap align="flex-start" gap="lg">
        <Card gap="lg" style={styles.card}>
          {resource ? (
            <Notice message={t('resources.form.editNotice')} />
          ) : (
            <ChoiceField {...getFieldProps('kind')} isInline options={KIND_OPTIONS} />
          )}
          <TextField {...getFieldProps('title')} autoComplete="off" />
          {kind === 'video' ? (
            <TextField
              {...getFieldProps('fileUrl')}
              autoCapitalize="none"
              autoCorrect={false}
              hint={t('resources.form.urlHint')}
              inputMode="url"
            />
          ) : null}
          {kind === 'pdf' ? <PdfField {...getFieldProps('fileId')} teamId={teamId} /> : null}
          {kind === 'article' ? (
            <TextField
              key="body"
              {...getFieldProps('body')}
              multiline
              hint={t('resources.form.bodyHint')}
              minHeight={280}
            />
          ) : (
            <TextField key="description" {...getFieldProps('description')} isOptional multiline />
          )}
        </Card>
        {kind === 'article' ? <ArticlePreview control={control} /> : null}
      </Row>
    </FormScreen>
  );
}

export function ResourceFormScreen({ navigation, route: { params: { resourceId, teamId } = {} } }) {
  const { teamIds } = useUser();
  const query = useGetResourceQuery(resourceId, { skip: !resourceId });
  const resource = query.currentData;

  return resourceId && !resource ? (
    <Screen title={t('resources.form.editTitle')}>
      <QueryState query={query} />
    </Screen>
  ) : (
    <ResourceForm navigation={navigation} resource={resource} teamId={resource?.teamId ?? teamId ?? teamIds[0]} />
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: 440, flexGrow: 1, flexShrink: 1, maxWidth: sizes.formWidth, padding: spacing.xl },
  preview: { flexBasis: 320 },
});
