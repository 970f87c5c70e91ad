import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceField, Icon, Row, Stack, Text, TextField, Touchable } from '..';
import { listThresholdPairs } from '../../forms/measure-schema';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';

const FREQUENCY_OPTIONS = ['daily', 'twice_daily', 'weekly'].map((value) => ({
  label: t(`monitoring.frequencies.${value}`),
  value,
}));

// A custom measure can be negative, and the phone's decimal keypad has no minus sign.
const getInputMode = (type) => (type === 'custom' ? 'text' : 'decimal');

function ThresholdField({ control, definition: { type, unit }, name }) {
  const { field } = useController({ control, name });
  const hasNoAlert = field.value === null;
  const isSystolic = type === 'bp' && !name.startsWith('diastolic');
  const label = t(`readingsReview.form.${isSystolic ? 'systolicThresholds' : 'thresholds'}.${name}`);

  return (
    <Stack style={styles.column}>
      <TextField
        control={control}
        inputMode={getInputMode(type)}
        label={label}
        name={name}
        unit={unit}
        value={field.value ?? ''}
      />
      <Touchable
        aria-checked={hasNoAlert}
        aria-label={t('readingsReview.form.noAlertLabel', { threshold: label })}
        role="checkbox"
        style={styles.checkbox}
        onPress={() => field.onChange(hasNoAlert ? '' : null)}
      >
        <Icon
          color={hasNoAlert ? 'primary' : 'textSecondary'}
          name={hasNoAlert ? 'checkbox-marked' : 'checkbox-blank-outline'}
        />
        <Text>{t('readingsReview.form.noAlert')}</Text>
      </Touchable>
    </Stack>
  );
}

/** The frequency, and every threshold of `definition`, which is a measure type or an assignment. */
export function MeasureSettingsFields({ control, definition }) {
  return (
    <>
      <ChoiceField
        isInline
        control={control}
        label={t('readingsReview.form.frequency')}
        name="frequency"
        options={FREQUENCY_OPTIONS}
      />
      <Stack gap="sm">
        <Stack>
          <Text headingLevel={2} variant="strong">
            {t('readingsReview.form.alertRange')}
          </Text>
          <Text variant="detail">{t('readingsReview.form.alertHint')}</Text>
        </Stack>
        {listThresholdPairs(definition).map(({ names }) => (
          <Row key={names[0]} wrap align="flex-start" gap="lg">
            {names.map((name) => (
              <ThresholdField key={name} control={control} definition={definition} name={name} />
            ))}
          </Row>
        ))}
      </Stack>
    </>
  );
}

export function CustomMeasureFields({ control }) {
  const renderField = (name, props) => (
    <TextField
      control={control}
      label={t(`readingsReview.form.${name}`)}
      name={name}
      style={styles.column}
      {...props}
    />
  );

  return (
    <>
      <Row wrap align="flex-start" gap="lg">
        {renderField('label', { hint: t('readingsReview.form.labelHint') })}
        {renderField('unit', { autoCapitalize: 'none', autoCorrect: false, hint: t('readingsReview.form.unitHint') })}
      </Row>
      <Row wrap align="flex-start" gap="lg">
        {renderField('minValue')}
        {renderField('maxValue')}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  column: { flexBasis: 200, flexGrow: 1, flexShrink: 1 },
});
