import { formatDate, formatDay, formatInlineDayAndTime, formatTime, formatTimeAgo } from '../../domain/dates';
import { isReceivedLate } from '../../domain/reading-review';
import { formatReadingWithUnit } from '../../domain/readings';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

const buildReadingsRoute = (assignment) => ({
  name: ROUTES.patientDetail,
  params: { assignmentId: assignment.id, tab: 'readings' },
});

const DESCRIBE_FUNCTIONS = {
  flagged_reading({ assignment, reading }, now) {
    const received = formatTimeAgo(reading.syncedAt, now);
    const time = isReceivedLate(reading)
      ? t('worklist.takenAndReceived', { received, taken: formatInlineDayAndTime(reading.takenAt, now) })
      : formatTimeAgo(reading.takenAt, now);

    return {
      detail: `${assignment.label} · ${time}`,
      quotation: reading.note,
      route: buildReadingsRoute(assignment),
      title: formatReadingWithUnit(reading, assignment),
    };
  },

  missing_readings({ assignment, lastReading, missingDayCount }, now) {
    const last = lastReading
      ? t('worklist.lastReading', {
          date: formatDate(lastReading.takenAt, now),
          value: formatReadingWithUnit(lastReading, assignment),
        })
      : t('worklist.noReadingYet');

    return {
      detail: `${t(`monitoring.frequencies.${assignment.frequency}`)} · ${last}`,
      route: buildReadingsRoute(assignment),
      title: t('worklist.missing', { count: missingDayCount, measure: assignment.label }),
    };
  },

  unread_answers({ questionnaireAssignment: { id, score, submittedAt, title } }, now) {
    const time = formatTimeAgo(submittedAt, now);

    return {
      detail: score === null ? t('worklist.submitted', { time }) : `${t('worklist.score', { score })} · ${time}`,
      route: { name: ROUTES.questionnaireAnswers, params: { assignmentId: id } },
      title,
    };
  },

  reschedule_request: ({ appointment: { id, rescheduleReason, start } }, now) => ({
    quotation: rescheduleReason,
    route: { name: ROUTES.appointmentForm, params: { appointmentId: id } },
    title: t('worklist.askedToMove', { day: formatDay(start, now), time: formatTime(start) }),
  }),
};

/** Returns a row's `title`, `detail` and `quotation` (the patient's own words), and the `route` that resolves it. */
export function describeItem(item, now) {
  return DESCRIBE_FUNCTIONS[item.kind](item, now);
}
