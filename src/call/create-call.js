import { startAudioSession } from './audio-session';
import { createLocalMedia, MEDIA_DEVICES } from './local-media';
import { createObservableState } from './observable-state';
import { createPeerLink } from './peer-link';
import { createPresenceReporter } from './presence-reporter';

const ROLES = {
  clinician: { entryAction: 'admit', remoteRole: 'patient' },
  patient: { entryAction: 'join', remoteRole: 'clinician' },
};
const ROOM_EVENT_TYPES = ['appointment.updated', 'leave', 'room.admitted', 'room.updated'];

// A transfer or a revocation names no appointment.
function canAffectRoom(frame, appointmentId) {
  return (
    frame.type === 'user.updated' || (frame.appointmentId === appointmentId && ROOM_EVENT_TYPES.includes(frame.type))
  );
}

function findEndReason(room, role, sessionId) {
  if (room.status !== 'open') {
    return room.status;
  }
  if (!room[role]) {
    return 'changed';
  }
  return room[role].sessionId === sessionId ? null : 'replaced';
}

/**
 * One participant's stay in a video visit, the same for both roles and every platform.
 * - `phase`: entering, refused (with `error`), waiting, connecting, connected, reconnecting, failed or ended.
 * - `endReason`: left, completed, cancelled, missed, changed (the appointment moved), replaced (by another device) or
 *   inaccessible (the patient left this clinician's teams).
 * The room that the server returns decides each transition; events only prompt the next request for it.
 */
export function createCall({ appointmentId, role, runtime: { appLock, realtime, services, session } }) {
  const { entryAction, remoteRole } = ROLES[role];
  const { getState, setState, subscribe } = createObservableState({ phase: 'entering', room: null, sessionId: null });
  const path = `/appointments/${appointmentId}`;
  const media = createLocalMedia(services, { appLock, hasPreview: role === 'patient' });
  const link = createPeerLink({
    getIceServers: () => iceServers,
    isOfferer: role === 'clinician',
    sendSignal,
    webrtc: services.webrtc,
  });
  const presence = createPresenceReporter({
    onRefusal: () => end('inaccessible'),
    onResponse: applyResponse,
    sendReport,
  });
  let cleanupFunctions = [];
  let entryPromise;
  let iceServers;
  let remoteSessionId;
  let report;

  const isEnded = () => getState().phase === 'ended';
  const isInRoom = () => getState().sessionId !== null && !isEnded();

  function sendSignal(signal) {
    realtime.send({ ...signal, appointmentId, sessionId: getState().sessionId });
  }

  function sendReport() {
    const { camera, microphone } = media.getState();

    report = { camera, microphone, sessionId: getState().sessionId };
    return session.sendRequest({ body: report, method: 'PUT', path: `${path}/presence` });
  }

  function end(endReason) {
    if (!isEnded()) {
      setState({ endReason, phase: 'ended' });
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      presence.stop();
      link.close();
      media.stop();
    }
  }

  function updateLink(remote) {
    const { status } = link.getState();
    // Media can keep flowing while the other side cannot reach the server.
    const isReachable = remote?.presence === 'present' || (remote?.presence === 'away' && status === 'connected');

    if (!isReachable) {
      link.close();
    } else if (status === 'idle' || remote.sessionId !== remoteSessionId) {
      remoteSessionId = remote.sessionId;
      link.open();
    }
  }

  function applyResponse({ iceServers: nextIceServers, room }) {
    const endReason = findEndReason(room, role, getState().sessionId);

    if (endReason) {
      end(endReason);
      return;
    }
    iceServers = nextIceServers;
    setState({ room });
    updateLink(room[remoteRole]);
    handleLinkChange();
  }

  function handleLinkChange() {
    const { status } = link.getState();

    setState({ phase: status === 'idle' ? 'waiting' : status });
    if (status === 'idle') {
      media.stopCapture();
    } else {
      media.startCapture();
    }
  }

  function handleMediaChange() {
    const { audioTrack, camera, microphone, videoTrack } = media.getState();

    link.setLocalTracks({ audio: audioTrack, video: videoTrack });
    if (report && (camera !== report.camera || microphone !== report.microphone)) {
      presence.report();
    }
  }

  async function handleFrame(frame) {
    // An offer can overtake the response to the entry request.
    await entryPromise;
    if (!isInRoom()) {
      return;
    }
    if (frame.type === 'authenticated') {
      presence.report();
      link.restart();
    } else if (canAffectRoom(frame, appointmentId)) {
      presence.report();
    } else if (frame.sessionId === getState().sessionId) {
      link.handleSignal(frame);
      if (frame.type === 'offer') {
        // Supersedes a response in flight from before the admission, which would close the link.
        presence.report();
      }
    }
  }

  function handleEntry(response) {
    setState({ sessionId: response.sessionId });
    if (isEnded()) {
      sendSignal({ type: 'leave' });
      return;
    }
    // Someone who returns after switching a device off finds it off.
    for (const device of MEDIA_DEVICES) {
      if (response.room[role]?.[device] === 'off') {
        media.setEnabled(device, false);
      }
    }
    applyResponse(response);
    presence.report();
  }

  /** Resolves once the phase is no longer `entering`. */
  function enter() {
    setState({ error: null, phase: 'entering' });
    entryPromise = session
      .sendRequest({ method: 'POST', path: `${path}/${entryAction}` })
      .then(handleEntry, (error) => !isEnded() && setState({ error, phase: 'refused' }));
    return entryPromise;
  }

  return {
    getState,
    leave(endReason = 'left') {
      if (isInRoom()) {
        sendSignal({ type: 'leave' });
      }
      end(endReason);
    },
    link,
    media,
    remoteRole,
    retry: () => (getState().phase === 'refused' ? enter() : link.retry()),
    start() {
      cleanupFunctions = [
        link.subscribe(handleLinkChange),
        media.subscribe(handleMediaChange),
        realtime.subscribe(handleFrame),
        services.appState.subscribe((state) => state === 'active' && isInRoom() && presence.report()),
        startAudioSession({ callAudio: services.callAudio, link, media }),
      ];
      media.start();
      return enter();
    },
    subscribe,
  };
}
