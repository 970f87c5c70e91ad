import { ArrivalAnnouncer } from '../../components/call/arrival-announcer';
import { FloatingCall } from '../../components/call/floating-call';
import { VideoVisitScreen } from '../../screens/patient/video-visit-screen';
import { DeviceCheckScreen } from '../../screens/shared/device-check-screen';
import { ROUTES } from '../routes';

// Neither patient screen has an address, so that a link cannot switch the camera on.
export const callFeature = {
  clinicianComponents: [ArrivalAnnouncer, FloatingCall],
  clinicianScreens: [{ component: DeviceCheckScreen, name: ROUTES.deviceCheck, path: 'clinic/device-check' }],
  patientScreens: [
    { component: DeviceCheckScreen, name: ROUTES.deviceCheck },
    { component: VideoVisitScreen, name: ROUTES.videoVisit, options: { gestureEnabled: false } },
  ],
};
