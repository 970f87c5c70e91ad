import { buildParticipant, createCallHarness, flushPromises } from '../../dev/testing/call-harness';
import { createDeferred } from '../../dev/testing/timing';
import { CAPTURE_RETRY_DELAY_MS } from './device-capture';
import { PREVIEW_STOP_TIMEOUT_MS } from './local-media';
import { FAILURE_TIMEOUT_MS } from './peer-link';
import { PRESENCE_INTERVAL_MS } from './presence-reporter';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function startWaiting(options) {
  const harness = createCallHarness('patient', options);

  await harness.start();
  return harness;
}

const admit = (harness) => harness.updateRoom({ clinician: buildParticipant('clinician') }, 'room.admitted');

async function connect(harness) {
  await admit(harness);
  harness.call.media.handlePreviewStopped();
  await harness.receiveOffer();

  const connection = harness.webrtc.connections.at(-1);

  connection.setConnectionState('connected');
  return { ...harness, connection };
}

describe('waiting room', () => {
  test('captures nothing before the admission', async () => {
    const { getPhase, listLiveKinds } = await startWaiting();

    expect([getPhase(), listLiveKinds()]).toEqual(['waiting', []]);
  });

  test('recovers the admission over REST when no event arrives', async () => {
    const { getPhase, room } = await startWaiting();

    room.clinician = buildParticipant('clinician');
    await jest.advanceTimersByTimeAsync(PRESENCE_INTERVAL_MS);

    expect(getPhase()).toBe('connecting');
  });

  test('keeps waiting when the admitting clinician is no longer present', async () => {
    const { getPhase, updateRoom } = await startWaiting();

    await updateRoom({ clinician: buildParticipant('clinician', { presence: 'away' }) });

    expect(getPhase()).toBe('waiting');
  });

  test('enters on retry after a failed request', async () => {
    const { call, getPhase, sendRequest, start } = createCallHarness('patient');

    sendRequest.mockRejectedValueOnce({ kind: 'network' });
    await start();
    expect(getPhase()).toBe('refused');

    await call.retry();
    expect(getPhase()).toBe('waiting');
  });

  test('keeps reporting presence after a failed report', async () => {
    const { sendRequest } = await startWaiting();

    sendRequest.mockClear().mockRejectedValueOnce({ kind: 'network' });
    await jest.advanceTimersByTimeAsync(2 * PRESENCE_INTERVAL_MS);

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });
});

describe('negotiation', () => {
  test('creates one peer connection when room.admitted arrives twice', async () => {
    const harness = await connect(await startWaiting());

    await admit(harness);

    expect([harness.webrtc.connections.length, harness.getPhase()]).toEqual([1, 'connected']);
  });

  test('applies candidates that precede the offer, in order', async () => {
    const harness = await startWaiting();

    await harness.receiveFrame({ payload: 'first', peerId: 'peer-1', type: 'ice' });
    await harness.receiveFrame({ payload: 'second', peerId: 'peer-1', type: 'ice' });

    expect((await connect(harness)).connection.candidates).toEqual(['first', 'second']);
  });

  test("ignores a signal for another tab's session", async () => {
    const { receiveOffer, webrtc } = await startWaiting();

    await receiveOffer({ sessionId: 'another-session' });

    expect(webrtc.connections).toEqual([]);
  });

  test('ignores a room from before the admission that arrives after the offer', async () => {
    const harness = await startWaiting();
    const staleResponse = harness.buildResponse();
    const deferred = createDeferred();

    harness.sendRequest.mockReturnValueOnce(deferred.promise);
    await jest.advanceTimersByTimeAsync(PRESENCE_INTERVAL_MS);
    harness.room.clinician = buildParticipant('clinician');
    await harness.receiveOffer();
    deferred.resolve(staleResponse);
    await flushPromises();

    expect(harness.webrtc.connections[0].connectionState).toBe('new');
  });

  test('puts the remote tracks in one stream, for lip sync', async () => {
    const { receiveOffer, room, webrtc } = await startWaiting();

    room.clinician = buildParticipant('clinician');
    await receiveOffer({ payload: { sdp: 'a=msid:- audio\r\na=msid:- video', type: 'offer' } });

    expect(webrtc.connections[0].remoteDescription.sdp).toBe('a=msid:remote audio\r\na=msid:remote video');
  });

  test('reports a call that cannot connect', async () => {
    const harness = await startWaiting();

    await admit(harness);
    await jest.advanceTimersByTimeAsync(FAILURE_TIMEOUT_MS);

    expect(harness.getPhase()).toBe('failed');
  });

  test('asks for an ICE restart when the connection is lost', async () => {
    const { connection, getPhase, listSentFrames } = await connect(await startWaiting());

    connection.setConnectionState('disconnected');

    expect([getPhase(), listSentFrames('restart').length]).toEqual(['reconnecting', 1]);
  });
});

