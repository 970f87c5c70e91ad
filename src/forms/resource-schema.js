import * as v from 'valibot';

import { TEXT_LIMITS } from '../domain/limits';
import { t } from '../i18n';
import { buildPdfSchema } from './pdf-schema';
import { buildOptionalTextSchema, buildRequiredTextSchema } from './schemas';

const MAX_URL_LENGTH = 2_000;

// The server checks a video's address and answers beside the field.
const ENTRIES_BY_KIND = {
  article: { body: buildRequiredTextSchema(t('resources.form.bodyRequired'), TEXT_LIMITS.body) },
  pdf: { description: buildOptionalTextSchema(), fileId: buildPdfSchema(t('resources.form.fileRequired')) },
  video: {
    description: buildOptionalTextSchema(),
    fileUrl: buildRequiredTextSchema(t('resources.form.urlRequired'), MAX_URL_LENGTH),
  },
};

/** Outputs the API's fields of the chosen kind. The form keeps what was typed for the other kinds. */
export const resourceSchema = v.lazy(({ kind }) =>
  v.pipe(
    v.object({
      kind: v.string(),
      title: buildRequiredTextSchema(t('resources.form.titleRequired')),
      ...ENTRIES_BY_KIND[kind],
    }),
    v.transform(({ description, ...resource }) => ({ body: description, ...resource })),
  ),
);
