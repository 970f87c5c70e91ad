import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';

import { FormScreen, Notice, Text, TextField } from '../../components';
import { MeasureLoader } from '../../components/monitoring/measure-loader';
import { ReadingTimeField } from '../../components/monitoring/reading-time-field';
import { ReadingValueFields } from '../../components/monitoring/reading-value-fields';
import { formatReadingWithUnit, isLargeWeightChange } from '../../domain/readings';
import { buildReadingSchema } from '../../forms/reading-schema';
import { useAppForm } from '../../forms/use-app-form';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { selectFailedItems } from '../../store/queue-slice';
import { buildReadingItem } from '../../sync/reading-items';

function buildDefaultValues({ note, takenAt, value1, value2 } = {}) {
  return {
    isNow: !takenAt,
    note: note ?? '',
    takenAt: takenAt ? new Date(takenAt) : null,
    value1: String(value1 ?? ''),
    value2: String(value2 ?? ''),
  };
}

function ReadingForm({ failedItemId, measure, navigation }) {
  const { assignment, lastReading } = measure;
  const { getNow, queue } = useRuntime();
  const { confirm } = useFeedback();
  const failedItem = useSelector(selectFailedItems).find(({ id }) => id === failedItemId);
  // One id for the life of the form, so that saving again after a storage error cannot store two readings.
  const [readingId] = useState(() => uuid.v4());

  function confirmWeight(reading) {
    return confirm({
      cancelLabel: t('monitoring.form.changeWeight'),
      confirmLabel: t('monitoring.form.keepWeight'),
      message: t('monitoring.form.weightMessage', { weight: formatReadingWithUnit(lastReading, assignment) }),
      title: t('monitoring.form.weightTitle', { weight: formatReadingWithUnit(reading, assignment) }),
    });
  }

  async function saveReading({ isNow, takenAt, ...values }) {
    const reading = { ...values, id: readingId, takenAt: (isNow ? new Date(getNow()) : takenAt).toISOString() };
    const needsConfirmation =
      assignment.type === 'weight' && lastReading && isLargeWeightChange(reading.value1, lastReading.value1);

    if (needsConfirmation && !(await confirmWeight(reading))) {
      return false;
    }
    await queue.enqueue({ ...buildReadingItem(reading, assignment), replacesItemId: failedItemId });
    return true;
  }

  const form = useAppForm({
    defaultValues: buildDefaultValues(failedItem?.request.body),
    onSubmit: saveReading,
    onSuccess: () => navigation.replace(ROUTES.readingDetail, { assignmentId: assignment.id, isNew: true, readingId }),
    schema: buildReadingSchema(assignment, getNow),
  });
  const { label, maxValue: max, minValue: min, type } = assignment;

  return (
    <FormScreen
      form={form}
      submitLabel={t('monitoring.form.save')}
      title={t('monitoring.form.title', { measure: type === 'custom' ? label : label.toLowerCase() })}
    >
      {failedItem ? (
        <Notice message={failedItem.failure.message} title={t('navigation.notSent')} tone="error" />
      ) : (
        <Text variant="detail">{t(`monitoring.form.guidance.${type}`, { max, min })}</Text>
      )}
      <ReadingValueFields form={form} measure={measure} />
      <ReadingTimeField form={form} />
      <TextField
        isOptional
        multiline
        control={form.control}
        hint={t('monitoring.form.noteHint')}
        label={t('monitoring.note')}
        name="note"
      />
    </FormScreen>
  );
}

export function AddReadingScreen({ navigation, route: { params } }) {
  return (
    <MeasureLoader assignmentId={params.assignmentId}>
      {(measure) => <ReadingForm failedItemId={params.failedItemId} measure={measure} navigation={navigation} />}
    </MeasureLoader>
  );
}
