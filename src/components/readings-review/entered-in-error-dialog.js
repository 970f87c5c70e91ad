import * as v from 'valibot';

import { Card, FormDialog, PatientName, Text, TextField } from '..';
import { TEXT_LIMITS } from '../../domain/limits';
import { buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useMarkReadingInErrorMutation } from '../../store/api/monitoring-api';
import { ReadingSummary } from './reading-summary';

const SCHEMA = v.object({
  reason: buildRequiredTextSchema(t('readingsReview.inError.reasonRequired'), TEXT_LIMITS.note),
});

export function EnteredInErrorDialog({ assignment, onClose, patient, readings: [reading] }) {
  const { showToast } = useFeedback();
  const [markReadingInError] = useMarkReadingInErrorMutation();
  const form = useAppForm({
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => markReadingInError({ readingId: reading.id, reason }).unwrap(),
    onSuccess() {
      onClose();
      showToast(t('readingsReview.inError.done'));
    },
    schema: SCHEMA,
  });

  return (
    <FormDialog
      isDestructive
      form={form}
      submitLabel={t('readingsReview.inError.submit')}
      title={t('readingsReview.inError.title')}
      onClose={onClose}
    >
      <PatientName patient={patient} />
      <Card>
        <ReadingSummary assignment={assignment} reading={reading} />
      </Card>
      <Text color="textSecondary">{t('readingsReview.inError.message')}</Text>
      <TextField
        multiline
        control={form.control}
        hint={t('readingsReview.inError.reasonHint')}
        label={t('readingsReview.inError.reason')}
        name="reason"
      />
    </FormDialog>
  );
}
