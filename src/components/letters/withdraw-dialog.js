import * as v from 'valibot';

import { FormDialog, Notice, Text, TextField } from '..';
import { TEXT_LIMITS } from '../../domain/limits';
import { buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useWithdrawLetterMutation } from '../../store/api/letter-api';

const SCHEMA = v.object({ reason: buildRequiredTextSchema(t('letters.withdraw.reasonRequired'), TEXT_LIMITS.note) });

export function WithdrawDialog({ letter, onClose }) {
  const { showToast } = useFeedback();
  const [withdrawLetter] = useWithdrawLetterMutation();
  const form = useAppForm({
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => withdrawLetter({ letterId: letter.id, reason }).unwrap(),
    onSuccess() {
      showToast(t('letters.withdraw.done'));
      onClose();
    },
    schema: SCHEMA,
  });

  return (
    <FormDialog
      isDestructive
      form={form}
      submitLabel={t('letters.withdraw.submit')}
      title={t('letters.withdraw.title')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('letters.withdraw.message')}</Text>
      {letter.readAt ? <Notice message={t('letters.withdraw.alreadyRead')} tone="neutral" /> : null}
      <TextField
        multiline
        control={form.control}
        hint={t('letters.withdraw.reasonHint')}
        label={t('letters.withdraw.reason')}
        name="reason"
      />
    </FormDialog>
  );
}
