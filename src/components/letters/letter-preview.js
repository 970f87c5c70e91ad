import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Divider, Notice, PatientName, Stack, Text } from '..';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { fetchBytes } from '../../sync/file-requests';
import { PdfDocument } from '../documents/pdf-document';
import { LetterColumns } from './letter-columns';

// The header and footer of the screen.
const FRAME_HEIGHT = 200;
const MIN_PDF_HEIGHT = 360;

/** The PDF that `patient` will receive for `draft`, an output of `letterSchema`. */
export function LetterPreview({ draft, patient }) {
  const { session } = useRuntime();
  const { height } = useWindowDimensions();
  const loadBytes = useCallback(
    () =>
      fetchBytes(
        session,
        draft.fileId
          ? { path: `/files/${draft.fileId}` }
          : { body: draft, method: 'POST', path: `/patients/${patient.id}/letter-previews` },
      ),
    [draft, patient.id, session],
  );

  const aside = (
    <>
      <Card gap="md">
        <Text variant="label">{t('letters.form.recipient')}</Text>
        <PatientName patient={patient} />
        <Divider />
        <Stack>
          <Text variant="strong">{draft.title}</Text>
          <Text variant="detail">{t(`letters.kinds.${draft.kind}`)}</Text>
        </Stack>
        {draft.fileId && draft.body ? <Text variant="detail">{draft.body}</Text> : null}
      </Card>
      {draft.fileId ? <Notice message={t('letters.form.checkAttachment')} /> : null}
    </>
  );

  return (
    <LetterColumns aside={aside}>
      <Card style={[styles.page, { height: Math.max(MIN_PDF_HEIGHT, height - FRAME_HEIGHT) }]}>
        <PdfDocument loadBytes={loadBytes} title={t('letters.form.previewLabel')} />
      </Card>
    </LetterColumns>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', padding: 0 },
});
