export const CAPTURE_RETRY_DELAY_MS = 500;

/**
 * Holds at most one live track of a device. `onTrack` receives the track, or null when it stops. `onFailure` is called
 * when the device cannot be opened, or is lost.
 */
export function createDeviceCapture({ onFailure, onTrack, webrtc }) {
  // The current request, `{ constraints, capture }`. A capture that resolves for an earlier one is stopped at once.
  let request = null;
  let retryTimer;

  function stop() {
    const capture = request?.capture;

    request = null;
    clearTimeout(retryTimer);
    if (capture) {
      onTrack(null);
      capture.stop();
    }
  }

  function fail(failedRequest) {
    if (failedRequest === request) {
      stop();
      onFailure();
    }
  }

  async function open(currentRequest, canRetry) {
    const capture = await webrtc.captureTrack(currentRequest.constraints).catch(() => null);

    if (currentRequest !== request) {
      capture?.stop();
    } else if (capture) {
      currentRequest.capture = capture;
      capture.track.onended = () => fail(currentRequest);
      onTrack(capture.track);
    } else if (canRetry) {
      // The preview or a previous track may not have released the device yet.
      retryTimer = setTimeout(() => open(currentRequest, false), CAPTURE_RETRY_DELAY_MS);
    } else {
      fail(currentRequest);
    }
  }

  /** `constraints` is a getUserMedia argument, or null to stop. The same object again changes nothing. */
  return function setConstraints(constraints) {
    if (constraints !== (request?.constraints ?? null)) {
      stop();
      if (constraints) {
        request = { constraints };
        open(request, true);
      }
    }
  };
}
