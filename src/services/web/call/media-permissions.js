import { webrtc } from './webrtc';

const CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };

// A browser that does not know the permission's name rejects the query.
const queryPermission = (name) => navigator.permissions.query({ name }).catch(() => null);

const isGranted = async (device) => (await queryPermission(device))?.state === 'granted';

export const mediaPermissions = {
  isGranted,

  async request(device) {
    try {
      if (!(await isGranted(device))) {
        (await webrtc.captureTrack(CONSTRAINTS[device])).stop();
      }
      return 'granted';
    } catch (error) {
      return ['NotFoundError', 'NotReadableError'].includes(error.name) ? 'unavailable' : 'denied';
    }
  },

  /** A browser's site settings change without the page leaving the foreground. */
  subscribe(listener) {
    const controller = new AbortController();

    Object.keys(CONSTRAINTS).forEach(async (device) => {
      (await queryPermission(device))?.addEventListener('change', listener, { signal: controller.signal });
    });
    return () => controller.abort();
  },
};
