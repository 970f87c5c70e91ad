import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Notice, Screen, Stack, Text } from '..';
import { buildFileName, PDF_MIME_TYPE } from '../../domain/files';
import { useLayout } from '../../hooks/use-layout';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { getResourcePdfPath } from '../../sync/resource-cache';
import { sizes, spacing } from '../../theme';
import { FileActions } from '../documents/file-actions';
import { PdfDocument } from '../documents/pdf-document';
import { ArticleText } from './article-text';
import { describeResource } from './resource-row';
import { ResourceVideo } from './resource-video';

function PdfScreen({ resource, ...screenProps }) {
  const { body, title } = resource;
  const { gutter } = useLayout();
  const { resourceCache } = useRuntime();
  const path = getResourcePdfPath(resource);
  const loadBytes = useCallback(() => resourceCache.loadBytes(path), [path, resourceCache]);
  const loadFile = async () => ({
    bytes: await loadBytes(),
    mimeType: PDF_MIME_TYPE,
    name: buildFileName(title, 'pdf'),
  });

  return (
    <Screen footer={<FileActions loadFile={loadFile} />} isScrollable={false} {...screenProps} title={title}>
      {body ? (
        <ScrollView contentContainerStyle={{ paddingHorizontal: gutter }} style={styles.description} tabIndex={0}>
          <Text style={styles.descriptionText} variant="detail">
            {body}
          </Text>
        </ScrollView>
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
  description: { flexGrow: 0, maxHeight: '30%' },
  descriptionText: { paddingVertical: spacing.md },
  page: { gap: spacing.lg },
});
