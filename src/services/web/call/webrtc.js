export const webrtc = {
  async captureTrack(constraints) {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();

    return { stop: () => track.stop(), track };
  },
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
};
