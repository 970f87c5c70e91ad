import { StyleSheet } from 'react-native';

import { OptionRow, Stack, Text, TextInput } from '..';
import { TEXT_LIMITS } from '../../domain/limits';
import { useLayout } from '../../hooks/use-layout';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ScaleInput } from '../scale-input';

const MAX_NUMBER_LENGTH = 30;
const COUNTER_THRESHOLD = 500;
const PHONE_TEXT_HEIGHT = 160;

function ChoiceInput({ onChange, question: { kind, options, optionValues, text }, showsValues, value }) {
  const isMultiple = kind === 'multi_choice';
  const selectedIndexes = [value ?? []].flat();

  function selectOption(index) {
    const otherIndexes = selectedIndexes.filter((selectedIndex) => selectedIndex !== index);
    const toggledIndexes = selectedIndexes.includes(index) ? otherIndexes : [...otherIndexes, index];

    onChange(isMultiple ? toggledIndexes : index);
  }

  return (
    <Stack aria-label={text} gap="sm" role={isMultiple ? 'group' : 'radiogroup'}>
      {isMultiple ? <Text variant="detail">{t('questionnaires.chooseAll')}</Text> : null}
      {options.map((label, index) => (
        <OptionRow
          key={index}
          description={showsValues ? t('questionnaires.preview.value', { value: optionValues[index] }) : null}
          isSelected={selectedIndexes.includes(index)}
          label={label}
          role={isMultiple ? 'checkbox' : 'radio'}
          onPress={() => selectOption(index)}
        />
      ))}
    </Stack>
  );
}

function NumberInput({ hasError, onChange, question: { decimalPlaces, max, min, text, unit }, value }) {
  const { isClinician } = useLayout();
  // The numeric keypads of iOS have no minus sign.
  const keyboardProps =
    min < 0 || max < 0
      ? { keyboardType: 'numbers-and-punctuation' }
      : { inputMode: decimalPlaces > 0 ? 'decimal' : 'numeric' };

  return (
    <Stack gap="sm">
      <TextInput
        hasError={hasError}
        isLarge={!isClinician}
        label={unit ? `${text} (${unit})` : text}
        maxLength={MAX_NUMBER_LENGTH}
        trailing={
          unit ? (
            <Text color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
        value={String(value ?? '')}
        onChangeText={onChange}
        {...keyboardProps}
      />
      {min != null && max != null && !hasError ? (
        <Text variant="detail">{t('common.number.outOfRange', { max, min })}</Text>
      ) : null}
    </Stack>
  );
}

function FreeTextInput({ hasError, onChange, question, value }) {
  const { isClinician } = useLayout();
  const remainingCount = TEXT_LIMITS.freeText - (value?.length ?? 0);

  return (
    <Stack gap="sm">
      <TextInput
        multiline
        hasError={hasError}
        label={question.text}
        maxLength={TEXT_LIMITS.freeText}
        minHeight={isClinician ? undefined : PHONE_TEXT_HEIGHT}
        value={value ?? ''}
        onChangeText={onChange}
      />
      {remainingCount <= COUNTER_THRESHOLD ? (
        <Text aria-live="polite" variant="label">
          {t('questionnaires.charactersLeft', { count: remainingCount })}
        </Text>
      ) : null}
      <Text variant="detail">{t('questionnaires.notReadAtOnce')}</Text>
    </Stack>
  );
}

function ScaleAnswerInput({ onChange, question: { max, min, text }, value }) {
  return <ScaleInput label={text} max={max} min={min} value={value} onChange={onChange} />;
}

const INPUTS = {
  multi_choice: ChoiceInput,
  number: NumberInput,
  scale: ScaleAnswerInput,
  single_choice: ChoiceInput,
  text: FreeTextInput,
};

/** The control for a question's kind, with its help text. A number's `value` is the text as typed. */
export function AnswerInput(props) {
  const { hint, kind } = props.question;
  const Input = INPUTS[kind];

  return (
    <Stack gap="md">
      {hint ? <Text color="textSecondary">{hint}</Text> : null}
      <Input {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: spacing.lg, maxWidth: '45%' },
});
