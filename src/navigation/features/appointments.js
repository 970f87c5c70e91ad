import { NotificationTapHandler } from '../../components/notification-tap-handler';

export const appointmentsFeature = { patientComponents: [NotificationTapHandler] };
