import { formatFullDate } from '../domain/dates';
import { formatGoalAmount, getGoalProgress } from '../domain/goals';
import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';
import { RESOURCE_OPENED_KIND } from '../store/resources-slice';
import { DIARY_ENTRY_KIND, GOAL_ENTRY_KIND } from '../store/self-management-slice';

export function buildGoalEntryItem(goal, { date, value }) {
  return {
    correctionRoute: { name: ROUTES.goalEntryForm, params: { date, goalId: goal.id } },
    kind: GOAL_ENTRY_KIND,
    meta: { date, goalId: goal.id, target: getGoalProgress(goal, date).target },
    replaceKey: `${GOAL_ENTRY_KIND}:${goal.id}:${date}`,
    request: { body: { enteredOffline: false, value }, method: 'PUT', path: `/goals/${goal.id}/entries/${date}` },
    summary: { detail: formatFullDate(date), title: `${goal.label}: ${formatGoalAmount(value, goal)}` },
  };
}

// An edit or a removal replaces whatever is still queued for the same entry.
function buildDiaryItem(patientId, { date, id, syncedAt }, request) {
  return {
    kind: DIARY_ENTRY_KIND,
    meta: { entryId: id, syncedAt },
    replaceKey: `${DIARY_ENTRY_KIND}:${id}`,
    request: { ...request, path: `/patients/${patientId}/diary-entries/${id}` },
    summary: { title: t(`selfManagement.diary.summaries.${request.method}`, { date: formatFullDate(date) }) },
  };
}

/** `entry.syncedAt` orders the entry within its date until the server has stored it. */
export function buildDiaryEntryItem(patientId, entry) {
  const { date, severity, symptoms, text } = entry;
  const body = { date, enteredOffline: false, severity, symptoms, text };
  const item = buildDiaryItem(patientId, entry, { body, method: 'PUT' });
  const lines = [t('selfManagement.diary.severityOutOf', { severity }), symptoms.join(', '), text];

  return {
    ...item,
    correctionRoute: { name: ROUTES.diaryEntryForm, params: { entryId: entry.id } },
    summary: { ...item.summary, detail: lines.filter(Boolean).join('\n') },
  };
}

export function buildDiaryRemovalItem(patientId, entry) {
  return buildDiaryItem(patientId, entry, { method: 'DELETE' });
}

export function buildResourceOpenedItem(patientId, resourceId) {
  return {
    isDisposable: true,
    kind: RESOURCE_OPENED_KIND,
    meta: { resourceId },
    replaceKey: `${RESOURCE_OPENED_KIND}:${resourceId}`,
    request: { method: 'POST', path: `/patients/${patientId}/resources/${resourceId}/mark-opened` },
  };
}
