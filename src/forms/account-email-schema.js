import * as v from 'valibot';

import { t } from '../i18n';
import { buildRequiredTextSchema } from './schemas';

/** The server accepts any address for a reset, so only the app can point out a typing error. */
export const accountEmailSchema = v.pipe(
  buildRequiredTextSchema(t('auth.emailRequired')),
  v.regex(/^[^@]+@[^\s@]+\.[^\s@]+$/, t('settings.reset.emailInvalid')),
);
