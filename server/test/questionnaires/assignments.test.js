import { describe, expect, test } from 'vitest';

import { addMilliseconds, DAY_MS } from '../../src/time.js';
import {
  assignQuestionnaire,
  buildAnswers,
  buildQuestion,
  getAssignment,
  saveDraft,
  submitAnswers,
} from '../support/questionnaires.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

async function createAssignedPatient(fields) {
  const group = await server.createCareGroup();

  return { ...group, assignment: await assignQuestionnaire(group, fields) };
}

const listAssignments = (user, patient, search = '') =>
  user.strictApi.get(`/patients/${patient.id}/questionnaire-assignments${search}`);
const markRead = (clinician, { id }) => clinician.api.post(`/questionnaire-assignments/${id}/mark-read`);
const withdrawAssignment = (clinician, { id }) => clinician.api.delete(`/questionnaire-assignments/${id}`);

describe('draft', () => {
  test('keeps a half-typed number and any text exactly as typed', async () => {
    const questions = [buildQuestion({ kind: 'number', max: 5 }), buildQuestion({ kind: 'text' })];
    const { assignment, patient } = await createAssignedPatient({ questions });
    const values = ['7,', ' sore\0 \ud83d'];

    await saveDraft(patient, assignment, values);

    expect(await getAssignment(patient, assignment)).toMatchObject({
      answers: buildAnswers(assignment, values),
      status: 'draft',
    });
  });

  test('changes nothing that the clinician can see', async () => {
    const { assignment, clinician, patient } = await createAssignedPatient();

    await saveDraft(patient, assignment, [9]);

    expect(await getAssignment(clinician, assignment)).toEqual(assignment);
    expect((await listAssignments(clinician, patient)).items).toEqual([assignment]);
  });

  test('stays hidden from the clinician after it expires', async () => {
    const { assignment, clinician, patient } = await createAssignedPatient();

    await saveDraft(patient, assignment, [9]);
    server.clock.advanceTime(9 * DAY_MS);

    expect(await getAssignment(clinician, assignment)).toEqual({ ...assignment, status: 'expired' });
  });

  test('never changes submitted answers', async () => {
    const { assignment, patient } = await createAssignedPatient();
    const { body: submittedAssignment } = await submitAnswers(patient, assignment, [3]);

    expect((await saveDraft(patient, assignment, [9])).status).toBe(409);
    expect(await getAssignment(patient, assignment)).toEqual(submittedAssignment);
  });
});

describe('submit', () => {
  test('answers a replay with the stored assignment', async () => {
    const { assignment, patient } = await createAssignedPatient();
    const [first, second] = await Promise.all([3, 3].map((value) => submitAnswers(patient, assignment, [value])));

    expect([first.status, second.status]).toEqual([200, 200]);
    expect(second.body).toEqual(first.body);
  });

  test('refuses other answers afterwards', async () => {
    const { assignment, patient } = await createAssignedPatient();

    await submitAnswers(patient, assignment, [3]);

    expect((await submitAnswers(patient, assignment, [4])).body.code).toBe('questionnaire_submitted');
  });

  test('sends the care team one event, and none for a draft or a replay', async () => {
    const { assignment, clinician, patient } = await createAssignedPatient();
    const socket = await openAuthenticatedSocket(server, clinician);

    await saveDraft(patient, assignment, [3]);
    await submitAnswers(patient, assignment, [3]);
    await submitAnswers(patient, assignment, [3]);
    await markRead(clinician, assignment);
    await socket.waitForFrame('questionnaire.updated');

    expect(socket.frames.filter(({ type }) => type.startsWith('questionnaire'))).toEqual([
      { assignmentId: assignment.id, patientId: patient.id, type: 'questionnaire.submitted' },
      { assignmentId: assignment.id, patientId: patient.id, type: 'questionnaire.updated' },
    ]);
  });
});

