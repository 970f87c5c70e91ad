import { expect, onTestFinished, test } from 'vitest';

import { startLocalServer } from '../../dev/local-server.js';
import { addWaitingPatient, createAdmittedVisit, createWaitingVisit, getRoom } from '../support/clinic.js';
import { setUpTestServer } from '../support/test-server.js';
import { openAuthenticatedSocket } from '../support/test-socket.js';

const server = setUpTestServer();

const OFFER = { sdp: 'v=0', type: 'offer' };

async function connectVisit(visit, patientServer = server) {
  return {
    ...visit,
    appointmentId: visit.appointment.id,
    clinicianSocket: await openAuthenticatedSocket(server, visit.clinician),
    patientSocket: await openAuthenticatedSocket(patientServer, visit.patient),
  };
}

const startCall = async () => connectVisit(await createAdmittedVisit(server));

/** A socket's frames are handled in order, so the event after its `leave` proves that the earlier ones are done. */
async function leaveRoom(socket, appointmentId) {
  const eventCount = socket.listFrames('room.updated').length;

  socket.send({ appointmentId, type: 'leave' });
  await socket.waitForFrame('room.updated', eventCount);
}

test('sends room.admitted to the patient', async () => {
  const { appointmentId, clinician, path, patientSocket } = await connectVisit(await createWaitingVisit(server));

  await clinician.strictApi.post(`${path}/admit`);

  expect(await patientSocket.waitForFrame('room.admitted')).toMatchObject({ appointmentId });
});

test('relays an offer and its answer', async () => {
  const { appointmentId, clinicianSocket, patientSocket } = await startCall();

  clinicianSocket.send({ appointmentId, payload: OFFER, type: 'offer' });
  patientSocket.send({ appointmentId, payload: { sdp: 'v=1' }, type: 'answer' });

  expect(await patientSocket.waitForFrame('offer')).toMatchObject({ appointmentId, payload: OFFER });
  expect(await clinicianSocket.waitForFrame('answer')).toMatchObject({ appointmentId, payload: { sdp: 'v=1' } });
});

test('relays a 40 kB offer and its candidates in order between server instances', async () => {
  const otherServer = await startLocalServer(server.databaseUrl);

  onTestFinished(otherServer.stop);

  const { appointmentId, clinicianSocket, patientSocket } = await connectVisit(
    await createAdmittedVisit(server),
    otherServer,
  );
  const frames = [
    { payload: { sdp: 'a'.repeat(40_000) }, type: 'offer' },
    ...Array.from({ length: 20 }, (_value, index) => ({ payload: { candidate: String(index) }, type: 'ice' })),
  ];

  frames.forEach((frame) => clinicianSocket.send({ ...frame, appointmentId }));
  await patientSocket.waitForFrame('ice', 19);

  expect(patientSocket.frames.filter(({ payload }) => payload)).toMatchObject(frames);
});

test('relays nothing before the admission', async () => {
  const { appointmentId, clinicianSocket, patientSocket } = await connectVisit(await createWaitingVisit(server));

  patientSocket.send({ appointmentId, payload: OFFER, type: 'offer' });
  await leaveRoom(patientSocket, appointmentId);
  await clinicianSocket.waitForFrame('room.updated');

  expect(clinicianSocket.listFrames('offer')).toEqual([]);
});

test('relays nothing from another patient who is waiting', async () => {
  const call = await startCall();
  const otherVisit = await addWaitingPatient(server, call);
  const otherSocket = await openAuthenticatedSocket(server, otherVisit.patient);

  otherSocket.send({ appointmentId: call.appointmentId, payload: OFFER, type: 'offer' });
  await leaveRoom(otherSocket, otherVisit.appointment.id);
  await call.clinicianSocket.waitForFrame('room.updated', 1);

  expect([...call.clinicianSocket.listFrames('offer'), ...call.patientSocket.listFrames('offer')]).toEqual([]);
});

test("relays nothing to the admitting clinician's colleague", async () => {
  const { appointmentId, patientSocket, team } = await startCall();
  const colleagueSocket = await openAuthenticatedSocket(server, await server.createClinician(team));

  patientSocket.send({ appointmentId, payload: OFFER, type: 'answer' });
  await leaveRoom(patientSocket, appointmentId);
  await colleagueSocket.waitForFrame('room.updated');

  expect(colleagueSocket.listFrames('answer')).toEqual([]);
});

test('relays nothing after the visit is completed', async () => {
  const { appointmentId, clinician, clinicianSocket, path, patientSocket } = await startCall();

  await clinician.strictApi.post(`${path}/complete`);
  clinicianSocket.send({ appointmentId, payload: OFFER, type: 'offer' });
  await leaveRoom(clinicianSocket, appointmentId);
  await patientSocket.waitForFrame('room.updated');

  expect(patientSocket.listFrames('offer')).toEqual([]);
});

test.each([
  ['a replaced session', (call) => ({ sessionId: call.patientSession.sessionId })],
  ['a malformed appointmentId', () => ({ appointmentId: "1' OR true" })],
  ['a malformed sessionId', () => ({ sessionId: 7 })],
])('drops a frame with %s and keeps the socket open', async (_description, buildFields) => {
  const call = await startCall();
  const frame = { appointmentId: call.appointmentId, type: 'ice' };

  await call.patient.strictApi.post(`${call.path}/join`);
  call.patientSocket.send({ ...frame, payload: 'dropped', ...buildFields(call) });
  call.patientSocket.send({ ...frame, payload: 'relayed' });

  expect((await call.clinicianSocket.waitForFrame('ice')).payload).toBe('relayed');
});

test('tells the clinician that the patient has left', async () => {
  const call = await startCall();

  call.patientSocket.send({ appointmentId: call.appointmentId, type: 'leave' });
  await call.clinicianSocket.waitForFrame('leave');

  expect((await getRoom(call)).patient.presence).toBe('left');
});

test('refuses to admit a patient who has just left', async () => {
  const { appointmentId, clinician, path, patientSocket } = await connectVisit(await createWaitingVisit(server));

  await leaveRoom(patientSocket, appointmentId);

  expect((await clinician.api.post(`${path}/admit`)).body.code).toBe('patient_not_waiting');
});

test('returns the patient to the waiting room when the clinician leaves', async () => {
  const call = await startCall();

  await leaveRoom(call.clinicianSocket, call.appointmentId);

  expect(await getRoom(call)).toMatchObject({ clinician: null, patient: { presence: 'present' }, status: 'open' });
});
