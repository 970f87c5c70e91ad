import { sql } from '../database/sql.js';
import { SUMMARY_COLUMNS } from './library-queries.js';

/** Returns those of `resourceIds` that are in the libraries of `teamIds`, and keeps them there until the commit. */
export function lockLibraryResources(transaction, resourceIds, teamIds) {
  return transaction.queryRows(
    sql`SELECT id FROM resources WHERE id = ANY (${resourceIds}) AND team_id = ANY (${teamIds}) FOR KEY SHARE`,
  );
}

/** Returns a row for each resource that was not assigned already. */
export function insertAssignments(database, { now, patientId, resourceIds }) {
  return database.queryRows(sql`
    INSERT INTO resource_assignments (patient_id, resource_id, assigned_at)
    SELECT ${patientId}::uuid, unnest(${resourceIds}::uuid[]), ${now}::timestamptz
    ON CONFLICT DO NOTHING RETURNING resource_id`);
}

/** Returns null when the resource is not assigned. */
export function deleteAssignment(database, { patientId, resourceId }) {
  return database.queryRow(sql`
    DELETE FROM resource_assignments WHERE patient_id = ${patientId} AND resource_id = ${resourceId}
    RETURNING resource_id`);
}

/** Returns null when the resource is not assigned or is already marked. */
export function markAssignmentOpened(database, { now, patientId, resourceId }) {
  return database.queryRow(sql`
    UPDATE resource_assignments SET opened_at = ${now}
    WHERE patient_id = ${patientId} AND resource_id = ${resourceId} AND opened_at IS NULL
    RETURNING resource_id`);
}

export function listAssignedResources(database, patientId) {
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}, assigned_at, opened_at
    FROM resource_assignments JOIN resources ON resources.id = resource_id
    WHERE patient_id = ${patientId} ORDER BY assigned_at DESC, lower(title), id`);
}

export function listAssignedPatients(database, resourceId) {
  return database.queryRows(sql`
    SELECT id, team_ids FROM resource_assignments JOIN users ON users.id = patient_id WHERE resource_id = ${resourceId}`);
}
