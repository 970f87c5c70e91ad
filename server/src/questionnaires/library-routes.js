import { randomUUID } from 'node:crypto';

import { authorizeTeamAccess, authorizeTeamFilter } from '../access/authorization.js';
import { errors } from '../errors/index.js';
import { parseAnswers } from './answer-rules.js';
import {
  findQuestionnaire,
  insertQuestionnaire,
  listQuestionnaires,
  removeQuestionnaire,
  updateQuestionnaire,
} from './library-queries.js';
import { parseQuestions } from './question-rules.js';
import { computeMaxScore, scoreAnswers } from './scoring.js';

function buildColumns(body, now) {
  const questions = parseQuestions(body, () => randomUUID());

  return { questions: JSON.stringify(questions), scored: body.scored, title: body.title.trim(), updatedAt: now };
}

export async function findAuthorizedQuestionnaire(database, actor, questionnaireId) {
  const questionnaire = await findQuestionnaire(database, questionnaireId);

  authorizeTeamAccess(actor, questionnaire?.teamId);
  return questionnaire;
}

export function createLibraryRoutes({ clock, database, events }) {
  const publishChange = ({ teamId }) => events.publishToTeams([teamId], { type: 'library.updated' });

  return {
    async createQuestionnaire({ actor, body }, response) {
      authorizeTeamAccess(actor, body.teamId);

      const columns = { ...buildColumns(body, clock.now()), teamId: body.teamId };
      const questionnaire = await insertQuestionnaire(database, columns);

      publishChange(questionnaire);
      response.status(201).json(questionnaire);
    },

    async listQuestionnaires({ actor, query }, response) {
      response.json(await listQuestionnaires(database, authorizeTeamFilter(actor, query.teamId), query));
    },

    async getQuestionnaire({ actor, params }, response) {
      response.json(await findAuthorizedQuestionnaire(database, actor, params.questionnaireId));
    },

    async updateQuestionnaire({ actor, body, params: { questionnaireId } }, response) {
      await findAuthorizedQuestionnaire(database, actor, questionnaireId);

      const target = { expectedVersion: body.version, questionnaireId };
      const questionnaire = await updateQuestionnaire(database, target, buildColumns(body, clock.now()));

      if (!questionnaire) {
        throw errors.questionnaireChanged(`version ${body.version} is not the stored version`);
      }
      publishChange(questionnaire);
      response.json(questionnaire);
    },

    async removeQuestionnaire({ actor, params }, response) {
      const questionnaire = await findAuthorizedQuestionnaire(database, actor, params.questionnaireId);

      await removeQuestionnaire(database, questionnaire.id, clock.now());
      publishChange(questionnaire);
      response.status(204).end();
    },

    previewQuestionnaireScore({ body }, response) {
      const questions = parseQuestions({ questions: body.questions, scored: true }, String);
      const answers = parseAnswers(questions, body.answers, { isPartial: true });

      response.json({ ...scoreAnswers(questions, answers), maxScore: computeMaxScore(questions) });
    },
  };
}
