import { createCallAudio } from './call-audio';
import { CameraPreview } from './camera-preview';
import { mediaPermissions } from './media-permissions';
import { VideoTrackView } from './video-track-view';
import { webrtc } from './webrtc';

export function createCallServices() {
  return { callAudio: createCallAudio(), CameraPreview, mediaPermissions, VideoTrackView, webrtc };
}
