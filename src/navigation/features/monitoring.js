import { MonitoringSync } from '../../components/monitoring/monitoring-sync';
import { AddReadingScreen } from '../../screens/patient/add-reading-screen';
import { MeasureDetailScreen } from '../../screens/patient/measure-detail-screen';
import { NotSentScreen } from '../../screens/patient/not-sent-screen';
import { ReadingDetailScreen } from '../../screens/patient/reading-detail-screen';
import { ROUTES } from '../routes';

export const monitoringFeature = {
  patientComponents: [MonitoringSync],
  patientScreens: [
    { component: MeasureDetailScreen, name: ROUTES.measureDetail },
    { component: AddReadingScreen, name: ROUTES.addReading },
    { component: ReadingDetailScreen, name: ROUTES.readingDetail },
    { component: NotSentScreen, name: ROUTES.notSent },
  ],
};
