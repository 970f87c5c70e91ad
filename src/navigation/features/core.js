import { CurrentUserSync } from '../../components/current-user-sync';
import { SignInScreen } from '../../screens/auth/sign-in-screen';
import { PatientDetailScreen } from '../../screens/clinician/patient-detail-screen';
import { ROUTES } from '../routes';

export const coreFeature = {
  authScreens: [{ component: SignInScreen, name: ROUTES.signIn, path: '' }],
  clinicianComponents: [CurrentUserSync],
  clinicianScreens: [{ component: PatientDetailScreen, name: ROUTES.patientDetail, path: 'patients/:patientId' }],
  patientComponents: [CurrentUserSync],
};
