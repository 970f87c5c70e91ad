import * as v from 'valibot';

import { TEXT_LIMITS } from '../domain/limits';
import { t } from '../i18n';
import { buildPdfSchema } from './pdf-schema';
import { buildOptionalTextSchema, buildRequiredTextSchema } from './schemas';

/** Outputs the body of the send request. */
export const letterSchema = v.pipe(
  v.object({
    body: buildOptionalTextSchema(TEXT_LIMITS.body),
    file: buildPdfSchema(),
    kind: v.string(),
    title: buildRequiredTextSchema(t('letters.form.titleRequired')),
  }),
  v.forward(
    v.partialCheck([['body'], ['file']], ({ body, file }) => Boolean(body || file), t('letters.form.contentRequired')),
    ['body'],
  ),
  v.transform(({ body, file, kind, title }) => ({ body: body ?? '', fileId: file ?? undefined, kind, title })),
);
