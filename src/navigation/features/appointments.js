import { AppointmentsSync } from '../../components/appointments/appointments-sync';
import { NotificationTapHandler } from '../../components/notification-tap-handler';
import { AppointmentFormScreen } from '../../screens/clinician/appointment-form-screen';
import { AppointmentDetailScreen } from '../../screens/patient/appointment-detail-screen';
import { RequestRescheduleScreen } from '../../screens/patient/request-reschedule-screen';
import { ROUTES } from '../routes';

export const appointmentsFeature = {
  clinicianScreens: [
    { component: AppointmentFormScreen, name: ROUTES.appointmentForm, path: 'patients/:patientId/appointment' },
  ],
  patientComponents: [AppointmentsSync, NotificationTapHandler],
  patientScreens: [
    { component: AppointmentDetailScreen, name: ROUTES.appointmentDetail, path: 'appointments/:appointmentId' },
    { component: RequestRescheduleScreen, name: ROUTES.requestReschedule },
  ],
};
