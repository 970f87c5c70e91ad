import { expect, test } from 'vitest';

import { createAdmittedVisit, getRoom } from '../support/clinic.js';
import { INSIDERS, OUTSIDERS, PATIENT, TEAM } from '../support/operations/callers.js';
import { createFixtures } from '../support/operations/fixtures.js';
import { buildRequest, findOperation, OPERATIONS, sendRequest } from '../support/operations/index.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

// [event type, an operation that publishes it, who receives it]
const EVENT_CASES = [
  ['appointment.updated', 'createAppointment', INSIDERS],
  ['appointment.updated', 'setAppointmentReminders', PATIENT],
  ['diary.updated', 'saveDiaryEntry', INSIDERS],
  ['goal.updated', 'saveGoalEntry', INSIDERS],
  ['letter.read', 'markLetterRead', INSIDERS],
  ['letter.sent', 'sendLetter', INSIDERS],
  ['letter.withdrawn', 'withdrawLetter', INSIDERS],
  ['library.updated', 'createQuestionnaire', TEAM],
  ['measure.updated', 'createMeasureAssignment', INSIDERS],
  ['questionnaire.submitted', 'submitQuestionnaire', INSIDERS],
  ['questionnaire.updated', 'createQuestionnaireAssignment', INSIDERS],
  ['questionnaire.updated', 'saveQuestionnaireDraft', []],
  ['reading.created', 'createReading', INSIDERS],
  ['reading.reviewed', 'reviewReadings', INSIDERS],
  ['reading.updated', 'markReadingInError', INSIDERS],
  ['recovery.updated', 'setMilestoneCompletion', INSIDERS],
  ['resource.updated', 'assignResources', INSIDERS],
  ['room.admitted', 'admitPatient', INSIDERS],
  ['room.updated', 'joinRoom', INSIDERS],
  ['team.updated', 'updateTeam', TEAM],
  ['user.updated', 'updateClinician', TEAM],
  ['user.updated', 'updatePatient', INSIDERS],
];
const EVENT_TYPES = EVENT_CASES.map(([type]) => type);
const EVENT_KEY_PATTERN = /^(type|flag|\w+Ids?)$/;
const SIGNALLING_TYPES = ['offer', 'answer', 'ice', 'restart', 'leave'];

/** Opens a socket for each name. `collectFrames` resolves to each name's frames of everything published so far. */
async function openSockets(fixtures, names) {
  const users = await Promise.all(names.map(fixtures.get));
  const sockets = await Promise.all(users.map((user) => openAuthenticatedSocket(server, user)));

  async function collectSocketFrames(socket, index) {
    // The pong follows every frame that the server has sent. Some operations close their user's socket instead.
    socket.socket.ping();
    await Promise.race([new Promise((resolve) => socket.socket.once('pong', resolve)), socket.waitForClose()]);
    return [names[index], socket.frames.filter(({ type }) => !['authenticated', 'ping'].includes(type))];
  }

  return {
    collectFrames: async () => Object.fromEntries(await Promise.all(sockets.map(collectSocketFrames))),
    getSocket: (name) => sockets[names.indexOf(name)],
  };
}

async function collectOperationEvents(operation) {
  const fixtures = createFixtures(server);
  const request = await buildRequest(fixtures, operation);
  const { collectFrames } = await openSockets(fixtures, [...INSIDERS, ...OUTSIDERS]);

  expect(await sendRequest(await fixtures.get(operation.allowed[0]), operation, request)).toMatchObject({ ok: true });
  return collectFrames();
}

const listRecipients = (framesByName, type) =>
  Object.keys(framesByName).filter((name) => framesByName[name].some((frame) => frame.type === type));

test.each(EVENT_CASES)('%s from %s reaches only %j', async (type, operationId, recipients) => {
  expect(listRecipients(await collectOperationEvents(findOperation(operationId)), type)).toEqual(recipients);
});

test.each(OPERATIONS.filter(({ allowed, method }) => allowed && method !== 'get'))(
  '$operationId publishes only listed event types, only ids, and nothing to an outsider',
  async (operation) => {
    const framesByName = await collectOperationEvents(operation);
    const events = Object.values(framesByName).flat();

    expect(OUTSIDERS.flatMap((name) => framesByName[name])).toEqual([]);
    expect(events.filter(({ type }) => !EVENT_TYPES.includes(type))).toEqual([]);
    expect(events.flatMap(Object.keys).filter((key) => !EVENT_KEY_PATTERN.test(key))).toEqual([]);
  },
);

test.each(['revokeUser', 'transferPatient'])(
  'after %s, the user who lost access receives no event',
  async (operationId) => {
    const fixtures = createFixtures(server);
    const operation = { ...findOperation(operationId), params: { userId: '{colleague.id}' } };
    const reading = await buildRequest(fixtures, findOperation('createReading'));
    const { collectFrames } = await openSockets(fixtures, ['colleague']);

    await sendRequest(await fixtures.get('admin'), operation, await buildRequest(fixtures, operation));
    const response = await sendRequest(await fixtures.get('patient'), findOperation('createReading'), reading);

    expect(response.status).toBe(201);
    expect(listRecipients(await collectFrames(), 'reading.created')).toEqual([]);
  },
);

async function arrangeCall() {
  const visit = await createAdmittedVisit(server);
  const fixtures = createFixtures(server, { admin: visit.clinician, patient: visit.patient, team: visit.team });

  return { ...(await openSockets(fixtures, [...INSIDERS, ...OUTSIDERS])), fixtures, visit };
}

test.each(
  SIGNALLING_TYPES.flatMap((type) => [
    [type, 'patient', 'admin'],
    [type, 'admin', 'patient'],
  ]),
)('a signalling frame %s from %s reaches only %s', async (type, sender, recipient) => {
  const { collectFrames, getSocket, visit } = await arrangeCall();

  getSocket(sender).send({ appointmentId: visit.appointment.id, payload: {}, type });
  await getSocket(recipient).waitForFrame(type);

  expect(listRecipients(await collectFrames(), type)).toEqual([recipient]);
});

test.each(['colleague', ...OUTSIDERS])(
  'every signalling frame from %s, who is in another call, is dropped',
  async (name) => {
    const { collectFrames, fixtures, getSocket, visit } = await arrangeCall();
    const sender = await fixtures.get(name);
    const team = { id: sender.teamIds[0] };
    const peer = await (sender.role === 'patient' ? server.createClinician(team) : server.createPatient(team));
    const ownVisit = await createAdmittedVisit(server, { group: { [peer.role]: peer, [sender.role]: sender } });
    const peerSocket = await openAuthenticatedSocket(server, peer);

    for (const type of SIGNALLING_TYPES) {
      for (const sessionId of [undefined, visit.patientSession.sessionId, visit.clinicianSession.sessionId]) {
        getSocket(name).send({ appointmentId: visit.appointment.id, payload: {}, sessionId, type });
      }
    }
    // A socket's frames are handled in order, so this one arrives after the others have been handled.
    getSocket(name).send({ appointmentId: ownVisit.appointment.id, payload: {}, type: 'offer' });
    await peerSocket.waitForFrame('offer');

    expect(
      Object.values(await collectFrames())
        .flat()
        .filter(({ type }) => SIGNALLING_TYPES.includes(type)),
    ).toEqual([]);
    expect(await getRoom(visit)).toMatchObject({
      clinician: { presence: 'present' },
      patient: { presence: 'present' },
    });
  },
);
