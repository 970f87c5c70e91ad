import { buildQuestion } from '../questionnaires.js';
import { buildMilestones } from '../recovery.js';
import { DIARY_ENTRY, STEPS_GOAL } from '../self-management.js';
import { ANY_CLINICIAN, PATIENT, PATIENT_AND_TEAM, TEAM, TEAM_ADMIN } from './callers.js';

const QUESTIONS = [
  buildQuestion({ kind: 'multi_choice', optionValues: [0, 1], options: ['No', 'Yes'] }),
  buildQuestion({ kind: 'number', max: 100, min: 0 }),
];
const QUESTIONNAIRE = { questions: QUESTIONS, scored: true, title: 'Weekly check-in' };
const ASSIGNMENT = { assignmentId: '{questionnaireAssignment.id}' };
const ANSWERS = { answers: { '{questionnaireAssignment.questions.0.id}': 3 } };
const TEMPLATE = { milestones: buildMilestones(2), procedureName: 'Hip replacement' };
const PDF_RESOURCE = { fileId: '{file.id}', title: 'Exercises' };
const ASSIGNED_RESOURCE = { resourceId: '{assignedResource.id}' };

export const PLAN_OPERATIONS = {
  listQuestionnaires: { allowed: ANY_CLINICIAN, listedId: '{questionnaire.id}' },
  createQuestionnaire: { allowed: TEAM_ADMIN, body: { ...QUESTIONNAIRE, teamId: '{team.id}' } },
  getQuestionnaire: { allowed: TEAM },
  updateQuestionnaire: { allowed: TEAM_ADMIN, body: QUESTIONNAIRE },
  removeQuestionnaire: { allowed: TEAM_ADMIN },
  previewQuestionnaireScore: { allowed: ANY_CLINICIAN, body: { answers: { 0: [1], 1: 5 }, questions: QUESTIONS } },
  listQuestionnaireAssignments: { allowed: PATIENT_AND_TEAM },
  createQuestionnaireAssignment: {
    allowed: TEAM,
    body: { dueAt: '{time.tomorrow}', questionnaireId: '{questionnaire.id}' },
  },
  listQuestionnaireScores: { allowed: PATIENT_AND_TEAM },
  getQuestionnaireAssignment: { allowed: PATIENT_AND_TEAM, params: ASSIGNMENT },
  withdrawQuestionnaireAssignment: { allowed: TEAM, params: ASSIGNMENT },
  saveQuestionnaireDraft: { allowed: PATIENT, body: ANSWERS, params: ASSIGNMENT },
  submitQuestionnaire: { allowed: PATIENT, body: ANSWERS, params: ASSIGNMENT },
  markQuestionnaireRead: { allowed: TEAM, params: { assignmentId: '{submission.id}' } },

  listRecoveryTemplates: { allowed: ANY_CLINICIAN, listedId: '{template.id}' },
  createRecoveryTemplate: { allowed: TEAM_ADMIN, body: { ...TEMPLATE, teamId: '{team.id}' } },
  getRecoveryTemplate: { allowed: TEAM },
  updateRecoveryTemplate: { allowed: TEAM_ADMIN, body: TEMPLATE },
  deleteRecoveryTemplate: { allowed: TEAM_ADMIN },
  listRecoveryPlans: { allowed: PATIENT_AND_TEAM },
  createRecoveryPlan: { allowed: TEAM, body: { procedureDate: '{time.today}', templateId: '{template.id}' } },
  updateRecoveryPlan: { allowed: TEAM, body: { ...TEMPLATE, procedureDate: '{time.today}' } },
  endRecoveryPlan: { allowed: TEAM },
  setMilestoneCompletion: {
    allowed: PATIENT,
    body: { completedAt: '{time.now}' },
    params: { milestoneId: '{plan.milestones.0.id}' },
  },

  listResources: { allowed: ANY_CLINICIAN, listedId: '{resource.id}' },
  createResource: { allowed: TEAM_ADMIN, body: { ...PDF_RESOURCE, kind: 'pdf', teamId: '{team.id}' } },
  getResource: { allowed: PATIENT_AND_TEAM, params: ASSIGNED_RESOURCE },
  updateResource: { allowed: TEAM_ADMIN, body: PDF_RESOURCE, params: ASSIGNED_RESOURCE },
  removeResource: { allowed: TEAM_ADMIN, params: ASSIGNED_RESOURCE },
  getResourcePdf: { allowed: PATIENT_AND_TEAM, params: ASSIGNED_RESOURCE },
  listAssignedResources: { allowed: PATIENT_AND_TEAM },
  assignResources: { allowed: TEAM, body: { resourceIds: ['{resource.id}'] } },
  unassignResource: { allowed: TEAM, params: ASSIGNED_RESOURCE },
  markResourceOpened: { allowed: PATIENT, params: ASSIGNED_RESOURCE },

  listGoals: { allowed: PATIENT_AND_TEAM },
  createGoal: { allowed: PATIENT_AND_TEAM, body: STEPS_GOAL },
  updateGoal: { allowed: PATIENT_AND_TEAM, body: { target: 3000 } },
  listGoalEntries: { allowed: PATIENT_AND_TEAM },
  saveGoalEntry: { allowed: PATIENT, body: { value: 1500 }, params: { date: '{time.today}' } },
  listDiaryEntries: { allowed: PATIENT_AND_TEAM },
  saveDiaryEntry: { allowed: PATIENT, body: DIARY_ENTRY, params: { entryId: '{unused.id}' } },
  removeDiaryEntry: { allowed: PATIENT, params: { entryId: '{diaryEntry.id}' } },
};
