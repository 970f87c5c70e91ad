import { InviteClinicianScreen } from '../../screens/clinician/invite-clinician-screen';
import { ROUTES } from '../routes';

export const teamFeature = {
  clinicianScreens: [{ component: InviteClinicianScreen, name: ROUTES.inviteClinician, path: 'team/invite' }],
};
