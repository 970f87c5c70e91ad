import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { TEXT_LIMITS } from '../../domain/limits';
import { formatReadingWithUnit } from '../../domain/readings';
import { buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { buildErrorMarkItem } from '../../sync/reading-items';
import { ChoiceField } from '../choice-field';
import { FormDialog } from '../form';
import { Text } from '../text';
import { TextField } from '../text-field';

const OPTIONS = ['typingMistake', 'duplicate', 'deviceFault', 'other'].map((value) => ({
  label: t(`monitoring.inError.reasons.${value}`),
  value,
}));

const schema = v.variant(
  'choice',
  [
    v.object({
      choice: v.literal('other'),
      reason: buildRequiredTextSchema(t('monitoring.inError.reasonRequired'), TEXT_LIMITS.note),
    }),
    v.object({ choice: v.picklist(OPTIONS.map(({ value }) => value).filter((value) => value !== 'other')) }),
  ],
  t('monitoring.inError.choiceRequired'),
);

export function ErrorMarkDialog({ assignment, onClose, reading }) {
  const { queue } = useRuntime();
  const form = useAppForm({
    defaultValues: { choice: null, reason: '' },
    onSubmit: ({ choice, reason = t(`monitoring.inError.reasons.${choice}`) }) =>
      queue.enqueue(buildErrorMarkItem(reading, assignment, reason)),
    onSuccess: onClose,
    schema,
  });
  const { control } = form;
  const isOtherReason = useWatch({ control, name: 'choice' }) === 'other';

  return (
    <FormDialog
      isDestructive
      form={form}
      submitLabel={t('monitoring.inError.confirm')}
      title={t('monitoring.inError.title', { reading: formatReadingWithUnit(reading, assignment) })}
      onClose={onClose}
    >
      <Text variant="detail">{t('monitoring.inError.explanation')}</Text>
      <ChoiceField control={control} label={t('monitoring.inError.choice')} name="choice" options={OPTIONS} />
      {isOtherReason ? (
        <TextField autoFocus multiline control={control} label={t('monitoring.inError.reason')} name="reason" />
      ) : null}
    </FormDialog>
  );
}
