import { StyleSheet } from 'react-native';

import { Card, Notice, Screen, Stack, Text } from '..';
import { buildFileName, PDF_MIME_TYPE } from '../../domain/files';
import { useLayout } from '../../hooks/use-layout';
import { useResourcePdfLoader } from '../../hooks/use-resource-pdf-loader';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { FileActions } from '../documents/file-actions';
import { PdfDocument } from '../documents/pdf-document';
import { ArticleText } from './article-text';
import { describeResource } from './resource-row';
import { ResourceVideo } from './resource-video';

function PdfScreen({ resource, ...screenProps }) {
  const { body, title } = resource;
  const { gutter, isClinician } = useLayout();
  const loadBytes = useResourcePdfLoader(resource);
  const loadFile = async () => ({
    bytes: await loadBytes(),
    mimeType: PDF_MIME_TYPE,
    name: buildFileName(title, 'pdf'),
  });

  return (
    <Screen footer={<FileActions loadFile={loadFile} />} isScrollable={false} {...screenProps} title={title}>
      {body ? (
        <Text
          style={[styles.description, { paddingHorizontal: gutter }, !isClinician && styles.patientDescription]}
          variant="detail"
        >
          {body}
        </Text>
      ) : null}
      <PdfDocument loadBytes={loadBytes} title={title} />
    </Screen>
  );
}

function ResourceContent({ headingLevel, resource: { body, fileUrl, kind, title } }) {
  return (
    <>
      {kind === 'video' ? <ResourceVideo key={fileUrl} title={title} url={fileUrl} /> : null}
      {body ? <ArticleText body={body} headingLevel={headingLevel} /> : null}
    </>
  );
}

/** The whole screen of one resource, for either role. `actions` go in its header. */
export function ResourceView({ actions, resource }) {
  const { isClinician } = useLayout();
  const description = describeResource(resource);

  if (resource.kind === 'pdf') {
    return <PdfScreen actions={actions} resource={resource} subtitle={description} />;
  }
  return isClinician ? (
    <Screen actions={actions} subtitle={description} title={resource.title}>
      <Card gap="lg" style={styles.card}>
        <ResourceContent headingLevel={2} resource={resource} />
      </Card>
    </Screen>
  ) : (
    <Screen isPlain bodyProps={{ style: styles.page }} title={t('resources.guide')}>
      <Stack gap="xs">
        <Text headingLevel={2} variant="question">
          {resource.title}
        </Text>
        <Text variant="detail">{description}</Text>
      </Stack>
      <ResourceContent resource={resource} />
      <Notice message={t('resources.disclaimer')} tone="neutral" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: sizes.formWidth, padding: spacing.xl },
  description: { flexShrink: 0, maxHeight: '30%', paddingBottom: spacing.md },
  page: { gap: spacing.lg },
  patientDescription: { paddingTop: spacing.md },
});
