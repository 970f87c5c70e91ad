import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Field, IconButton, Row, Stack, Text, TextInput } from '..';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../../forms/questionnaire-schema';
import { t } from '../../i18n';
import { sizes, spacing } from '../../theme';

const VALUE_WIDTH = 110;

// The column heading is the visible label.
function CellField({ control, label, name, style, ...props }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field error={fieldState.error?.message} style={style}>
      <TextInput
        ref={field.ref}
        hasError={fieldState.invalid}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        {...props}
      />
    </Field>
  );
}

/** The options of the choice question at `name`, each with its value when `isScored`. */
export function OptionFields({ control, isScored, name }) {
  const { append, fields, remove } = useFieldArray({ control, name: `${name}.options` });

  function addOption() {
    append({ label: '', value: String(fields.length) }, { focusName: `${name}.options.${fields.length}.label` });
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" style={styles.heading}>
        <Text style={styles.label} variant="label">
          {t('questionnaires.editor.options')}
        </Text>
        {isScored ? (
          <Text style={styles.value} variant="label">
            {t('questionnaires.editor.value')}
          </Text>
        ) : null}
      </Row>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start" gap="sm">
          <CellField
            control={control}
            label={t('questionnaires.editor.option', { number: index + 1 })}
            name={`${name}.options.${index}.label`}
            style={styles.label}
          />
          {isScored ? (
            <CellField
              control={control}
              keyboardType="numbers-and-punctuation"
              label={t('questionnaires.editor.optionValue', { number: index + 1 })}
              name={`${name}.options.${index}.value`}
              style={styles.value}
            />
          ) : null}
          <IconButton
            color="textSecondary"
            disabled={fields.length <= MIN_OPTION_COUNT}
            icon="close"
            label={t('questionnaires.editor.removeOption', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_OPTION_COUNT ? (
        <Button isCompact icon="plus" label={t('questionnaires.editor.addOption')} variant="link" onPress={addOption} />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.touchTarget + spacing.sm },
  label: { flex: 1 },
  value: { width: VALUE_WIDTH },
});
