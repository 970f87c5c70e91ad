import { useFieldArray } from 'react-hook-form';

import { Button, Stack, Text } from '..';
import { MAX_QUESTION_COUNT, toQuestionValues } from '../../forms/questionnaire-schema';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { QuestionCard } from './question-card';

export function QuestionListFields({ form: { control, getValues } }) {
  const { confirm } = useFeedback();
  const { append, fields, insert, move, remove } = useFieldArray({ control, name: 'questions' });
  const isFull = fields.length >= MAX_QUESTION_COUNT;

  async function removeQuestion(index) {
    const message = getValues(`questions.${index}.text`);
    const title = t('questionnaires.editor.removeTitle');

    if (!message || (await confirm({ confirmLabel: t('common.remove'), isDestructive: true, message, title }))) {
      remove(index);
    }
  }

  const buildActions = (index) => [
    { disabled: index === 0, icon: 'arrow-up', key: 'moveUp', onPress: () => move(index, index - 1) },
    {
      disabled: index === fields.length - 1,
      icon: 'arrow-down',
      key: 'moveDown',
      onPress: () => move(index, index + 1),
    },
    {
      disabled: isFull,
      icon: 'content-copy',
      key: 'duplicate',
      onPress: () => insert(index + 1, getValues(`questions.${index}`), { shouldFocus: false }),
    },
    { disabled: fields.length === 1, icon: 'trash-can-outline', key: 'remove', onPress: () => removeQuestion(index) },
  ];

  return (
    <Stack gap="md">
      {fields.map(({ id }, index) => (
        <QuestionCard key={id} actions={buildActions(index)} control={control} index={index} />
      ))}
      {isFull ? (
        <Text variant="detail">{t('questionnaires.editor.questionLimit', { count: MAX_QUESTION_COUNT })}</Text>
      ) : (
        <Button
          icon="plus"
          label={t('questionnaires.editor.addQuestion')}
          variant="secondary"
          onPress={() => append(toQuestionValues(), { focusName: `questions.${fields.length}.text` })}
        />
      )}
    </Stack>
  );
}
