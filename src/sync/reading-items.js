import { formatFullDate, formatTime } from '../domain/dates';
import { computeFlag, formatReadingWithUnit } from '../domain/readings';
import { t } from '../i18n';
import { ROUTES } from '../navigation/routes';
import { ERROR_MARK_KIND, READING_KIND } from '../store/monitoring-slice';

function summarizeReading(reading, assignment, comment) {
  // A summary is stored, so its date is absolute.
  const time = `${formatFullDate(reading.takenAt)}, ${formatTime(reading.takenAt)}`;

  return {
    detail: comment ? `${time}\n${comment}` : time,
    title: `${assignment.label} ${formatReadingWithUnit(reading, assignment)}`,
  };
}

/** The queue item of a new reading `{ id, value1, value2?, takenAt, note }`. */
export function buildReadingItem(reading, assignment) {
  return {
    correctionRoute: { name: ROUTES.addReading, params: { assignmentId: assignment.id } },
    kind: READING_KIND,
    meta: { flag: computeFlag(reading, assignment) },
    request: {
      body: { ...reading, assignmentId: assignment.id, enteredOffline: false },
      method: 'POST',
      path: `/patients/${assignment.patientId}/readings`,
    },
    summary: summarizeReading(reading, assignment, reading.note),
  };
}

/** The queue is ordered, so a reading that is still waiting can be marked too. */
export function buildErrorMarkItem(reading, assignment, reason) {
  const { detail, title } = summarizeReading(reading, assignment, reason);

  return {
    kind: ERROR_MARK_KIND,
    meta: { readingId: reading.id },
    request: { body: { reason }, method: 'POST', path: `/readings/${reading.id}/mark-entered-in-error` },
    summary: { detail, title: t('monitoring.inError.summary', { reading: title }) },
  };
}
