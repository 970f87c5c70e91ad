import { render } from '@testing-library/react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { mediaDevices, MediaStream, RTCView } from 'react-native-webrtc';

import { CameraPreview } from './camera-preview';
import { mediaPermissions } from './media-permissions';
import { VideoTrackView } from './video-track-view';
import { webrtc } from './webrtc';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
// Neither library ships a mock.
jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(() => null), useCameraDevice: jest.fn() }));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
  RTCView: jest.fn(() => null),
}));

test.each([
  [RESULTS.GRANTED, 'granted'],
  [RESULTS.DENIED, 'denied'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'unavailable'],
])('maps the permission result %s to %s', async (result, expectedAccess) => {
  request.mockResolvedValueOnce(result);

  expect(await mediaPermissions.request('camera')).toBe(expectedAccess);
  expect(request).toHaveBeenLastCalledWith(PERMISSIONS.IOS.CAMERA);
});

test('releases the device when a capture stops', async () => {
  const stream = { getTracks: () => [{ stop: jest.fn() }], release: jest.fn() };

  mediaDevices.getUserMedia.mockResolvedValueOnce(stream);
  (await webrtc.captureTrack({ video: true })).stop();

  expect(stream.release).toHaveBeenCalledWith();
});

test("releases a view's stream, but not its track, on unmount", async () => {
  const stream = { release: jest.fn(), toURL: () => 'stream-url' };

  MediaStream.mockReturnValueOnce(stream);
  await (await render(<VideoTrackView fit="cover" track={{}} />)).unmount();

  expect(RTCView.mock.lastCall[0].streamURL).toBe('stream-url');
  expect(stream.release).toHaveBeenCalledWith(false);
});

test('previews the back camera on a device without a front one', async () => {
  useCameraDevice.mockImplementation((position) => (position === 'back' ? { position } : undefined));
  await render(<CameraPreview isActive facing="front" />);

  expect(Camera.mock.lastCall[0]).toMatchObject({ device: { position: 'back' }, isActive: true });
});
