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

function insertAuditEvents(database, events) {
  const rows = events.map(({ action, actor, now, patientId }) => ({ action, actorId: actor.id, now, patientId }));

  return database.queryRow(sql`
    INSERT INTO audit_events (patient_id, actor_id, action, occurred_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
      AS events ("patientId" uuid, "actorId" uuid, action text, now timestamptz)`);
}

/**
 * Returns `async (event)` for views, which resolves once the event is committed. Events that arrive during one INSERT
 * share the next.
 */
export function createViewRecorder(database) {
  let pendingEvents = [];
  let insertPromise = Promise.resolve();

  function insertPendingEvents() {
    const events = pendingEvents;

    pendingEvents = [];
    return insertAuditEvents(database, events);
  }

  return (event) => {
    if (pendingEvents.push(event) === 1) {
      insertPromise = insertPromise.then(insertPendingEvents, insertPendingEvents);
    }
    return insertPromise;
  };
}
