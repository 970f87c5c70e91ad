import { QuestionnaireSync } from '../../components/questionnaires/questionnaire-sync';
import { AssignQuestionnaireScreen } from '../../screens/clinician/assign-questionnaire-screen';
import { QuestionnaireEditorScreen } from '../../screens/clinician/questionnaire-editor-screen';
import { QuestionnairePreviewScreen } from '../../screens/clinician/questionnaire-preview-screen';
import { QuestionnaireFormScreen } from '../../screens/patient/questionnaire-form-screen';
import { QuestionnairesScreen } from '../../screens/patient/questionnaires-screen';
import { QuestionnaireAnswersScreen } from '../../screens/shared/questionnaire-answers-screen';
import { ROUTES } from '../routes';

export const questionnairesFeature = {
  clinicianScreens: [
    {
      component: AssignQuestionnaireScreen,
      name: ROUTES.assignQuestionnaire,
      path: 'patients/:patientId/assign-questionnaire',
    },
    {
      component: QuestionnaireAnswersScreen,
      name: ROUTES.questionnaireAnswers,
      path: 'patients/:patientId/questionnaires/:assignmentId',
    },
    { component: QuestionnaireEditorScreen, name: ROUTES.questionnaireEditor, path: 'library/questionnaire-editor' },
    {
      component: QuestionnairePreviewScreen,
      name: ROUTES.questionnairePreview,
      path: 'library/questionnaires/:questionnaireId',
    },
  ],
  patientComponents: [QuestionnaireSync],
  patientScreens: [
    { component: QuestionnaireAnswersScreen, name: ROUTES.questionnaireAnswers },
    { component: QuestionnaireFormScreen, name: ROUTES.questionnaireForm },
    { component: QuestionnairesScreen, name: ROUTES.questionnaires, path: 'questionnaires' },
  ],
};
