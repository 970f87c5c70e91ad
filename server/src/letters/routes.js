import { authorizePatientAccess } from '../access/authorization.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { findFile } from '../files/queries.js';
import { sendPdf } from '../files/send-pdf.js';
import { countUnreadLetters, findLetter, listLetters, markLetterRead, withdrawLetter } from './queries.js';

export function createLetterRoutes({ clock, database, events }) {
  async function authorizeLetter({ actor, params: { letterId } }) {
    const letter = await findLetter(database, actor, letterId);
    const patient = await authorizePatientAccess(database, actor, letter?.patientId);

    if (letter.withdrawnAt && actor.role === 'patient') {
      throw errors.letterWithdrawn(`letter ${letterId} is withdrawn`);
    }
    return { letter, patient };
  }

  async function viewLetter(request) {
    const { actor } = request;
    const { letter, patient } = await authorizeLetter(request);

    if (actor.role === 'clinician') {
      await recordAuditEvent(database, { action: 'letters.viewed', actor, now: clock.now(), patientId: patient.id });
    }
    return letter;
  }

  /** Runs `update`, which returns null for a repeat. The first time, audits and publishes `verb`. */
  async function changeLetter(request, verb, update) {
    const { actor } = request;
    const now = clock.now();
    const { letter, patient } = await authorizeLetter(request);
    const hasChanged = await database.runTransaction(async (transaction) => {
      const row = await update(transaction, letter.id, now);

      if (row) {
        await recordAuditEvent(transaction, { action: `letters.${verb}`, actor, now, patientId: patient.id });
      }
      return Boolean(row);
    });

    if (hasChanged) {
      events.publishToRecord(patient, { letterId: letter.id, type: `letter.${verb}` });
    }
    return findLetter(database, actor, letter.id);
  }

  return {
    async getLetter(request, response) {
      response.json(await viewLetter(request));
    },

    async getLetterPdf(request, response) {
      sendPdf(response, await findFile(database, (await viewLetter(request)).file.id));
    },

    async listLetters({ actor, patient, query }, response) {
      const page = await listLetters(database, actor, patient.id, query);

      response.json({ ...page, unreadCount: await countUnreadLetters(database, patient.id) });
    },

    async markLetterRead(request, response) {
      const letter = await changeLetter(request, 'read', markLetterRead);

      response.json({ ...letter, unreadCount: await countUnreadLetters(database, letter.patientId) });
    },

    async withdrawLetter(request, response) {
      const reason = request.body?.reason?.trim() || null;
      const update = (transaction, letterId, now) =>
        withdrawLetter(transaction, request.actor, { letterId, now, reason });

      response.json(await changeLetter(request, 'withdrawn', update));
    },
  };
}
