import { createDeviceCapture } from './device-capture';
import { createPeer } from './peer';

const SAMPLE_INTERVAL_MS = 100;
const SIGNAL_METHODS = { answer: 'acceptAnswer', ice: 'acceptCandidate', offer: 'acceptOffer' };

/**
 * Calls `onLevel` with the microphone's level, from 0 to 1. Returns the stop function. A phone has no Web Audio and
 * measures a track only while sending it, so the track goes to a second, silent peer connection on the same device.
 */
export function startMicrophoneMeter({ onFailure, onLevel, webrtc }) {
  function createLoopbackPeer(getRemotePeer) {
    return createPeer({
      iceServers: [],
      onStateChange() {},
      onTrack(track) {
        track.enabled = false;
      },
      sendSignal: (signal) => getRemotePeer()[SIGNAL_METHODS[signal.type]](signal),
      webrtc,
    });
  }

  const sender = createLoopbackPeer(() => receiver);
  const receiver = createLoopbackPeer(() => sender);
  const setConstraints = createDeviceCapture({
    onFailure,
    onTrack: (track) => sender.setLocalTracks({ audio: track }),
    webrtc,
  });

  async function sampleLevel() {
    // A request that is in flight when the connection closes is rejected.
    const reports = await sender.getStats().catch(() => []);

    reports.forEach(({ audioLevel, kind, type }) => {
      if (type === 'media-source' && kind === 'audio') {
        onLevel(audioLevel ?? 0);
      }
    });
  }

  const timer = setInterval(sampleLevel, SAMPLE_INTERVAL_MS);

  setConstraints({ audio: true });
  sender.sendOffer();

  return () => {
    clearInterval(timer);
    sender.close();
    receiver.close();
    setConstraints(null);
  };
}
