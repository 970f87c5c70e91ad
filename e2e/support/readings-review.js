import { sql } from '../../server/src/database/sql.js';
import { createMonitoredPatient, saveReading } from '../../server/test/support/monitoring.js';

/** A care group whose patient records blood pressure, flagged above 160. */
export function createBpGroup(server) {
  return createMonitoredPatient(server, { highAlert: 160, type: 'bp' });
}

/** Saves a blood pressure such as "172/95", taken `ageMs` ago. */
export function saveBp(group, text, { ageMs = 0, ...fields } = {}) {
  const [value1, value2] = text.split('/').map(Number);

  return saveReading(group, { takenAt: new Date(Date.now() - ageMs).toISOString(), value1, value2, ...fields });
}

/** Makes the page's WebSocket connections fail. For the `prepare` option of `openTablet`. */
export function refuseSockets(page) {
  return page.routeWebSocket(/realtime/, (socket) => socket.close());
}

/** Inserts `count` unreviewed blood pressures, two a day until now, without the API. */
export function insertReadingHistory(server, { id, patientId }, { count, value1 }) {
  return server.database.queryRow(sql`
    INSERT INTO readings (id, patient_id, assignment_id, value1, value2, taken_at, flag, entered_offline, synced_at)
    SELECT gen_random_uuid(), ${patientId}, ${id}, ${value1}, 78, taken_at, 'none', false, taken_at
    FROM generate_series(1, ${count}) AS n, LATERAL (SELECT now() - n * interval '12 hours' AS taken_at) AS times`);
}
