import moment from 'moment';
import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';

import { Button, ChoiceField, FormScreen, Notice, Text, TextField } from '../../components';
import { EntryDateField } from '../../components/self-management/entry-date-field';
import { SeverityField } from '../../components/self-management/severity-field';
import { toCalendarDate } from '../../domain/dates';
import { buildDiaryEntrySchema } from '../../forms/self-management-schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useAction } from '../../hooks/use-action';
import { useFeedback } from '../../hooks/use-feedback';
import { useRuntime } from '../../hooks/use-runtime';
import { useSaveEntry } from '../../hooks/use-save-entry';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { selectFailedItems } from '../../store/queue-slice';
import { selectOwnDiary } from '../../store/self-management-slice';
import { buildDiaryEntryItem, buildDiaryRemovalItem } from '../../sync/self-management-items';

const COMMON_SYMPTOMS = t('selfManagement.diaryForm.commonSymptoms', { returnObjects: true });

function DeleteButton({ entry, onDeleted }) {
  const patientId = useUser().id;
  const { confirm } = useFeedback();
  const saveEntry = useSaveEntry();
  const label = t('selfManagement.diaryForm.delete');

  const [deleteEntry] = useAction(async () => {
    const message = t('selfManagement.diaryForm.deleteMessage');
    const title = t('selfManagement.diaryForm.deleteTitle');

    if (await confirm({ confirmLabel: label, isDestructive: true, message, title })) {
      await saveEntry(buildDiaryRemovalItem(patientId, entry), t('selfManagement.diaryForm.deleted'));
      onDeleted();
    }
  });

  return <Button icon="trash-can-outline" label={label} variant="dangerText" onPress={deleteEntry} />;
}

export function DiaryEntryFormScreen({ navigation, route: { params: { entryId, failedItemId } = {} } }) {
  const patientId = useUser().id;
  const { getNow } = useRuntime();
  const saveEntry = useSaveEntry();
  const failedItem = useSelector(selectFailedItems).find(({ id }) => id === failedItemId);
  const storedEntry = useSelector(selectOwnDiary).entries.find(({ id }) => id === entryId);
  // One id for the life of the form, so that saving again after a storage error cannot store two entries.
  const [entry] = useState(() => ({
    date: toCalendarDate(getNow()),
    id: entryId ?? uuid.v4(),
    severity: null,
    symptoms: [],
    syncedAt: new Date(getNow()).toISOString(),
    text: '',
    ...storedEntry,
    ...failedItem?.request.body,
  }));
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useAppForm({
    defaultValues: {
      date: moment(entry.date).toDate(),
      otherSymptoms: '',
      severity: entry.severity,
      symptoms: entry.symptoms,
      text: entry.text,
    },
    onSubmit: (values) =>
      saveEntry(buildDiaryEntryItem(patientId, { ...entry, ...values }), t('selfManagement.diaryForm.saved')),
    onSuccess: () => navigation.goBack(),
    schema: buildDiaryEntrySchema(getNow, entry.date),
  });
  const { control } = form;
  const symptomOptions = [...new Set([...COMMON_SYMPTOMS, ...entry.symptoms])].map((label) => ({
    label,
    value: label,
  }));

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <FormScreen
      form={{ ...form, isSaved: () => isDeleted || form.isSaved() }}
      submitLabel={t('selfManagement.diaryForm.save')}
      title={t(`selfManagement.diaryForm.${entryId ? 'editTitle' : 'addTitle'}`)}
    >
      {failedItem ? <Notice message={failedItem.failure.message} title={t('navigation.notSent')} tone="error" /> : null}
      <Notice message={t('selfManagement.diary.notice')} />
      <EntryDateField control={control} />
      <SeverityField control={control} />
      <ChoiceField
        isInline
        isMultiple
        control={control}
        label={t('selfManagement.diaryForm.symptoms')}
        name="symptoms"
        options={symptomOptions}
      />
      <TextField
        isOptional
        control={control}
        hint={t('selfManagement.diaryForm.otherSymptomsHint')}
        label={t('selfManagement.diaryForm.otherSymptoms')}
        name="otherSymptoms"
      />
      <TextField isOptional multiline control={control} label={t('selfManagement.diaryForm.text')} name="text" />
      {storedEntry && !storedEntry.isPending ? (
        <Text variant="detail">{t('selfManagement.diaryForm.editHint')}</Text>
      ) : null}
      {storedEntry ? <DeleteButton entry={storedEntry} onDeleted={() => setIsDeleted(true)} /> : null}
    </FormScreen>
  );
}
