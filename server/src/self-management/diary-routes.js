import { recordAuditEvent } from '../audit/record.js';
import {
  findDiaryEntry,
  insertDiaryRevision,
  listDiaryEntries,
  removeDiaryEntry,
  upsertDiaryEntry,
} from './diary-queries.js';
import { assertEntryDate, parseDiaryEntry } from './rules.js';

export function createDiaryRoutes({ clock, database, events }) {
  /** Audits and publishes the change, unless `changeEntry(transaction)` resolves to null. Resolves to its result. */
  async function commitChange({ actor, params, patient }, action, changeEntry) {
    const change = await database.runTransaction(async (transaction) => {
      const result = await changeEntry(transaction);

      if (result) {
        await recordAuditEvent(transaction, { action, actor, now: clock.now(), patientId: patient.id });
      }
      return result;
    });

    if (change) {
      events.publishToRecord(patient, { entryId: params.entryId, type: 'diary.updated' });
    }
    return change;
  }

  return {
    async saveDiaryEntry(request, response) {
      const { body, params, patient } = request;
      const entry = { ...parseDiaryEntry(body), id: params.entryId, patientId: patient.id, syncedAt: clock.now() };

      assertEntryDate(entry.date, entry.syncedAt);

      const change = await commitChange(request, 'self_management.updated', async (transaction) => {
        await insertDiaryRevision(transaction, entry);
        return upsertDiaryEntry(transaction, entry);
      });

      response.status(change?.isInserted ? 201 : 200).json(await findDiaryEntry(database, entry));
    },

    async removeDiaryEntry(request, response) {
      const removal = { id: request.params.entryId, now: clock.now(), patientId: request.patient.id };

      await commitChange(request, 'self_management.removed', (transaction) => removeDiaryEntry(transaction, removal));
      response.status(204).end();
    },

    async listDiaryEntries({ actor, patient, query }, response) {
      const filter = { includesHistory: actor.role === 'clinician', patientId: patient.id };

      response.json(await listDiaryEntries(database, filter, query));
    },
  };
}
