const TRACK_KINDS = ['audio', 'video'];

// Lip sync applies only within one stream, and react-native-webrtc cannot give an answerer's senders a stream id.
const groupRemoteTracks = ({ sdp, type }) => ({ sdp: sdp.replaceAll('msid:- ', 'msid:remote '), type });

/**
 * One RTCPeerConnection, with its operations run in order. Audio and video are always negotiated in both directions,
 * so a track can start or stop without another offer.
 */
export function createPeer({ iceServers, onStateChange, onTrack, sendSignal, webrtc }) {
  const connection = webrtc.createPeerConnection({ bundlePolicy: 'max-bundle', iceServers });
  let taskPromise = Promise.resolve();
  let isClosed = false;
  let latestOfferId = 0;
  let localTracks = {};
  let pendingCandidates = [];

  const whileOpen =
    (callback) =>
    (...parameters) =>
      isClosed ? undefined : callback(...parameters);
  const send = whileOpen(sendSignal);
  const reportState = whileOpen(onStateChange);

  function enqueueTask(task) {
    taskPromise = taskPromise.then(whileOpen(task)).catch(() => reportState('failed'));
  }

  async function attachLocalTracks() {
    for (const { receiver, sender } of connection.getTransceivers()) {
      const track = localTracks[receiver.track.kind] ?? null;

      if (sender.track !== track) {
        await sender.replaceTrack(track);
      }
    }
  }

  async function addPendingCandidates() {
    const candidates = pendingCandidates;

    pendingCandidates = [];
    for (const candidate of candidates) {
      // A candidate from before an ICE restart is rejected, and the others still apply.
      await connection.addIceCandidate(candidate).catch(() => {});
    }
  }

  // Sent first, because a phone can report candidates before setLocalDescription resolves.
  async function publishDescription({ sdp, type }, offerId) {
    send({ offerId, payload: { sdp, type }, type });
    await connection.setLocalDescription({ sdp, type });
  }

  connection.onconnectionstatechange = () => reportState(connection.connectionState);
  connection.onicecandidate = ({ candidate }) => candidate && send({ payload: candidate.toJSON(), type: 'ice' });
  connection.ontrack = whileOpen(({ track }) => onTrack(track));

  return {
    acceptAnswer: ({ offerId = latestOfferId, payload }) =>
      enqueueTask(async () => {
        if (offerId === latestOfferId) {
          await connection.setRemoteDescription(groupRemoteTracks(payload));
          await addPendingCandidates();
        }
      }),

    acceptCandidate: ({ payload }) =>
      enqueueTask(async () => {
        pendingCandidates.push(payload);
        if (connection.remoteDescription) {
          await addPendingCandidates();
        }
      }),

    acceptOffer: ({ offerId, payload }) =>
      enqueueTask(async () => {
        await connection.setRemoteDescription(groupRemoteTracks(payload));
        for (const transceiver of connection.getTransceivers()) {
          transceiver.direction = 'sendrecv';
        }
        await attachLocalTracks();
        await publishDescription(await connection.createAnswer(), offerId);
        await addPendingCandidates();
      }),

    close() {
      isClosed = true;
      connection.close();
    },

    getStats: () => connection.getStats(),

    /** Every offer after the first restarts ICE. */
    sendOffer: () =>
      enqueueTask(async () => {
        const iceRestart = latestOfferId > 0;

        latestOfferId += 1;
        if (!iceRestart) {
          TRACK_KINDS.forEach((kind) => connection.addTransceiver(kind, { direction: 'sendrecv' }));
          await attachLocalTracks();
        }
        await publishDescription(await connection.createOffer({ iceRestart }), latestOfferId);
      }),

    setLocalTracks(tracks) {
      localTracks = tracks;
      enqueueTask(attachLocalTracks);
    },
  };
}
