import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatReadingValue } from '../../domain/readings';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Field, FieldError } from '../field';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { TextInput } from '../text-field';

function getInputMode({ decimalPlaces, minValue }) {
  // The numeric keypads of iOS have no minus sign.
  if (minValue < 0) {
    return 'text';
  }
  return decimalPlaces > 0 ? 'decimal' : 'numeric';
}

function ValueInput({ assignment, control, label, name, style, ...props }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} style={style}>
      <TextInput
        ref={field.ref}
        isLarge
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        hasError={fieldState.invalid}
        inputMode={getInputMode(assignment)}
        label={label}
        value={field.value}
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        {...props}
      />
    </Field>
  );
}

/** The large inputs. Errors span the row, because half of it is too narrow for them. */
export function ReadingValueFields({ form: { control, setFocus }, measure: { assignment, lastReading } }) {
  const { errors } = useFormState({ control });
  const { hasLargeText } = useLayout();
  const Container = hasLargeText ? Stack : Row;
  const inputProps = { assignment, control, style: hasLargeText ? null : styles.field };
  const isBloodPressure = assignment.type === 'bp';
  const labels = isBloodPressure
    ? { value1: t('monitoring.form.systolic'), value2: t('monitoring.form.diastolic') }
    : { value1: assignment.label };
  const lastValue =
    lastReading && t('monitoring.form.lastValue', { value: formatReadingValue(lastReading, assignment) });
  const nextProps = { enterKeyHint: 'next', onSubmitEditing: () => setFocus('value2'), submitBehavior: 'submit' };

  function describeError(name) {
    const message = errors[name]?.message;

    return message && isBloodPressure ? `${labels[name]}: ${message}` : message;
  }

  return (
    <Stack gap="sm">
      <Container align={hasLargeText ? 'stretch' : 'flex-end'} gap="md">
        <ValueInput
          autoFocus
          label={labels.value1}
          name="value1"
          {...inputProps}
          {...(isBloodPressure ? nextProps : null)}
        />
        {isBloodPressure && !hasLargeText ? (
          <Text aria-hidden color="outline" style={styles.separator} variant="inputValue">
            /
          </Text>
        ) : null}
        {isBloodPressure ? <ValueInput label={labels.value2} name="value2" {...inputProps} /> : null}
      </Container>
      <Text align="center" variant="detail">
        {[assignment.unit, lastValue].filter(Boolean).join(' · ')}
      </Text>
      {Object.keys(labels).map((name) => (
        <FieldError key={name} message={describeError(name)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  separator: { flexShrink: 0, marginBottom: spacing.md },
});
