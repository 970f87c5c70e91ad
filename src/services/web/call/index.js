import { createCallAudio } from './call-audio';
import { callSessionStorage } from './call-session-storage';
import { mediaPermissions } from './media-permissions';
import { VideoTrackView } from './video-track-view';
import { webrtc } from './webrtc';

/** Only a patient has a waiting room, so the clinician view has no `CameraPreview`. */
export function createCallServices() {
  return { callAudio: createCallAudio(), callSessionStorage, mediaPermissions, VideoTrackView, webrtc };
}
