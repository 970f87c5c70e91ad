import { createDeviceCapture } from './device-capture';
import { createObservableState } from './observable-state';

export const MEDIA_DEVICES = ['microphone', 'camera'];
export const PREVIEW_STOP_TIMEOUT_MS = 1_000;

const VIDEO_FORMAT = { frameRate: 24, height: 720, width: 1280 };
const MICROPHONE_CONSTRAINTS = { audio: true };
const CAMERA_CONSTRAINTS = {
  back: { video: { ...VIDEO_FORMAT, facingMode: 'environment' } },
  front: { video: { ...VIDEO_FORMAT, facingMode: 'user' } },
};

/**
 * This device's camera and microphone. Each is pending, on, off, denied or unavailable, and the camera can be paused.
 * A device that is off has no track, so nothing can be sent from it. `cameraOwner` is `preview`, `handover` (the
 * preview is stopping) or `call`.
 */
export function createLocalMedia({ appState, mediaPermissions, webrtc }, { appLock, hasPreview }) {
  const { getState, setState, subscribe } = createObservableState({
    audioTrack: null,
    camera: 'pending',
    cameraOwner: hasPreview ? 'preview' : 'call',
    facing: 'front',
    microphone: 'pending',
    videoTrack: null,
  });
  const access = { camera: 'pending', microphone: 'pending' };
  const isEnabled = { camera: true, microphone: true };
  const captures = {
    camera: createCapture('camera', 'videoTrack'),
    microphone: createCapture('microphone', 'audioTrack'),
  };
  let unsubscribeFunctions = [];
  let isStopped = false;
  let handoverTimer;

  function createCapture(device, trackKey) {
    const onFailure = () => setAccess(device, 'unavailable');

    return createDeviceCapture({ onFailure, onTrack: (track) => setState({ [trackKey]: track }), webrtc });
  }

  function getStatus(device) {
    if (access[device] !== 'granted') {
      return access[device];
    }
    if (!isEnabled[device]) {
      return 'off';
    }
    return device === 'camera' && isCameraPaused() ? 'paused' : 'on';
  }

  // A camera never starts in the background or behind the lock, where an admission would film someone unaware.
  function isCameraPaused() {
    const isBackground = appState.getState() === 'background';
    const isHidden = isBackground || Boolean(appLock?.state.getValue()?.isLocked);

    return getState().videoTrack ? isBackground && webrtc.pausesCameraInBackground : isHidden;
  }

  function update(changes) {
    setState({ ...changes, camera: getStatus('camera'), microphone: getStatus('microphone') });

    const { camera, cameraOwner, facing, microphone } = getState();

    captures.microphone(!isStopped && cameraOwner !== 'preview' && microphone === 'on' ? MICROPHONE_CONSTRAINTS : null);
    captures.camera(!isStopped && cameraOwner === 'call' && camera === 'on' ? CAMERA_CONSTRAINTS[facing] : null);
  }

  function setAccess(device, value) {
    access[device] = value;
    update();
  }

  async function requestAccess(device) {
    if (!isStopped) {
      setAccess(device, await mediaPermissions.request(device));
    }
  }

  function detectGrants() {
    update();
    MEDIA_DEVICES.forEach(async (device) => {
      if (access[device] === 'denied' && (await mediaPermissions.isGranted(device))) {
        setAccess(device, 'granted');
      }
    });
  }

  function completeHandover() {
    clearTimeout(handoverTimer);
    if (getState().cameraOwner === 'handover') {
      update({ cameraOwner: 'call' });
    }
  }

  function setEnabled(device, value) {
    isEnabled[device] = value;
    update();
  }

  return {
    flipCamera: () => update({ facing: getState().facing === 'front' ? 'back' : 'front' }),
    getState,
    handleMicrophoneError: () => setAccess('microphone', 'unavailable'),
    /** The call opens the camera itself, so a preview's error matters only before the handover. */
    handlePreviewError: () =>
      getState().cameraOwner === 'preview' ? setAccess('camera', 'unavailable') : completeHandover(),
    handlePreviewStopped: completeHandover,
    setEnabled,

    async start() {
      unsubscribeFunctions = [
        appState.subscribe(detectGrants),
        appLock?.state.subscribe(update),
        mediaPermissions.subscribe?.(detectGrants),
      ];
      // One at a time: a phone shows one permission dialog, and a refusal of one must not refuse the other.
      for (const device of MEDIA_DEVICES) {
        await requestAccess(device);
      }
    },

    startCapture() {
      const { camera, cameraOwner } = getState();

      if (cameraOwner === 'preview') {
        handoverTimer = setTimeout(completeHandover, PREVIEW_STOP_TIMEOUT_MS);
        update({ cameraOwner: camera === 'on' ? 'handover' : 'call' });
      }
    },

    stop() {
      isStopped = true;
      clearTimeout(handoverTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
      update();
    },

    /** Gives the camera back to the preview, if there is one. */
    stopCapture() {
      clearTimeout(handoverTimer);
      update({ cameraOwner: hasPreview ? 'preview' : 'call' });
    },

    subscribe,

    /** For a device that is denied or unavailable, asks for it again. */
    async toggle(device) {
      if (access[device] === 'granted') {
        setEnabled(device, !isEnabled[device]);
      } else if (access[device] !== 'pending') {
        isEnabled[device] = true;
        await requestAccess(device);
      }
    },
  };
}
