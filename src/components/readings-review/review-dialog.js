import { ScrollView, StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Card, FormDialog, PatientName, TextField } from '..';
import { TEXT_LIMITS } from '../../domain/limits';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { t } from '../../i18n';
import { useReviewReadingsMutation } from '../../store/api/readings-review-api';
import { spacing } from '../../theme';
import { ReadingSummary } from './reading-summary';

const REVIEW_SCHEMA = v.object({ note: buildOptionalTextSchema() });
const NOTE_SCHEMA = v.object({
  note: buildRequiredTextSchema(t('readingsReview.review.noteRequired'), TEXT_LIMITS.note),
});

/** Reviews exactly `readings`. For a reading that is already reviewed it adds a note. */
export function ReviewDialog({ assignment, onClose, patient, readings }) {
  const { showToast } = useFeedback();
  const [reviewReadings] = useReviewReadingsMutation();
  const isNoteOnly = readings.every(({ reviewedAt }) => reviewedAt);
  const count = readings.length;
  const form = useAppForm({
    defaultValues: { note: '' },
    onSubmit: ({ note }) =>
      reviewReadings({ note, patientId: patient.id, readingIds: readings.map(({ id }) => id) }).unwrap(),
    onSuccess() {
      onClose();
      showToast(t(`readingsReview.review.${isNoteOnly ? 'noteDone' : 'done'}`, { count }));
    },
    schema: isNoteOnly ? NOTE_SCHEMA : REVIEW_SCHEMA,
  });

  return (
    <FormDialog
      form={form}
      submitLabel={t(isNoteOnly ? 'common.save' : 'readingsReview.list.markReviewed')}
      title={t(`readingsReview.review.${isNoteOnly ? 'noteTitle' : 'title'}`, { count })}
      onClose={onClose}
    >
      <PatientName patient={patient} />
      <Card style={styles.card}>
        {/* Bounded, so that the note and any error stay in view. */}
        <ScrollView nestedScrollEnabled persistentScrollbar contentContainerStyle={styles.readings} tabIndex={0}>
          {readings.map((reading) => (
            <ReadingSummary key={reading.id} assignment={assignment} reading={reading} />
          ))}
        </ScrollView>
      </Card>
      <TextField
        multiline
        control={form.control}
        hint={t('readingsReview.review.noteHint')}
        isOptional={!isNoteOnly}
        label={t('readingsReview.review.note')}
        name="note"
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: 230, overflow: 'hidden', padding: 0 },
  readings: { gap: spacing.md, padding: spacing.lg },
});
