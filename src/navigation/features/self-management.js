import { SelfManagementSync } from '../../components/self-management/self-management-sync';
import { AssignResourcesScreen } from '../../screens/clinician/assign-resources-screen';
import { DiaryScreen } from '../../screens/clinician/diary-screen';
import { ResourceFormScreen } from '../../screens/clinician/resource-form-screen';
import { ResourceScreen } from '../../screens/clinician/resource-screen';
import { DiaryEntryFormScreen } from '../../screens/patient/diary-entry-form-screen';
import { GoalEntryFormScreen } from '../../screens/patient/goal-entry-form-screen';
import { GuideScreen } from '../../screens/patient/guide-screen';
import { SelfManagementScreen } from '../../screens/patient/self-management-screen';
import { GoalFormScreen } from '../../screens/shared/goal-form-screen';
import { GoalScreen } from '../../screens/shared/goal-screen';
import { ROUTES } from '../routes';

export const selfManagementFeature = {
  clinicianScreens: [
    { component: ResourceScreen, name: ROUTES.resource, path: 'library/resources/:resourceId' },
    { component: ResourceFormScreen, name: ROUTES.resourceForm, path: 'library/resource-form' },
    { component: AssignResourcesScreen, name: ROUTES.assignResources, path: 'patients/:patientId/assign-resources' },
    { component: GoalScreen, name: ROUTES.goal, path: 'patients/:patientId/goals/:goalId' },
    { component: GoalFormScreen, name: ROUTES.goalForm, path: 'patients/:patientId/goal-form' },
    { component: DiaryScreen, name: ROUTES.diary, path: 'patients/:patientId/diary' },
  ],
  patientComponents: [SelfManagementSync],
  patientScreens: [
    { component: SelfManagementScreen, name: ROUTES.selfManagement },
    { component: GuideScreen, name: ROUTES.resource },
    { component: GoalScreen, name: ROUTES.goal },
    { component: GoalFormScreen, name: ROUTES.goalForm },
    { component: GoalEntryFormScreen, name: ROUTES.goalEntryForm },
    { component: DiaryEntryFormScreen, name: ROUTES.diaryEntryForm },
  ],
};
