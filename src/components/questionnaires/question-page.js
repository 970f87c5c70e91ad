import { Button, FieldError, Stack, Text } from '..';
import { isAnswered } from '../../domain/questionnaires';
import { t } from '../../i18n';
import { AnswerInput } from './answer-input';

const LONG_QUESTION_LENGTH = 120;
const RADIO_KINDS = ['scale', 'single_choice'];

/** `onErrorLayout(y)` receives the offset of the error within the page, each time one appears. */
export function QuestionPage({ error, onChange, onErrorLayout, question, value }) {
  const canClear = !question.required && RADIO_KINDS.includes(question.kind) && isAnswered(value);

  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text headingLevel={2} variant={question.text.length > LONG_QUESTION_LENGTH ? 'heading' : 'question'}>
          {question.text}
        </Text>
        {question.required ? null : <Text variant="detail">{t('questionnaires.optional')}</Text>}
      </Stack>
      {error ? (
        <Stack onLayout={({ nativeEvent }) => onErrorLayout(nativeEvent.layout.y)}>
          <FieldError message={error} />
        </Stack>
      ) : null}
      <AnswerInput hasError={Boolean(error)} question={question} value={value} onChange={onChange} />
      {canClear ? (
        <Button label={t('questionnaires.clearAnswer')} variant="link" onPress={() => onChange(null)} />
      ) : null}
    </Stack>
  );
}
