import * as v from 'valibot';

import { TEXT_LIMITS } from '../domain/limits';
import { t } from '../i18n';
import { buildPdfSchema } from './pdf-schema';
import { buildOptionalTextSchema, buildRequiredTextSchema } from './schemas';

function buildFieldsSchema({ file }) {
  return v.object({
    body: file
      ? buildOptionalTextSchema(TEXT_LIMITS.body)
      : buildRequiredTextSchema(t('letters.form.contentRequired'), TEXT_LIMITS.body),
    file: buildPdfSchema(),
    kind: v.string(),
    title: buildRequiredTextSchema(t('letters.form.titleRequired')),
  });
}

/** Outputs the body of the send request. */
export const letterSchema = v.pipe(
  v.lazy(buildFieldsSchema),
  v.transform(({ body, file, kind, title }) => ({ body: body ?? '', fileId: file ?? undefined, kind, title })),
);