describe('expiry', () => {
  test('accepts answers exactly 7 days after dueAt', async () => {
    const { assignment, patient } = await createAssignedPatient();

    server.clock.setTime(addMilliseconds(assignment.dueAt, 7 * DAY_MS));

    expect((await submitAnswers(patient, assignment, [3])).status).toBe(200);
  });

  test('refuses answers and drafts a millisecond later', async () => {
    const { assignment, patient } = await createAssignedPatient();

    server.clock.setTime(addMilliseconds(assignment.dueAt, 7 * DAY_MS + 1));

    expect((await submitAnswers(patient, assignment, [3])).body.code).toBe('questionnaire_expired');
    expect((await saveDraft(patient, assignment, [3])).body.code).toBe('questionnaire_expired');
  });

  test('moves an assignment from the open list to the closed one', async () => {
    const { patient } = await createAssignedPatient();

    server.clock.advanceTime(9 * DAY_MS);

    expect((await listAssignments(patient, patient, '?isOpen=true')).items).toEqual([]);
    expect((await listAssignments(patient, patient, '?isOpen=false')).items).toMatchObject([{ status: 'expired' }]);
  });

  test('leaves a submitted assignment submitted', async () => {
    const { assignment, patient } = await createAssignedPatient();

    await submitAnswers(patient, assignment, [3]);
    server.clock.advanceTime(30 * DAY_MS);

    expect((await getAssignment(patient, assignment)).status).toBe('submitted');
  });
});

describe('clinician', () => {
  test('the first reader of the answers is kept', async () => {
    const { assignment, clinician, patient, team } = await createAssignedPatient();
    const colleague = await server.createClinician(team, { displayName: 'Priya Nair' });

    await submitAnswers(patient, assignment, [3]);
    await markRead(clinician, assignment);

    expect((await markRead(colleague, assignment)).body.readByName).toBe(clinician.displayName);
  });

  test('cannot mark answers read before they are submitted', async () => {
    const { assignment, clinician } = await createAssignedPatient();

    expect((await markRead(clinician, assignment)).status).toBe(409);
  });

  test('withdraws a pending assignment', async () => {
    const { assignment, clinician, patient } = await createAssignedPatient();

    await withdrawAssignment(clinician, assignment);

    expect((await listAssignments(patient, patient)).items).toEqual([]);
  });

  test('cannot withdraw submitted answers', async () => {
    const { assignment, clinician, patient } = await createAssignedPatient();

    await submitAnswers(patient, assignment, [3]);

    expect((await withdrawAssignment(clinician, assignment)).status).toBe(409);
  });

  test('pages through scores, latest first', async () => {
    const group = await server.createCareGroup();
    const path = `/patients/${group.patient.id}/questionnaire-scores?limit=2`;

    for (const score of [8, 0, 3]) {
      server.clock.advanceTime(1_000);
      await submitAnswers(group.patient, await assignQuestionnaire(group), [score]);
    }

    const firstPage = await group.clinician.strictApi.get(path);
    const secondPage = await group.clinician.strictApi.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(({ score }) => score)).toEqual([3, 0, 8]);
  });
});

test("answers 404 for another patient's assignment and to another team", async () => {
  const { assignment, team } = await createAssignedPatient();
  const otherPatient = await server.createPatient(team);
  const { clinician: otherClinician } = await server.createCareGroup();
  const responses = await Promise.all([
    otherPatient.api.get(`/questionnaire-assignments/${assignment.id}`),
    saveDraft(otherPatient, assignment, [3]),
    submitAnswers(otherPatient, assignment, [3]),
    markRead(otherClinician, assignment),
    withdrawAssignment(otherClinician, assignment),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

describe('assigning again with the same id', () => {
  function postAgain({ clinician, patient }, { dueAt, id, questionnaireId }) {
    return clinician.api.post(`/patients/${patient.id}/questionnaire-assignments`, { dueAt, id, questionnaireId });
  }

  test('answers with the stored assignment', async () => {
    const { assignment, ...group } = await createAssignedPatient();

    expect(await postAgain(group, assignment)).toMatchObject({ body: assignment, status: 200 });
  });

  test('is refused for another patient', async () => {
    const { assignment, clinician, team } = await createAssignedPatient();

    expect((await postAgain({ clinician, patient: await server.createPatient(team) }, assignment)).status).toBe(409);
  });
});
