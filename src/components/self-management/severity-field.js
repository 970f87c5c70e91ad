import { useController } from 'react-hook-form';

import { Field } from '..';
import { MAX_SEVERITY } from '../../domain/diary';
import { useFieldFocus } from '../../hooks/use-field-focus';
import { t } from '../../i18n';
import { ScaleInput } from '../scale-input';

export function SeverityField({ control }) {
  const { field, fieldState } = useController({ control, name: 'severity' });
  const focusProps = useFieldFocus(field);
  const label = t('selfManagement.diaryForm.severity');

  return (
    <Field
      error={fieldState.error?.message}
      hint={t('selfManagement.diaryForm.severityHint')}
      label={label}
      {...focusProps}
    >
      <ScaleInput label={label} max={MAX_SEVERITY} min={0} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
