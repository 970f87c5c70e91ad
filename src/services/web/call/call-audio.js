/** Plays the other side's sound and keeps the screen awake. */
export function createCallAudio() {
  const audio = new Audio();
  let remoteTrack = null;
  let listenerController = null;
  let wakeLockPromise = null;

  // A browser refuses to play until the page captures a device or is clicked; both call this again.
  const play = () => remoteTrack && audio.play().catch(() => {});

  // A hidden page loses its wake lock and is refused a new one.
  function requestWakeLock() {
    wakeLockPromise = navigator.wakeLock?.request('screen').catch(() => null);
  }

  function setRemoteTrack(track) {
    if (track !== remoteTrack) {
      remoteTrack = track;
      audio.srcObject = track && new MediaStream([track]);
    }
    play();
  }

  return {
    setRemoteTrack,

    start() {
      if (!listenerController) {
        listenerController = new AbortController();

        const { signal } = listenerController;

        document.addEventListener('click', play, { capture: true, signal });
        document.addEventListener('visibilitychange', requestWakeLock, { signal });
        requestWakeLock();
      }
    },

    stop() {
      setRemoteTrack(null);
      listenerController?.abort();
      listenerController = null;
      wakeLockPromise?.then((wakeLock) => wakeLock?.release());
    },
  };
}
