import { authorizePatientAccess } from '../access/authorization.js';
import { recordAuditEvent } from '../audit/record.js';
import { findAssignment, insertAssignment, listAssignments, updateAssignment } from './assignment-queries.js';
import { parseMeasureDefinition, pickThresholds, validateThresholds } from './assignment-rules.js';
import { MEASURE_TYPES } from './measure-types.js';
import { listRecentReadings } from './reading-queries.js';

export function createAssignmentRoutes({ clock, database, events }) {
  async function saveAssignment({ action, actor, patient }, writeAssignment) {
    const assignment = await database.runTransaction(async (transaction) => {
      const writtenAssignment = await writeAssignment(transaction);

      // Validating the written row also covers the thresholds that a partial update left as they were.
      validateThresholds(writtenAssignment);
      await recordAuditEvent(transaction, { action, actor, now: clock.now(), patientId: patient.id });
      return writtenAssignment;
    });

    events.publishToRecord(patient, { assignmentId: assignment.id, type: 'measure.updated' });
    return assignment;
  }

  return {
    listMeasureTypes(_request, response) {
      const items = Object.entries(MEASURE_TYPES).map(([type, definition]) => ({ type, ...definition }));

      response.json({ items, nextCursor: null });
    },

    async createMeasureAssignment({ actor, body, patient }, response) {
      const now = clock.now();
      const columns = {
        ...parseMeasureDefinition(body),
        ...pickThresholds(body),
        activatedAt: now,
        createdAt: now,
        frequency: body.frequency,
        patientId: patient.id,
        type: body.type,
      };
      const assignment = await saveAssignment({ action: 'readings.assigned', actor, patient }, (transaction) =>
        insertAssignment(transaction, columns),
      );

      response.status(201).json(assignment);
    },

    async updateMeasureAssignment({ actor, body, params }, response) {
      const storedAssignment = await findAssignment(database, params.assignmentId);
      const patient = await authorizePatientAccess(database, actor, storedAssignment?.patientId);
      const columns = {
        ...pickThresholds(body),
        activatedAt: body.active && !storedAssignment.active ? clock.now() : undefined,
        active: body.active,
        frequency: body.frequency,
      };
      const assignment = await saveAssignment({ action: 'readings.reassigned', actor, patient }, (transaction) =>
        updateAssignment(transaction, storedAssignment.id, columns),
      );

      response.json(assignment);
    },

    async listMeasureAssignments({ actor, patient }, response) {
      const [assignments, recentReadings] = await Promise.all([
        listAssignments(database, patient.id),
        listRecentReadings(database, actor, patient.id),
      ]);
      const items = assignments.map((assignment) => ({
        ...assignment,
        recentReadings: recentReadings.filter((reading) => reading.assignmentId === assignment.id),
      }));

      response.json({ items, nextCursor: null });
    },
  };
}
