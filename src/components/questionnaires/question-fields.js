import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceField, Row, Stack, TextField } from '..';
import { isChoiceKind, QUESTION_KINDS } from '../../domain/questionnaires';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { CheckboxField } from './checkbox-field';
import { OptionFields } from './option-fields';

const COLUMN_WIDTH = 170;
const KIND_OPTIONS = QUESTION_KINDS.map((kind) => ({ label: t(`questionnaires.kinds.${kind}`), value: kind }));

/** The fields of the question at `name`, which depend on its kind. */
export function QuestionFields({ control, name }) {
  const [isScored, kind] = useWatch({ control, name: ['scored', `${name}.kind`] });
  const getFieldProps = (key) => ({ control, label: t(`questionnaires.editor.${key}`), name: `${name}.${key}` });
  const columnStyle = { flexBasis: COLUMN_WIDTH * useLayout().fontScale, flexGrow: 1 };
  const numberProps = { keyboardType: 'numbers-and-punctuation', style: columnStyle };

  return (
    <Stack gap="lg">
      <TextField {...getFieldProps('text')} />
      <TextField isOptional {...getFieldProps('hint')} />
      <ChoiceField isInline options={KIND_OPTIONS} {...getFieldProps('kind')} />
      {isChoiceKind(kind) ? <OptionFields control={control} isScored={isScored} name={name} /> : null}
      {kind === 'number' ? (
        <Row wrap align="flex-start" gap="md">
          <TextField isOptional {...numberProps} {...getFieldProps('min')} />
          <TextField isOptional {...numberProps} {...getFieldProps('max')} />
          <TextField isOptional autoCapitalize="none" style={columnStyle} {...getFieldProps('unit')} />
        </Row>
      ) : null}
      <Row wrap align="flex-end" gap="md">
        {isScored && kind !== 'text' ? (
          <TextField {...numberProps} style={styles.weight} {...getFieldProps('weight')} />
        ) : null}
        {kind === 'number' ? <CheckboxField {...getFieldProps('allowsDecimals')} /> : null}
        <CheckboxField {...getFieldProps('required')} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  weight: { width: 140 },
});
