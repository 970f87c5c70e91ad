import { RecoverySync } from '../../components/recovery/recovery-sync';
import { RecoveryPlanFormScreen } from '../../screens/clinician/recovery-plan-form-screen';
import { RecoveryTemplateFormScreen } from '../../screens/clinician/recovery-template-form-screen';
import { ROUTES } from '../routes';

export const recoveryFeature = {
  clinicianScreens: [
    { component: RecoveryPlanFormScreen, name: ROUTES.recoveryPlanForm, path: 'patients/:patientId/recovery-plan' },
    { component: RecoveryTemplateFormScreen, name: ROUTES.recoveryTemplateForm, path: 'library/recovery-template' },
  ],
  patientComponents: [RecoverySync],
};
