import { sql } from '../database/sql.js';

/**
 * `action` is `<section>.<past-tense verb>`, such as `readings.viewed` or `letters.sent`. The sections are details,
 * readings, recovery, questionnaires, appointments, letters, self_management and access_log.
 */
export function buildAuditInsert({ action, actor, now, patientId }) {
  return sql`
    INSERT INTO audit_events (patient_id, actor_id, action, occurred_at)
    SELECT ${patientId}::uuid, ${actor.id}::uuid, ${action}::text, ${now}::timestamptz`;
}

/** For a change, pass the transaction that makes it, so that both commit together. */
export async function recordAuditEvent(database, event) {
  await database.queryRow(buildAuditInsert(event));
}
