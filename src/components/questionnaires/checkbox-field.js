import { useController } from 'react-hook-form';

import { OptionRow } from '..';

/** A form field that holds a boolean. */
export function CheckboxField({ control, name, ...props }) {
  const { field } = useController({ control, name });

  return <OptionRow isSelected={field.value} role="checkbox" onPress={() => field.onChange(!field.value)} {...props} />;
}
