import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '..';
import { MAX_SEVERITY } from '../../domain/diary';
import { t } from '../../i18n';
import { ScaleInput } from '../scale-input';

/** The form's `severity`. It has no input to focus after a failed submit, so it scrolls `scrollViewRef` to itself. */
export function SeverityField({ control, scrollViewRef }) {
  const { field, fieldState } = useController({ control, name: 'severity' });
  const offsetRef = useRef(0);
  const label = t('selfManagement.diaryForm.severity');

  useImperativeHandle(field.ref, () => ({ focus: () => scrollViewRef.current.scrollTo({ y: offsetRef.current }) }));

  return (
    <View
      onLayout={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.layout.y;
      }}
    >
      <Field error={fieldState.error?.message} hint={t('selfManagement.diaryForm.severityHint')} label={label}>
        <ScaleInput label={label} max={MAX_SEVERITY} min={0} value={field.value} onChange={field.onChange} />
      </Field>
    </View>
  );
}
