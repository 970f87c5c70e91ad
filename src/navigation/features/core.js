import { CurrentUserSync } from '../../components/current-user-sync';
import { ActivationScreen } from '../../screens/auth/activation-screen';
import { SignInScreen } from '../../screens/auth/sign-in-screen';
import { EditPatientScreen } from '../../screens/clinician/edit-patient-screen';
import { InvitePatientScreen } from '../../screens/clinician/invite-patient-screen';
import { NotFoundScreen } from '../../screens/clinician/not-found-screen';
import { PatientAccountScreen } from '../../screens/clinician/patient-account-screen';
import { PatientDetailScreen } from '../../screens/clinician/patient-detail-screen';
import { ROUTES } from '../routes';

export const coreFeature = {
  authScreens: [
    { component: SignInScreen, name: ROUTES.signIn },
    { component: ActivationScreen, name: ROUTES.activation },
  ],
  clinicianComponents: [CurrentUserSync],
  clinicianScreens: [
    { component: InvitePatientScreen, name: ROUTES.invitePatient, path: 'patients/invite' },
    { component: PatientDetailScreen, name: ROUTES.patientDetail, path: 'patients/:patientId' },
    { component: PatientAccountScreen, name: ROUTES.patientAccount, path: 'patients/:patientId/account' },
    { component: EditPatientScreen, name: ROUTES.editPatient, path: 'patients/:patientId/edit' },
    { component: NotFoundScreen, name: ROUTES.notFound, path: '*' },
  ],
  patientComponents: [CurrentUserSync],
};
