import { createContext } from 'react';

import { useAnnouncement } from '../hooks/use-announcement';
import { useLayout } from '../hooks/use-layout';
import { t } from '../i18n';
import { typography } from '../theme';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

/** The function that Enter calls in a one-line field, where the enclosing form has one. */
export const ImplicitSubmitContext = createContext(undefined);

export function FieldError({ message }) {
  const { fontScale } = useLayout();

  useAnnouncement(message);

  return message ? (
    <Row align="flex-start" aria-live="assertive" gap="xs" role="alert">
      <Stack justify="center" style={{ height: typography.label.lineHeight * Math.min(fontScale, 2) }}>
        <Icon color="error" name="alert-circle" size={20} />
      </Stack>
      <Text color="error" variant="label">
        {message}
      </Text>
    </Row>
  ) : null;
}

export function formatFieldLabel(label, isOptional) {
  return isOptional ? t('common.form.optional', { label }) : label;
}

/** A label above a control, with its error or hint below. */
export function Field({ children, error, hint, label, ...props }) {
  return (
    <Stack gap="sm" {...props}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Stack>
  );
}
