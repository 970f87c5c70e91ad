import { buildParticipant, createCallHarness, flushPromises } from '../../dev/testing/call-harness';
import { FAILURE_TIMEOUT_MS, RETRY_INTERVAL_MS } from './peer-link';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const ANSWER = { sdp: 'answer', type: 'answer' };

async function startConnecting() {
  const harness = createCallHarness('clinician');

  await harness.start();
  return { ...harness, connection: harness.webrtc.connections[0] };
}

async function startConnected() {
  const harness = await startConnecting();

  await harness.receiveFrame({ ...harness.listSentFrames('offer')[0], payload: ANSWER, type: 'answer' });
  harness.connection.setConnectionState('connected');
  return harness;
}

const listOffers = ({ listSentFrames }) => listSentFrames('offer').map(({ payload }) => payload.sdp);

test('offers once when room.admitted arrives twice', async () => {
  const harness = await startConnecting();

  await harness.updateRoom({}, 'room.admitted');
  await harness.updateRoom({}, 'room.admitted');

  expect(listOffers(harness)).toEqual(['first offer']);
});

test('applies a candidate that precedes the answer', async () => {
  const { connection, receiveFrame } = await startConnecting();

  await receiveFrame({ payload: 'candidate', type: 'ice' });
  await receiveFrame({ payload: ANSWER, type: 'answer' });

  expect(connection.candidates).toEqual(['candidate']);
});

test('shows reconnecting, restarts ICE and resumes when the network changes', async () => {
  const harness = await startConnected();

  harness.connection.setConnectionState('disconnected');
  await flushPromises();
  expect([harness.getPhase(), listOffers(harness)]).toEqual(['reconnecting', ['first offer', 'restart offer']]);

  harness.connection.setConnectionState('connected');
  expect(harness.getPhase()).toBe('connected');
});

test('ignores the answer to a superseded offer', async () => {
  const { connection, receiveFrame } = await startConnected();

  await receiveFrame({ type: 'restart' });
  await receiveFrame({ type: 'restart' });
  await receiveFrame({ offerId: 2, payload: { sdp: 'stale answer', type: 'answer' }, type: 'answer' });

  expect(connection.remoteDescription).toEqual(ANSWER);
});

test('offers again when the socket returns, because the first offer may have been lost', async () => {
  const harness = await startConnecting();

  await harness.receiveFrame({ type: 'authenticated' });

  expect(listOffers(harness)).toHaveLength(2);
});

test('replaces the peer connection when an ICE restart does not help', async () => {
  const { connection, webrtc } = await startConnected();

  connection.setConnectionState('failed');
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(webrtc.connections.map(({ connectionState }) => connectionState)).toEqual(['closed', 'new']);
});

test('recovers by itself after reporting a failure', async () => {
  const { getPhase, webrtc } = await startConnecting();

  await jest.advanceTimersByTimeAsync(FAILURE_TIMEOUT_MS + RETRY_INTERVAL_MS);
  expect(getPhase()).toBe('failed');

  webrtc.connections.at(-1).setConnectionState('connected');
  expect(getPhase()).toBe('connected');
});

test('sees a patient who leaves as they are admitted', async () => {
  const { connection, getPhase, updateRoom } = await startConnecting();

  await updateRoom({ patient: buildParticipant('patient', { presence: 'left' }) }, 'leave');

  expect([getPhase(), connection.connectionState]).toEqual(['waiting', 'closed']);
});

test('keeps a connected call while the patient cannot reach the server', async () => {
  const { getPhase, updateRoom } = await startConnected();

  await updateRoom({ patient: buildParticipant('patient', { presence: 'away' }) });

  expect(getPhase()).toBe('connected');
});

test("connects to the patient's second device with a new peer connection", async () => {
  const { updateRoom, webrtc } = await startConnected();

  await updateRoom({ patient: buildParticipant('patient', { sessionId: 'second-device' }) });

  expect(webrtc.connections.map((connection) => connection.connectionState)).toEqual(['closed', 'new']);
  expect(webrtc.connections[1].listSentKinds()).toEqual(['audio', 'video']);
});

test('ends the call as soon as the patient is transferred to another team', async () => {
  const { call, connection, receiveFrame, sendRequest } = await startConnected();

  sendRequest.mockRejectedValue({ kind: 'refusal', status: 404 });
  await receiveFrame({ appointmentId: undefined, sessionId: undefined, type: 'user.updated' });

  expect([call.getState().endReason, connection.connectionState]).toEqual(['inaccessible', 'closed']);
});
