import { createCall } from '../../src/call/create-call';
import { createObservable } from '../../src/session/create-observable';
import { createFakeAppState } from '../fakes/app-state';
import { createEmitter } from '../fakes/emitter';
import { createFakeWebrtc } from '../fakes/webrtc';

const APPOINTMENT_ID = 'appointment-1';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function buildParticipant(role, fields) {
  return { camera: 'on', microphone: 'on', presence: 'present', sessionId: `${role}-session`, ...fields };
}

/** A call on fake devices, not yet started. The test edits `room`, which every request returns. Needs fake timers. */
export function createCallHarness(role, { permissions = {} } = {}) {
  const frames = createEmitter();
  const { services: appStateServices, setState: setAppState } = createFakeAppState();
  const lockState = createObservable({ isLocked: false });
  const webrtc = createFakeWebrtc();
  const sessionId = `${role}-session`;
  const room = {
    clinician: role === 'clinician' ? buildParticipant('clinician') : null,
    patient: buildParticipant('patient'),
    status: 'open',
  };
  const getAccess = (device) => permissions[device] ?? 'granted';
  const services = {
    ...appStateServices,
    callAudio: { setRemoteTrack: jest.fn(), start: jest.fn(), stop: jest.fn() },
    mediaPermissions: {
      isGranted: async (device) => getAccess(device) === 'granted',
      request: async (device) => getAccess(device),
    },
    webrtc,
  };
  const buildResponse = () => ({ iceServers: [], room: { ...room }, sessionId });
  const sendRequest = jest.fn(async () => buildResponse());
  const sentFrames = [];
  const realtime = { send: (frame) => sentFrames.push(frame), subscribe: frames.subscribe };
  const call = createCall({
    appointmentId: APPOINTMENT_ID,
    role,
    runtime: { appLock: { state: lockState }, realtime, services, session: { sendRequest } },
  });

  async function receiveFrame(frame) {
    frames.emit({ appointmentId: APPOINTMENT_ID, sessionId, ...frame });
    await flushPromises();
  }

  return {
    buildResponse,
    call,
    getPhase: () => call.getState().phase,
    listLiveKinds: () => webrtc.listLiveTracks().map(({ kind }) => kind),
    listSentFrames: (type) => sentFrames.filter((frame) => frame.type === type),
    permissions,
    receiveFrame,
    receiveOffer: (fields) =>
      receiveFrame({
        offerId: 1,
        payload: { sdp: 'offer', type: 'offer' },
        peerId: 'peer-1',
        type: 'offer',
        ...fields,
      }),
    room,
    sendRequest,
    services,
    setAppState,
    setIsLocked: (isLocked) => lockState.setValue({ isLocked }),
    async start() {
      await call.start();
      await flushPromises();
    },
    updateRoom(changes, eventType = 'room.updated') {
      Object.assign(room, changes);
      return receiveFrame({ type: eventType });
    },
    webrtc,
  };
}
