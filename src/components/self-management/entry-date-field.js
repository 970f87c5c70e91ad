import moment from 'moment';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, OptionRow, Row } from '..';
import { addDays, toCalendarDate } from '../../domain/dates';
import { MAX_ENTRY_AGE_DAYS } from '../../forms/self-management-schemas';
import { useFieldFocus } from '../../hooks/use-field-focus';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** Today, Yesterday or the platform's picker, bound to the form's `date`, which holds a Date or null. */
export function EntryDateField({ control, onChange }) {
  const { DateTimeInput } = useServices();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'date' });
  const focusProps = useFieldFocus(field);
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const shortcuts = [
    { date: toCalendarDate(now), label: t('common.today') },
    { date: addDays(now, -1), label: t('common.yesterday') },
  ];
  const selectedShortcut =
    !isPickerRequested && field.value ? shortcuts.find(({ date }) => date === toCalendarDate(field.value)) : undefined;

  function changeDate(date, isFromPicker) {
    setIsPickerRequested(isFromPicker);
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <Field error={fieldState.error?.message} label={t('selfManagement.date.label')} {...focusProps}>
      <Row wrap aria-label={t('selfManagement.date.label')} gap="sm" role="radiogroup">
        {shortcuts.map((shortcut) => (
          <OptionRow
            key={shortcut.label}
            isInline
            isSelected={shortcut === selectedShortcut}
            label={shortcut.label}
            style={styles.option}
            onPress={() => changeDate(moment(shortcut.date).toDate(), false)}
          />
        ))}
        <OptionRow
          isInline
          isSelected={!selectedShortcut}
          label={t('selfManagement.date.other')}
          style={styles.option}
          onPress={() => setIsPickerRequested(true)}
        />
      </Row>
      {selectedShortcut ? null : (
        <DateTimeInput
          label={t('common.form.date')}
          maximumDate={new Date(now)}
          minimumDate={moment(addDays(now, -MAX_ENTRY_AGE_DAYS)).toDate()}
          mode="date"
          value={field.value}
          onChange={(date) => changeDate(date, true)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, paddingHorizontal: spacing.md } });
