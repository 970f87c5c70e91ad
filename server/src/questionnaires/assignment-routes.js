import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { authorizePatientAccess } from '../access/authorization.js';
import { lockOpenRecord } from '../access/record-lock.js';
import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { normalizeAnswers, parseAnswers, validateDraft } from './answer-rules.js';
import {
  deleteAssignment,
  findAssignment,
  insertAssignment,
  listAssignments,
  listScores,
  updateAssignment,
} from './assignment-queries.js';
import { assertNotSubmitted, assertOpen, assertReplay, serializeAssignment } from './assignment-rules.js';
import { findAuthorizedQuestionnaire } from './library-routes.js';
import { scoreAnswers } from './scoring.js';

export function createAssignmentRoutes({ clock, database, events }) {
  /**
   * Runs `change(transaction, assignment, now)` on the locked row and returns the result in its API form. A change that
   * returns its argument is a replay, so it records no `action` and publishes no `eventType`.
   */
  async function changeAssignment({ actor, params: { assignmentId } }, { action, eventType }, change) {
    const now = clock.now();
    const { assignment, isReplay, patient } = await database.runTransaction(async (transaction) => {
      const storedAssignment = await findAssignment(transaction, assignmentId, { shouldLock: true });
      const scope = await authorizePatientAccess(transaction, actor, storedAssignment?.patientId);
      const result = await change(transaction, storedAssignment, now);

      if (action && result !== storedAssignment) {
        await recordAuditEvent(transaction, { action, actor, now, patientId: scope.id });
      }
      return { assignment: result, isReplay: result === storedAssignment, patient: scope };
    });

    if (eventType && !isReplay) {
      events.publishToRecord(patient, { assignmentId, type: eventType });
    }
    return assignment && serializeAssignment(assignment, actor, now);
  }

  return {
    async createQuestionnaireAssignment({ actor, body, patient }, response) {
      const now = clock.now();
      const questionnaire = await findAuthorizedQuestionnaire(database, actor, body.questionnaireId);
      const columns = {
        createdAt: now,
        dueAt: body.dueAt,
        id: body.id ?? randomUUID(),
        patientId: patient.id,
        questionnaireId: questionnaire.id,
        questionnaireVersion: questionnaire.version,
        questions: JSON.stringify(questionnaire.questions),
        scored: questionnaire.scored,
        title: questionnaire.title,
      };
      const insertedAssignment = await database.runTransaction(async (transaction) => {
        await lockOpenRecord(transaction, patient.id);

        const row = await insertAssignment(transaction, columns);

        if (row) {
          await recordAuditEvent(transaction, { action: 'questionnaires.assigned', actor, now, patientId: patient.id });
        }
        return row;
      });
      const assignment = insertedAssignment ?? (await findAssignment(database, columns.id));

      if (insertedAssignment) {
        events.publishToRecord(patient, { assignmentId: assignment.id, type: 'questionnaire.updated' });
      } else {
        assertReplay(assignment, columns);
      }
      response.status(insertedAssignment ? 201 : 200).json(serializeAssignment(assignment, actor, now));
    },

    async listQuestionnaireAssignments({ actor, patient, query }, response) {
      const now = clock.now();
      const { items, nextCursor } = await listAssignments(database, { now, patientId: patient.id }, query);

      response.json({ items: items.map((assignment) => serializeAssignment(assignment, actor, now)), nextCursor });
    },

    async listQuestionnaireScores({ patient, query }, response) {
      response.json(await listScores(database, patient.id, query));
    },

    async getQuestionnaireAssignment({ actor, params }, response) {
      const now = clock.now();
      const assignment = await findAssignment(database, params.assignmentId);
      const patient = await authorizePatientAccess(database, actor, assignment?.patientId);

      if (actor.role === 'clinician') {
        await recordAuditEvent(database, { action: 'questionnaires.viewed', actor, now, patientId: patient.id });
      }
      response.json(serializeAssignment(assignment, actor, now));
    },

    // No audit row and no event: either would tell the care team that a draft exists.
    async saveQuestionnaireDraft(request, response) {
      const { answers, enteredOffline = false } = request.body;
      const saveDraft = (transaction, assignment, now) => {
        assertOpen(assignment, now);
        validateDraft(assignment.questions, answers);
        return updateAssignment(transaction, assignment.id, { answers, enteredOffline, status: 'draft' });
      };

      response.json(await changeAssignment(request, {}, saveDraft));
    },

    async submitQuestionnaire(request, response) {
      const effects = { action: 'questionnaires.submitted', eventType: 'questionnaire.submitted' };
      const submitAnswers = (transaction, assignment, now) => {
        const { id, questions, scored, status } = assignment;

        if (status === 'submitted' && isDeepStrictEqual(normalizeAnswers(request.body.answers), assignment.answers)) {
          return assignment;
        }
        assertOpen(assignment, now);

        const answers = parseAnswers(questions, request.body.answers);
        const score = scored ? scoreAnswers(questions, answers).score : null;

        return updateAssignment(transaction, id, { answers, score, status: 'submitted', submittedAt: now });
      };

      response.json(await changeAssignment(request, effects, submitAnswers));
    },

    async markQuestionnaireRead(request, response) {
      const effects = { action: 'questionnaires.reviewed', eventType: 'questionnaire.updated' };
      const markRead = (transaction, assignment, now) => {
        if (assignment.status !== 'submitted') {
          throw errors.questionnaireNotSubmitted(`assignmentId ${assignment.id} has no submitted answers`);
        }
        return assignment.readAt
          ? assignment
          : updateAssignment(transaction, assignment.id, { readAt: now, readBy: request.actor.id });
      };

      response.json(await changeAssignment(request, effects, markRead));
    },

    async withdrawQuestionnaireAssignment(request, response) {
      const effects = { action: 'questionnaires.withdrawn', eventType: 'questionnaire.updated' };

      await changeAssignment(request, effects, (transaction, assignment) => {
        assertNotSubmitted(assignment);
        return deleteAssignment(transaction, assignment.id);
      });
      response.status(204).end();
    },
  };
}
