const PERMITTED_STATUSES = ['on', 'off', 'paused'];

/** Keeps the `callAudio` service in step with a call's permissions and remote audio. Returns the stop function. */
export function startAudioSession({ callAudio, link, media }) {
  let previousKey;

  function updateSession() {
    const { camera, microphone } = media.getState();
    const hasCamera = PERMITTED_STATUSES.includes(camera);
    const hasMicrophone = PERMITTED_STATUSES.includes(microphone);
    const key = `${hasCamera}:${hasMicrophone}`;

    // Starting can show a permission dialog of its own, so it waits for the other two.
    if (camera !== 'pending' && microphone !== 'pending' && key !== previousKey) {
      previousKey = key;
      callAudio.start({ hasCamera, hasMicrophone });
    }
    // Repeated when a local track starts, which is what lets a reloaded page play sound.
    callAudio.setRemoteTrack(link.getState().audioTrack);
  }

  const unsubscribeFunctions = [link.subscribe(updateSession), media.subscribe(updateSession)];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    callAudio.stop();
  };
}
