import { useEffect, useState } from 'react';

import { createEmitter } from './emitter';
import { createFakeWebrtc } from './webrtc';

/** Stands in for vision-camera: like it, the preview holds the camera until it is inactive. */
function createCameraPreview({ VideoTrackView, webrtc }) {
  return function CameraPreview({ facing, isActive, onError, onStopped }) {
    const [track, setTrack] = useState(null);

    useEffect(() => {
      if (!isActive) {
        onStopped();
        return undefined;
      }

      const capturePromise = webrtc.captureTrack({ video: true }).catch(onError);

      capturePromise.then((capture) => setTrack(capture?.track));
      return () => {
        capturePromise.then((capture) => capture?.stop());
      };
    }, [isActive, onError, onStopped]);

    return track ? <VideoTrackView fit="cover" isMirrored={facing === 'front'} track={track} /> : null;
  };
}

// Without a browser there are no devices, so tests get scripted ones.
function createHeadlessServices() {
  return {
    callAudio: { setRemoteTrack() {}, start() {}, stop() {} },
    mediaPermissions: { isGranted: async () => true, request: async () => 'granted' },
    VideoTrackView: () => null,
    webrtc: createFakeWebrtc(),
  };
}

/** Adds a phone's camera preview, audio route and permission settings to the browser's real WebRTC. */
export function createFakeCallServices(baseServices, deviceState) {
  const { callAudio, mediaPermissions, VideoTrackView, webrtc } = baseServices.webrtc
    ? baseServices
    : createHeadlessServices();
  const { emit, subscribe } = createEmitter();
  const isDenied = (device) => deviceState[`${device}Permission`] === 'denied';
  let isSpeakerOn = true;
  let settingsOpenCount = 0;

  function setDenied(device, shouldDeny) {
    deviceState[`${device}Permission`] = shouldDeny ? 'denied' : 'default';
    emit();
  }

  function subscribeToPermissions(listener) {
    const unsubscribeFunctions = [subscribe(listener), mediaPermissions.subscribe?.(listener)];

    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
  }

  const services = {
    callAudio: {
      ...callAudio,
      isSpeakerOn: () => isSpeakerOn,
      setSpeakerOn(value) {
        isSpeakerOn = value;
      },
    },
    CameraPreview: createCameraPreview({ VideoTrackView, webrtc }),
    mediaPermissions: {
      isGranted: async (device) => !isDenied(device) && mediaPermissions.isGranted(device),
      openSettings() {
        settingsOpenCount += 1;
      },
      request: async (device) => (isDenied(device) ? 'denied' : mediaPermissions.request(device)),
      subscribe: subscribeToPermissions,
    },
    VideoTrackView,
    webrtc: { ...webrtc, canFlipCamera: true },
  };

  return {
    actions: {
      'Deny camera': () => setDenied('camera', true),
      'Deny microphone': () => setDenied('microphone', true),
      'Allow camera and microphone': () => ['camera', 'microphone'].forEach((device) => setDenied(device, false)),
    },
    describeState: () => [
      `Camera: ${isDenied('camera') ? 'denied' : 'allowed'}`,
      `Microphone: ${isDenied('microphone') ? 'denied' : 'allowed'}`,
    ],
    getSettingsOpenCount: () => settingsOpenCount,
    services,
    setDenied,
  };
}
