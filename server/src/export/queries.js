import { buildKeyset, buildPage } from '../database/pagination.js';
import { includeIf, sql } from '../database/sql.js';

const BATCH_SIZE = 1_000;

/** Yields arrays of readings, oldest first. No connection is held between batches, so a slow download costs nothing. */
export async function* iterateReadingBatches(database, patientId, from) {
  const query = { cursor: null, limit: BATCH_SIZE };

  do {
    const keyset = buildKeyset({ columns: [sql`taken_at`, sql`readings.id`] }, query);
    const rows = await database.queryRows(sql`
      SELECT readings.id, type, label, unit, value1, value2, taken_at, synced_at, reviewed_at, note, flag,
        readings.low_alert, readings.high_alert, readings.diastolic_low_alert, readings.diastolic_high_alert,
        entered_in_error_at, entered_in_error_reason
      FROM readings JOIN measure_assignments ON measure_assignments.id = assignment_id
      WHERE readings.patient_id = ${patientId} ${includeIf(from, sql`AND taken_at >= ${from}`)} ${keyset.condition}
      ${keyset.orderAndLimit}`);
    const page = buildPage(rows, query, (reading) => [reading.takenAt, reading.id]);

    yield page.items;
    query.cursor = page.nextCursor;
  } while (query.cursor);
}
