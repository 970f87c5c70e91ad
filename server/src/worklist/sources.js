import { formatInstant, sql } from '../database/sql.js';

const TREND_READING_COUNT = 8;

const ASSIGNMENT_JSON = sql`json_build_object('id', assignments.id, 'type', type, 'label', label, 'unit', unit,
  'decimalPlaces', decimal_places, 'frequency', frequency, 'active', active)`;

const READING_JSON = sql`json_build_object('id', readings.id, 'value1', readings.value1, 'value2', readings.value2,
  'flag', readings.flag, 'note', readings.note, 'takenAt', ${formatInstant(sql`readings.taken_at`)},
  'syncedAt', ${formatInstant(sql`readings.synced_at`)},
  'enteredInErrorAt', ${formatInstant(sql`readings.entered_in_error_at`)})`;

const VALID_READINGS = sql`readings WHERE assignment_id = assignments.id AND entered_in_error_at IS NULL`;

/**
 * The kinds of item, in the order in which they are listed.
 * - `entries` selects `id`, `patient_id` and `sorted_at` from the tables `team_patients` and `cutoffs`. It runs for
 *   every item of the team, so it reads as little as it can.
 * - `details` selects the item's fields as one JSON object for the row `page`.
 * - `section` is the part of the record that the item shows, for the audit log.
 */
export const SOURCES = [
  {
    kind: 'flagged_reading',
    section: 'readings',
    isNewestFirst: true,
    entries: sql`
      SELECT readings.id, patient_id, synced_at AS sorted_at
      FROM readings JOIN team_patients ON team_patients.id = patient_id
      WHERE flag <> 'none' AND reviewed_at IS NULL`,
    details: sql`
      SELECT json_build_object('assignment', ${ASSIGNMENT_JSON}, 'reading', ${READING_JSON}, 'trend', (
        SELECT coalesce(json_agg(value1 ORDER BY taken_at), '[]') FROM (
          SELECT value1, taken_at FROM ${VALID_READINGS} ORDER BY taken_at DESC LIMIT ${TREND_READING_COUNT}) AS recent))
      FROM readings JOIN measure_assignments AS assignments ON assignments.id = assignment_id
      WHERE readings.id = page.id`,
  },
  {
    kind: 'missing_readings',
    section: 'readings',
    // Nothing was expected before the measure was assigned or the patient activated their account.
    entries: sql`
      SELECT assignments.id, patient_id, greatest(last_taken_at, activated_at, terms_accepted_at) AS sorted_at
      FROM team_patients
      JOIN cutoffs ON cutoffs."timeZone" = team_patients.time_zone
      JOIN measure_assignments AS assignments ON patient_id = team_patients.id AND active
      LEFT JOIN LATERAL (SELECT taken_at AS last_taken_at FROM ${VALID_READINGS} ORDER BY taken_at DESC LIMIT 1) AS latest
        ON true
      WHERE status = 'active' AND greatest(last_taken_at, activated_at, terms_accepted_at)
        < CASE frequency WHEN 'weekly' THEN "weeklyCutoff" ELSE cutoff END`,
    details: sql`
      SELECT json_build_object('assignment', ${ASSIGNMENT_JSON},
        'lastReading', (SELECT ${READING_JSON} FROM ${VALID_READINGS} ORDER BY taken_at DESC LIMIT 1))
      FROM measure_assignments AS assignments WHERE id = page.id`,
  },
  {
    kind: 'unread_answers',
    section: 'questionnaires',
    isNewestFirst: true,
    entries: sql`
      SELECT assignments.id, patient_id, submitted_at AS sorted_at
      FROM questionnaire_assignments AS assignments JOIN team_patients ON team_patients.id = patient_id
      WHERE assignments.status = 'submitted' AND read_at IS NULL`,
    details: sql`
      SELECT json_build_object('questionnaireAssignment', json_build_object('id', id, 'title', title, 'score', score,
        'submittedAt', ${formatInstant(sql`submitted_at`)}))
      FROM questionnaire_assignments WHERE id = page.id`,
  },
  {
    kind: 'reschedule_request',
    section: 'appointments',
    entries: sql`
      SELECT appointments.id, patient_id, start AS sorted_at
      FROM appointments JOIN team_patients ON team_patients.id = patient_id
      WHERE appointments.status = 'reschedule_requested'`,
    details: sql`
      SELECT json_build_object('appointment', json_build_object('id', id, 'start', ${formatInstant(sql`start`)},
        'rescheduleReason', reschedule_reason))
      FROM appointments WHERE id = page.id`,
  },
];
