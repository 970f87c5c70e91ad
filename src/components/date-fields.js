import { useController, useWatch } from 'react-hook-form';

import { formatFullDate } from '../domain/dates';
import { parseDate } from '../domain/parse-date';
import { useFieldFocus } from '../hooks/use-field-focus';
import { useServices } from '../hooks/use-runtime';
import { Field } from './field';
import { TextField } from './text-field';

/** The platform's picker, bound to a form field that holds a Date or null. `mode` is date or datetime. */
export function DateTimeField({ control, hint, label, mode = 'datetime', name, style, ...limits }) {
  const { DateTimeInput } = useServices();
  const { field, fieldState } = useController({ control, name });
  const focusProps = useFieldFocus(field);

  return (
    <Field error={fieldState.error?.message} hint={hint} label={label} style={style} {...focusProps}>
      <DateTimeInput label={label} mode={mode} value={field.value} onChange={field.onChange} {...limits} />
    </Field>
  );
}

/** A date typed as text and echoed in words. Validate it with `typedDateSchema`. */
export function TypedDateField({ hint, ...props }) {
  const { date } = parseDate(useWatch({ control: props.control, name: props.name }));

  return <TextField autoComplete="off" autoCorrect={false} hint={date ? formatFullDate(date) : hint} {...props} />;
}
