import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Button, Row } from '../../components';
import { formatShortDate, formatTime } from '../../domain/dates';
import { t } from '../../i18n';
import { colors } from '../../theme';

// Android has separate dialogs for a date and a time, and each keeps the other part of `value`.
function AndroidInput({ label, maximumDate, minimumDate, mode, onChange, value }) {
  function renderButton(part, icon, formatValue) {
    const text = value ? formatValue(value) : t(`common.form.${part}`);
    const openDialog = () =>
      DateTimePickerAndroid.open({
        maximumDate,
        minimumDate,
        mode: part,
        onValueChange: (_event, date) => onChange(date),
        value: value ?? new Date(),
      });

    return (
      <Button
        accessibilityLabel={`${label}, ${text}`}
        icon={icon}
        label={text}
        variant="secondary"
        onPress={openDialog}
      />
    );
  }

  return (
    <Row wrap gap="sm">
      {renderButton('date', 'calendar-outline', formatShortDate)}
      {mode === 'datetime' ? renderButton('time', 'clock-outline', formatTime) : null}
    </Row>
  );
}

// The iOS picker always shows a date, so an empty value is a button that chooses the first one.
function IosInput({ label, maximumDate, minimumDate, mode, onChange, value }) {
  if (!value) {
    const selectInitialDate = () => onChange(minimumDate ?? maximumDate ?? new Date());

    return (
      <Button icon="calendar-outline" label={t('common.form.date')} variant="secondary" onPress={selectInitialDate} />
    );
  }
  return (
    <DateTimePicker
      accentColor={colors.primary}
      accessibilityLabel={label}
      display="compact"
      locale="en-GB"
      maximumDate={maximumDate}
      minimumDate={minimumDate}
      mode={mode}
      style={styles.picker}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export function DateTimeInput(props) {
  return Platform.OS === 'android' ? <AndroidInput {...props} /> : <IosInput {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
