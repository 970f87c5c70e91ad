import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { FormScreen, Notice, TextField } from '../../components';
import { EntryDateField } from '../../components/self-management/entry-date-field';
import { GoalLoader } from '../../components/self-management/goal-loader';
import { toCalendarDate } from '../../domain/dates';
import { formatNumber } from '../../domain/format-number';
import { findGoalEntry, formatGoalAmount } from '../../domain/goals';
import { buildGoalEntrySchema } from '../../forms/self-management-schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useRuntime } from '../../hooks/use-runtime';
import { useSaveEntry } from '../../hooks/use-save-entry';
import { t } from '../../i18n';
import { selectFailedItems } from '../../store/queue-slice';
import { buildGoalEntryItem } from '../../sync/self-management-items';

const findEntry = (goal, date) => (date ? findGoalEntry(goal, toCalendarDate(date)) : undefined);

function describeTarget(goal, date) {
  const entry = findEntry(goal, date);
  // The phone does not hold the entries up to `olderEntriesDate`, so it cannot tell whether that day has one.
  const isUnknown = date && goal.olderEntriesDate && toCalendarDate(date) <= goal.olderEntriesDate;
  const emptyKey = isUnknown ? 'mayReplace' : 'target';

  return t(`selfManagement.entryForm.${entry ? 'replaces' : emptyKey}`, {
    amount: formatGoalAmount(entry?.target ?? goal.target, goal),
    value: entry && formatNumber(entry.value),
  });
}

function GoalEntryForm({ goal, navigation, params: { date: storedDate, failedItemId } }) {
  const { getNow } = useRuntime();
  const saveEntry = useSaveEntry();
  const failedItem = useSelector(selectFailedItems).find(({ id }) => id === failedItemId);
  const initialDate = moment(storedDate ?? toCalendarDate(getNow())).toDate();
  const form = useAppForm({
    defaultValues: {
      date: initialDate,
      value: String((failedItem?.request.body ?? findEntry(goal, initialDate))?.value ?? ''),
    },
    onSubmit: (entry) =>
      saveEntry(
        { ...buildGoalEntryItem(goal, entry), replacesItemId: failedItemId },
        t('selfManagement.entryForm.saved'),
      ),
    onSuccess: () => navigation.goBack(),
    schema: buildGoalEntrySchema(goal, getNow, storedDate),
  });
  const date = useWatch({ control: form.control, name: 'date' });

  // A total that the patient typed is kept; one that was only prefilled belongs to the previous day.
  function showStoredTotal(newDate) {
    if (!failedItem && !form.getFieldState('value').isDirty) {
      form.resetField('value', { defaultValue: String(findEntry(goal, newDate)?.value ?? '') });
    }
  }

  return (
    <FormScreen form={form} submitLabel={t('common.save')} title={goal.label}>
      {failedItem ? <Notice message={failedItem.failure.message} title={t('navigation.notSent')} tone="error" /> : null}
      <TextField
        isLarge
        selectTextOnFocus
        control={form.control}
        hint={describeTarget(goal, date)}
        inputMode={goal.decimalPlaces > 0 ? 'decimal' : 'numeric'}
        label={t('selfManagement.entryForm.value', { unit: goal.unit })}
        name="value"
        onSubmitEditing={form.submit}
      />
      <EntryDateField control={form.control} onChange={showStoredTotal} />
    </FormScreen>
  );
}

export function GoalEntryFormScreen({ navigation, route: { params } }) {
  return (
    <GoalLoader goalId={params.goalId}>
      {(goal) => <GoalEntryForm goal={goal} navigation={navigation} params={params} />}
    </GoalLoader>
  );
}
