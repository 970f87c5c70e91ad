import { describe, expect, test } from 'vitest';

import { createFixtures } from '../support/operations/fixtures.js';
import { buildRequest, callOperation, findOperation, OPERATIONS, sendRequest } from '../support/operations/index.js';
import { listInputs, replaceInput } from '../support/operations/inputs.js';
import { getTableVersions } from '../support/table-versions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

// [operationId, input, the id that replaces it, expected status]
const OTHER_TEAM_CASES = [
  ['assignResources', 'body.resourceIds.0', '{resource.id}', 404],
  ['createAppointment', 'body.clinicianId', '{admin.id}', 422],
  ['createQuestionnaire', 'body.teamId', '{team.id}', 404],
  ['createQuestionnaireAssignment', 'body.questionnaireId', '{questionnaire.id}', 404],
  ['createRecoveryPlan', 'body.templateId', '{template.id}', 404],
  ['createRecoveryTemplate', 'body.teamId', '{team.id}', 404],
  ['createResource', 'body.fileId', '{file.id}', 422],
  ['createResource', 'body.teamId', '{team.id}', 404],
  ['getResourcePdf', 'query.fileId', '{file.id}', 404],
  ['invitePatient', 'body.teamId', '{team.id}', 404],
  ['listBusyPeriods', 'params.clinicianId', '{admin.id}', 404],
  ['listQuestionnaires', 'query.teamId', '{team.id}', 404],
  ['listRecoveryTemplates', 'query.teamId', '{team.id}', 404],
  ['listResources', 'query.teamId', '{team.id}', 404],
  ['sendLetter', 'body.fileId', '{file.id}', 422],
  ['updateAppointment', 'body.clinicianId', '{admin.id}', 422],
  ['updateResource', 'body.fileId', '{file.id}', 422],
];

// The other patient is in the same team, so the clinician can reach both records and must not be able to mix them.
const OTHER_PATIENT_CASES = [
  ['createAppointment', 'body.clinicianId', '{patient.id}', 422],
  ['createAppointment', 'body.id', '{appointment.id}', 409],
  ['createGoal', 'body.id', '{goal.id}', 409],
  ['createQuestionnaireAssignment', 'body.id', '{questionnaireAssignment.id}', 409],
  ['createReading', 'body.assignmentId', '{measureAssignment.id}', 404],
  ['createReading', 'body.id', '{reading.id}', 409],
  ['createResource', 'body.fileId', '{letter.file.id}', 422],
  ['listReadings', 'query.assignmentId', '{reading.assignmentId}', 200],
  ['markResourceOpened', 'params.resourceId', '{assignedResource.id}', 204],
  ['removeDiaryEntry', 'params.entryId', '{diaryEntry.id}', 204],
  ['reportPresence', 'body.sessionId', '{waitingVisit.patientSession.sessionId}', 200],
  ['reviewReadings', 'body.readingIds.0', '{reading.id}', 404],
  ['sendLetter', 'body.fileId', '{letter.file.id}', 422],
  ['sendLetter', 'body.id', '{letter.id}', 409],
  ['setMilestoneCompletion', 'params.milestoneId', '{plan.milestones.0.id}', 404],
  ['unassignResource', 'params.resourceId', '{assignedResource.id}', 204],
];

// These requests store a record of the caller's own, whatever the id. Each case ends with the other patient's list.
const IGNORED_ID_CASES = [
  ['createRecoveryTemplate', 'body.milestones.0.id', '{plan.milestones.0.id}', 'listRecoveryPlans'],
  ['saveDiaryEntry', 'params.entryId', '{diaryEntry.id}', 'listDiaryEntries'],
  ['updateRecoveryPlan', 'body.milestones.0.id', '{plan.milestones.0.id}', 'listRecoveryPlans'],
  ['updateRecoveryTemplate', 'body.milestones.0.id', '{plan.milestones.0.id}', 'listRecoveryPlans'],
];

// Naming another team is the purpose of these operations.
const UNSCOPED_INPUTS = [
  ['addPatientToTeam', 'body.teamId'],
  ['transferPatient', 'body.teamId'],
];

/** Arranges the operation's valid request with `input` replaced by an id of `foreignFixtures`. */
async function arrangeRequest({ input, isSameTeam, operationId, placeholder }) {
  const operation = findOperation(operationId);
  const fixtures = createFixtures(server);
  const foreignFixtures = createFixtures(server, isSameTeam ? { team: await fixtures.get('team') } : {});
  const { path } = listInputs(operation).find((candidate) => candidate.path.join('.') === input);
  const request = replaceInput(
    await buildRequest(fixtures, operation),
    path,
    await foreignFixtures.resolve(placeholder),
  );
  const caller = await fixtures.get(operation.allowed[0]);

  return { foreignFixtures, send: () => sendRequest(caller, operation, request) };
}

test("every id input of openapi.yaml, other than a path's first, has a case", () => {
  const cases = [...OTHER_TEAM_CASES, ...OTHER_PATIENT_CASES, ...IGNORED_ID_CASES, ...UNSCOPED_INPUTS];
  const idInputs = OPERATIONS.flatMap((operation) =>
    listInputs(operation)
      .filter(({ isId, path }) => isId && path.join('.') !== `params.${operation.path.match(/{(\w+)}/)?.[1]}`)
      .map(({ path }) => `${operation.operationId} ${path.join('.')}`),
  );

  expect(new Set(cases.map(([operationId, input]) => `${operationId} ${input}`))).toEqual(new Set(idInputs));
});

describe.each([
  { cases: OTHER_TEAM_CASES, isSameTeam: false, owner: 'team' },
  { cases: OTHER_PATIENT_CASES, isSameTeam: true, owner: 'patient' },
])('an id of another $owner changes and reveals nothing', ({ cases, isSameTeam }) => {
  test.each(cases)('%s with %s = %s answers %i', async (operationId, input, placeholder, expectedStatus) => {
    const { foreignFixtures, send } = await arrangeRequest({ input, isSameTeam, operationId, placeholder });
    const foreignPatient = await foreignFixtures.get('patient');
    const tableVersions = await getTableVersions(server);

    const response = await send();

    expect(response.status).toBe(expectedStatus);
    expect(response.ok ? response.text : '').not.toContain(foreignPatient.id);
    expect(await getTableVersions(server)).toEqual(tableVersions);
  });
});

test.each(IGNORED_ID_CASES)(
  "%s with %s = %s leaves the other patient's record alone",
  async (operationId, input, placeholder, listOperationId) => {
    const { foreignFixtures, send } = await arrangeRequest({ input, isSameTeam: true, operationId, placeholder });
    const listForeignRecords = async () =>
      (await callOperation(foreignFixtures, findOperation(listOperationId), 'patient')).body;
    const foreignRecords = await listForeignRecords();

    expect((await send()).status).toBeLessThan(500);
    expect(await listForeignRecords()).toEqual(foreignRecords);
  },
);
