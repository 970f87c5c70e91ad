import { MeasureFormScreen } from '../../screens/clinician/measure-form-screen';
import { AccessLogScreen } from '../../screens/shared/access-log-screen';
import { ExportReadingsScreen } from '../../screens/shared/export-readings-screen';
import { ROUTES } from '../routes';

export const readingsReviewFeature = {
  clinicianScreens: [
    { component: MeasureFormScreen, name: ROUTES.measureForm, path: 'patients/:patientId/measure' },
    { component: AccessLogScreen, name: ROUTES.accessLog, path: 'patients/:patientId/access-log' },
    { component: ExportReadingsScreen, name: ROUTES.exportReadings, path: 'patients/:patientId/export' },
  ],
  patientScreens: [
    { component: AccessLogScreen, name: ROUTES.accessLog, path: 'settings/access-log' },
    { component: ExportReadingsScreen, name: ROUTES.exportReadings, path: 'settings/export' },
  ],
};
