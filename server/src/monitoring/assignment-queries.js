import { buildAssignments, buildInsertValues, sql } from '../database/sql.js';
import { errors } from '../errors/index.js';

function convertUniqueViolation(error) {
  if (error.constraint === 'measure_assignments_active_type_key') {
    throw errors.measureAlreadyAssigned('the patient already has an active assignment of this type');
  }
  throw error;
}

export function insertAssignment(database, columns) {
  return database
    .queryRow(sql`INSERT INTO measure_assignments ${buildInsertValues(columns)} RETURNING *`)
    .catch(convertUniqueViolation);
}

export function updateAssignment(database, assignmentId, columns) {
  return database
    .queryRow(sql`UPDATE measure_assignments SET ${buildAssignments(columns)} WHERE id = ${assignmentId} RETURNING *`)
    .catch(convertUniqueViolation);
}

export function findAssignment(database, assignmentId) {
  return database.queryRow(sql`SELECT * FROM measure_assignments WHERE id = ${assignmentId}`);
}

export function listAssignments(database, patientId) {
  return database.queryRows(sql`
    SELECT *,
      (SELECT count(*) FROM readings
        WHERE patient_id = ${patientId} AND assignment_id = measure_assignments.id
          AND flag <> 'none' AND reviewed_at IS NULL) AS unreviewed_flag_count
    FROM measure_assignments WHERE patient_id = ${patientId} ORDER BY active DESC, created_at, id`);
}
