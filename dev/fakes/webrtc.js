const TRACK_KINDS = ['audio', 'video'];

/** Records what it is given. A test moves it between states with `setConnectionState`. */
function createFakePeerConnection(configuration) {
  const transceivers = [];

  const connection = {
    async addIceCandidate(candidate) {
      if (!connection.remoteDescription) {
        throw new Error('addIceCandidate was called before setRemoteDescription');
      }
      connection.candidates.push(candidate);
    },
    addTransceiver(kind) {
      const sender = { replaceTrack: async (track) => Object.assign(sender, { track }), track: null };

      transceivers.push({ receiver: { track: { kind } }, sender });
    },
    candidates: [],
    close() {
      connection.connectionState = 'closed';
    },
    configuration,
    connectionState: 'new',
    createAnswer: async () => ({ sdp: 'answer', type: 'answer' }),
    createOffer: async ({ iceRestart }) => ({ sdp: iceRestart ? 'restart offer' : 'first offer', type: 'offer' }),
    getStats: async () => new Map(),
    getTransceivers: () => transceivers,
    listSentKinds: () => transceivers.flatMap(({ sender }) => sender.track?.kind ?? []),
    setConnectionState(connectionState) {
      connection.connectionState = connectionState;
      connection.onconnectionstatechange();
    },
    async setLocalDescription(description) {
      connection.localDescription = description;
    },
    async setRemoteDescription(description) {
      if (transceivers.length === 0) {
        TRACK_KINDS.forEach(connection.addTransceiver);
      }
      if (!connection.remoteDescription) {
        transceivers.forEach(({ receiver }) => connection.ontrack(receiver));
      }
      connection.remoteDescription = description;
    },
  };

  return connection;
}

/** The `webrtc` service without devices or a network, for Jest. */
export function createFakeWebrtc() {
  const connections = [];
  const tracks = [];

  return {
    async captureTrack(constraints) {
      const track = { constraints, kind: constraints.audio ? 'audio' : 'video', readyState: 'live' };

      tracks.push(track);
      return { stop: () => Object.assign(track, { readyState: 'ended' }), track };
    },
    connections,
    createPeerConnection(configuration) {
      connections.push(createFakePeerConnection(configuration));
      return connections.at(-1);
    },
    listLiveTracks: () => tracks.filter((track) => track.readyState === 'live'),
  };
}
