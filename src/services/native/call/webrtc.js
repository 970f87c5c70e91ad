import { Platform } from 'react-native';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

export const webrtc = {
  canFlipCamera: true,
  async captureTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();

    return {
      stop() {
        track.stop();
        // `stop` only disables a track here; `release` frees the device.
        stream.release();
      },
      track,
    };
  },
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  pausesCameraInBackground: Platform.OS === 'ios',
};
