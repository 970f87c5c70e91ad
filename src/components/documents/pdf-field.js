import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Field, IconButton, IconCircle, Row, Stack, Text } from '..';
import { formatFileSize, MAX_PDF_BYTES } from '../../domain/files';
import { describeError } from '../../errors/request-error';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { uploadPdf } from '../../sync/file-requests';
import { colors, radii, spacing } from '../../theme';
import { formatFieldLabel } from '../field';

function ChosenFile({ file: { byteCount, fileName, isUploading }, onRemove }) {
  return (
    <Row gap="md" style={styles.file}>
      <IconCircle icon="file-pdf-box" />
      <Stack fill aria-live="polite">
        <Text variant="strong">{fileName}</Text>
        <Text variant="detail">{isUploading ? t('letters.files.uploading') : formatFileSize(byteCount)}</Text>
      </Stack>
      {isUploading ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      <IconButton icon="close" label={t('letters.files.remove', { name: fileName })} onPress={onRemove} />
    </Row>
  );
}

/**
 * Picks a PDF and uploads it to `teamId` at once. The field's value is null or the API's StoredFile; validate it with
 * `buildPdfSchema`, which outputs the file id. `dependentNames` are the fields to validate again when it changes.
 */
export function PdfField({ control, dependentNames, hint = t('letters.files.hint'), isOptional, label, name, teamId }) {
  const { services, session } = useRuntime();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const [uploadError, setUploadError] = useState(null);
  // The upload whose result is still expected; removing the file clears it.
  const uploadRef = useRef(null);

  function setValue(value, errorMessage = null) {
    uploadRef.current = value?.isUploading ? value : null;
    setUploadError(errorMessage);
    field.onChange(value);
  }

  async function chooseFile() {
    let upload = null;

    try {
      const pickedFile = await services.files.pickPdf();

      if (pickedFile?.byteCount > MAX_PDF_BYTES) {
        setUploadError(t('letters.files.tooLarge', { size: formatFileSize(pickedFile.byteCount) }));
      } else if (pickedFile) {
        upload = { fileName: pickedFile.name, isUploading: true };
        setValue(upload);

        const file = await uploadPdf(session, teamId, { bytes: await pickedFile.readBytes(), name: pickedFile.name });

        if (uploadRef.current === upload) {
          setValue(file);
        }
      }
    } catch (error) {
      if (uploadRef.current === upload) {
        setValue(null, describeError(error).message);
      }
    }
  }

  return (
    <Field error={uploadError ?? fieldState.error?.message} hint={hint} label={formatFieldLabel(label, isOptional)}>
      {field.value ? (
        <ChosenFile file={field.value} onRemove={() => setValue(null)} />
      ) : (
        <Row>
          <Button isCompact icon="paperclip" label={t('letters.files.choose')} variant="tonal" onPress={chooseFile} />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  file: { borderColor: colors.outline, borderRadius: radii.field, borderWidth: 1, padding: spacing.md },
});
