import { authorizePatientAccess } from '../access/authorization.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { findAssignment } from './assignment-queries.js';
import { pickThresholds } from './assignment-rules.js';
import {
  findReading,
  insertReading,
  listReadingsAsJson,
  markReadingInError,
  reviewReadings,
} from './reading-queries.js';
import { computeFlag, isReplay, resolveTakenAt, validateReadingValues } from './reading-rules.js';

function buildReading(body, assignment, now) {
  validateReadingValues(body, assignment);

  return {
    assignmentId: assignment.id,
    enteredOffline: body.enteredOffline ?? false,
    flag: computeFlag(body, assignment),
    id: body.id,
    note: body.note?.trim() || null,
    patientId: assignment.patientId,
    syncedAt: now,
    takenAt: resolveTakenAt(body.takenAt, now),
    value1: body.value1,
    value2: body.value2 ?? null,
    ...pickThresholds(assignment),
  };
}

export function createReadingRoutes({ clock, database, events }) {
  return {
    async createReading({ actor, body, patient }, response) {
      const assignment = await findAssignment(database, body.assignmentId);

      if (assignment?.patientId !== patient.id) {
        throw errors.notFound(`assignmentId ${body.assignmentId} is not an assignment of this patient`);
      }

      const reading = buildReading(body, assignment, clock.now());
      const insertedReading = await insertReading(database, actor, reading);

      if (insertedReading) {
        events.publishToRecord(patient, { flag: reading.flag, readingId: insertedReading.id, type: 'reading.created' });
        response.status(201).json(insertedReading);
        return;
      }

      const storedReading = await findReading(database, actor, reading.id);

      if (!isReplay(reading, storedReading)) {
        throw errors.idConflict(`id ${reading.id} belongs to a reading with other values`);
      }
      response.json(storedReading);
    },

    async listReadings({ actor, patient, query }, response) {
      response.type('json').send(await listReadingsAsJson(database, actor, patient.id, query));
    },

    async reviewReadings({ actor, body, patient }, response) {
      const now = clock.now();
      const readingIds = [...new Set(body.readingIds.map((id) => id.toLowerCase()))];
      const items = await database.runTransaction(async (transaction) => {
        const review = { note: body.note?.trim() || null, now, patientId: patient.id, readingIds };
        const readings = await reviewReadings(transaction, actor, review);

        if (readings.length !== readingIds.length) {
          throw errors.notFound('readingIds contains an id that is not a reading of this patient');
        }
        await recordAuditEvent(transaction, { action: 'readings.reviewed', actor, now, patientId: patient.id });
        return readings;
      });

      events.publishToRecord(patient, { readingIds, type: 'reading.reviewed' });
      response.json({ items, nextCursor: null });
    },

    async markReadingInError({ actor, body, params: { readingId } }, response) {
      const now = clock.now();
      const storedReading = await findReading(database, actor, readingId);
      const patient = await authorizePatientAccess(database, actor, storedReading?.patientId);
      const markedReading = await database.runTransaction(async (transaction) => {
        const reading = await markReadingInError(transaction, actor, { now, readingId, reason: body.reason.trim() });

        if (reading) {
          await recordAuditEvent(transaction, { action: 'readings.corrected', actor, now, patientId: patient.id });
        }
        return reading;
      });

      if (markedReading) {
        events.publishToRecord(patient, { readingId: markedReading.id, type: 'reading.updated' });
      }
      response.json(markedReading ?? (await findReading(database, actor, readingId)));
    },
  };
}
