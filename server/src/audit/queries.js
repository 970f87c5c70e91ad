import { buildKeyset, buildPage } from '../database/pagination.js';
import { includeIf, sql } from '../database/sql.js';
import { groupEvents } from './rules.js';

// Bounds the work of one page, however long the log is.
const MAX_EVENTS_PER_PAGE = 1_000;

export async function listAuditEntries(database, patientId, { cursor, excludesPatient, limit }) {
  const keyset = buildKeyset(
    { columns: [sql`occurred_at`, sql`audit_events.id`], isDescending: true },
    { cursor, limit: MAX_EVENTS_PER_PAGE },
  );
  const events = await database.queryRows(sql`
    SELECT audit_events.id, actor_id, display_name AS actor_name, role AS actor_role, action, occurred_at
    FROM audit_events JOIN users ON users.id = actor_id
    WHERE patient_id = ${patientId} ${includeIf(excludesPatient, sql`AND actor_id <> patient_id`)} ${keyset.condition}
    ${keyset.orderAndLimit}`);
  const { entries, groupedCount } = groupEvents(events.slice(0, MAX_EVENTS_PER_PAGE), limit);
  const { nextCursor } = buildPage(events, { limit: groupedCount }, (event) => [event.occurredAt, event.id]);

  return { items: entries, nextCursor };
}
