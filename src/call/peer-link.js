import uuid from 'react-native-uuid';

import { createObservableState } from './observable-state';
import { createPeer } from './peer';

export const RETRY_INTERVAL_MS = 10_000;
export const FAILURE_TIMEOUT_MS = 20_000;

const NO_REMOTE_TRACKS = { audioTrack: null, videoTrack: null };

/**
 * Keeps a peer connection to the other participant. `status` is idle, connecting, connected, reconnecting or failed.
 * Only one side offers, so offers never collide. It answers a lost connection with an ICE restart, then with a new
 * peer connection every RETRY_INTERVAL_MS, also after reporting `failed`.
 */
export function createPeerLink({ getIceServers, isOfferer, sendSignal, webrtc }) {
  const { getState, setState, subscribe } = createObservableState({ status: 'idle', ...NO_REMOTE_TRACKS });
  let peer = null;
  let peerId;
  let hasPeerConnected = false;
  let earlyCandidates = [];
  let localTracks = {};
  let failureTimer;
  let retryTimer;

  function setStatus(status) {
    clearTimeout(failureTimer);
    clearInterval(retryTimer);
    if (status === 'connecting' || status === 'reconnecting') {
      failureTimer = setTimeout(() => setState({ status: 'failed' }), FAILURE_TIMEOUT_MS);
      retryTimer = isOfferer ? setInterval(offerNewPeer, RETRY_INTERVAL_MS) : undefined;
    }
    setState({ status });
  }

  function handlePeerState(peerState) {
    if (peerState === 'connected') {
      hasPeerConnected = true;
      setStatus('connected');
    } else if (['disconnected', 'failed'].includes(peerState) && getState().status === 'connected') {
      setStatus('reconnecting');
      restart();
    }
  }

  function closePeer() {
    peer?.close();
    peer = null;
    hasPeerConnected = false;
    setState(NO_REMOTE_TRACKS);
  }

  function replacePeer(nextPeerId) {
    closePeer();
    peerId = nextPeerId;
    peer = createPeer({
      iceServers: getIceServers(),
      onStateChange: handlePeerState,
      onTrack: (track) => setState({ [`${track.kind}Track`]: track }),
      sendSignal: (signal) => sendSignal({ ...signal, peerId: nextPeerId }),
      webrtc,
    });
    peer.setLocalTracks(localTracks);
  }

  function offerNewPeer() {
    replacePeer(uuid.v4());
    peer.sendOffer();
  }

  /** Negotiates again, after a change of network or a period in which signals may have been lost. */
  function restart() {
    if (!isOfferer) {
      sendSignal({ type: 'restart' });
    } else if (hasPeerConnected) {
      peer.sendOffer();
    } else if (peer) {
      offerNewPeer();
    }
  }

  const isForCurrentPeer = (signal) => peer !== null && (signal.peerId ?? peerId) === peerId;

  function handleOffer(signal) {
    if (!isForCurrentPeer(signal)) {
      replacePeer(signal.peerId);
      if (['connected', 'idle'].includes(getState().status)) {
        setStatus(getState().status === 'idle' ? 'connecting' : 'reconnecting');
      }
    }
    earlyCandidates.filter(isForCurrentPeer).forEach(peer.acceptCandidate);
    earlyCandidates = [];
    peer.acceptOffer(signal);
  }

  function handleSignal(signal) {
    if (signal.type === 'offer' && !isOfferer) {
      handleOffer(signal);
    } else if (signal.type === 'answer' && isForCurrentPeer(signal)) {
      peer.acceptAnswer(signal);
    } else if (signal.type === 'ice' && isForCurrentPeer(signal)) {
      peer.acceptCandidate(signal);
    } else if (signal.type === 'ice' && !isOfferer) {
      earlyCandidates.push(signal);
    } else if (signal.type === 'restart' && isOfferer) {
      restart();
    }
  }

  return {
    close() {
      setStatus('idle');
      closePeer();
    },
    getState,
    handleSignal,
    /** The offerer starts a new peer connection; the answerer waits for one. */
    open() {
      if (isOfferer) {
        setStatus('connecting');
        offerNewPeer();
      } else if (getState().status === 'idle') {
        setStatus('connecting');
      }
    },
    restart,
    retry() {
      setStatus('connecting');
      restart();
    },
    setLocalTracks(tracks) {
      localTracks = tracks;
      peer?.setLocalTracks(tracks);
    },
    subscribe,
  };
}