describe('devices', () => {
  test('sends only what has been switched on since the waiting room', async () => {
    const harness = await startWaiting();

    await harness.call.media.toggle('camera');
    await harness.call.media.toggle('microphone');

    const { connection } = await connect(harness);

    expect(connection.listSentKinds()).toEqual([]);

    await harness.call.media.toggle('microphone');
    await flushPromises();
    expect(connection.listSentKinds()).toEqual(['audio']);
  });

  test('keeps the camera off for a patient who rejoins after switching it off', async () => {
    const harness = createCallHarness('patient');

    harness.room.patient.camera = 'off';
    await harness.start();

    expect((await connect(harness)).connection.listSentKinds()).toEqual(['audio']);
  });

  test('opens the camera only after the preview has stopped or timed out', async () => {
    const harness = await startWaiting();

    await admit(harness);
    expect(harness.listLiveKinds()).toEqual(['audio']);

    await jest.advanceTimersByTimeAsync(PREVIEW_STOP_TIMEOUT_MS);
    expect(harness.listLiveKinds()).toEqual(['audio', 'video']);
  });

  test.each([
    [1, 'on'],
    [2, 'unavailable'],
  ])('after %i failures to open the camera its status is %s', async (failureCount, expectedStatus) => {
    const harness = await startWaiting();

    await admit(harness);

    const captureTrack = jest.spyOn(harness.webrtc, 'captureTrack');

    Array.from({ length: failureCount }, () => captureTrack.mockRejectedValueOnce(new Error('camera is in use')));
    harness.call.media.handlePreviewStopped();
    await jest.advanceTimersByTimeAsync(CAPTURE_RETRY_DELAY_MS);

    expect(harness.call.media.getState().camera).toBe(expectedStatus);
  });

  test('starts a camera that was allowed in the settings during the call', async () => {
    const harness = await connect(await startWaiting({ permissions: { camera: 'denied' } }));

    harness.permissions.camera = 'granted';
    harness.setAppState('active');
    await flushPromises();

    expect(harness.connection.listSentKinds()).toEqual(['audio', 'video']);
    expect(harness.services.callAudio.start).toHaveBeenLastCalledWith({ hasCamera: true, hasMicrophone: true });
  });

  test('replaces the front camera with the back one on Flip', async () => {
    const { call, webrtc } = await connect(await startWaiting({ permissions: { microphone: 'denied' } }));

    call.media.flipCamera();
    await flushPromises();

    expect(webrtc.listLiveTracks().map(({ constraints }) => constraints.video.facingMode)).toEqual(['environment']);
  });

  test('starts the camera only in the foreground for a patient admitted in the background', async () => {
    const harness = await startWaiting();

    harness.setAppState('background');
    await connect(harness);
    expect(harness.listLiveKinds()).toEqual(['audio']);

    harness.setAppState('active');
    await flushPromises();
    expect(harness.listLiveKinds()).toEqual(['audio', 'video']);
  });

  test('starts the camera only after the unlock for a patient admitted behind the lock', async () => {
    const harness = await startWaiting();

    harness.setIsLocked(true);
    await connect(harness);
    expect(harness.listLiveKinds()).toEqual(['audio']);

    harness.setIsLocked(false);
    await flushPromises();
    expect(harness.listLiveKinds()).toEqual(['audio', 'video']);
  });

  test('keeps the sound and reports a paused camera in the background on iOS', async () => {
    const { connection, sendRequest, setAppState, webrtc } = await connect(await startWaiting());

    webrtc.pausesCameraInBackground = true;
    setAppState('background');
    await flushPromises();

    expect([connection.listSentKinds(), sendRequest.mock.lastCall[0].body.camera]).toEqual([['audio'], 'paused']);
  });
});

describe('leaving', () => {
  test('stops a track that getUserMedia delivers after Leave', async () => {
    const harness = await startWaiting();
    const deferred = createDeferred();
    const { captureTrack } = harness.webrtc;

    harness.webrtc.captureTrack = jest.fn((constraints) => deferred.promise.then(() => captureTrack(constraints)));
    await connect(harness);
    harness.call.leave();
    deferred.resolve();
    await flushPromises();

    expect([harness.webrtc.captureTrack.mock.calls.length, harness.listLiveKinds()]).toEqual([2, []]);
  });

  test('ignores an admission that crosses with Leave', async () => {
    const harness = await startWaiting();

    harness.call.leave();
    await admit(harness);
    await harness.receiveOffer();

    expect([harness.webrtc.connections, harness.listLiveKinds()]).toEqual([[], []]);
    expect(harness.listSentFrames('leave')).toHaveLength(1);
  });

  test('leaves the room when the entry request resolves after Leave', async () => {
    const { call, listSentFrames } = createCallHarness('patient');
    const entryPromise = call.start();

    call.leave();
    await entryPromise;

    expect(listSentFrames('leave')).toMatchObject([{ sessionId: 'patient-session' }]);
  });

  test.each([
    ['completed', { status: 'completed' }],
    ['cancelled', { status: 'cancelled' }],
    ['changed', { patient: null }],
    ['replaced', { patient: buildParticipant('patient', { sessionId: 'second-device' }) }],
  ])('releases everything when the visit is %s', async (expectedReason, changes) => {
    const { call, connection, listLiveKinds, services, updateRoom } = await connect(await startWaiting());

    await updateRoom(changes);

    expect(call.getState().endReason).toBe(expectedReason);
    expect([listLiveKinds(), connection.connectionState, jest.getTimerCount()]).toEqual([[], 'closed', 0]);
    expect(services.callAudio.stop).toHaveBeenCalled();
  });

  test('returns to the waiting room without tracks when the clinician leaves', async () => {
    const { getPhase, listLiveKinds, updateRoom } = await connect(await startWaiting());

    await updateRoom({ clinician: null }, 'leave');

    expect([getPhase(), listLiveKinds()]).toEqual(['waiting', []]);
  });
});
