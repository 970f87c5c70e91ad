import * as v from 'valibot';

import { t } from '../i18n';

/** The value of a `PdfField` to its file id. Without `emptyMessage` the field is optional, and outputs null. */
export function buildPdfSchema(emptyMessage) {
  return v.pipe(
    v.any(),
    v.check((file) => !file?.isUploading, t('letters.files.stillUploading')),
    v.check((file) => Boolean(file) || !emptyMessage, emptyMessage),
    v.transform((file) => file?.id ?? null),
  );
}
