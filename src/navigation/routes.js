/** Every route name. A screen's component and address are in `features/`, or in a navigator for a tab. */
export const ROUTES = {
  // Signed out
  signIn: 'signIn',
  activation: 'activation',
  forgotPassword: 'forgotPassword',
  resetPassword: 'resetPassword',

  // Every role
  tabs: 'tabs',
  help: 'help',
  terms: 'terms',
  privacyNotice: 'privacyNotice',
  settings: 'settings',
  editProfile: 'editProfile',
  changePassword: 'changePassword',
  accessLog: 'accessLog',
  exportReadings: 'exportReadings',
  appointmentDetail: 'appointmentDetail',
  questionnaireAnswers: 'questionnaireAnswers',
  letter: 'letter',
  letterPdf: 'letterPdf',
  resource: 'resource',
  goal: 'goal',
  goalForm: 'goalForm',
  diary: 'diary',

  // Patient tabs
  home: 'home',
  monitoring: 'monitoring',
  recovery: 'recovery',
  appointments: 'appointments',
  more: 'more',

  // Patient
  notSent: 'notSent',
  measureDetail: 'measureDetail',
  addReading: 'addReading',
  readingDetail: 'readingDetail',
  requestReschedule: 'requestReschedule',
  deviceCheck: 'deviceCheck',
  videoVisit: 'videoVisit',
  questionnaires: 'questionnaires',
  questionnaireForm: 'questionnaireForm',
  letters: 'letters',
  selfManagement: 'selfManagement',
  goalEntryForm: 'goalEntryForm',
  diaryEntryForm: 'diaryEntryForm',

  // Clinician tabs
  worklist: 'worklist',
  patients: 'patients',
  clinic: 'clinic',
  library: 'library',
  team: 'team',

  // Clinician
  invitePatient: 'invitePatient',
  patientDetail: 'patientDetail',
  patientAccount: 'patientAccount',
  editPatient: 'editPatient',
  measureForm: 'measureForm',
  appointmentForm: 'appointmentForm',
  recoveryPlanForm: 'recoveryPlanForm',
  recoveryTemplateForm: 'recoveryTemplateForm',
  assignQuestionnaire: 'assignQuestionnaire',
  questionnaireEditor: 'questionnaireEditor',
  questionnairePreview: 'questionnairePreview',
  letterForm: 'letterForm',
  resourceForm: 'resourceForm',
  assignResources: 'assignResources',
  inviteClinician: 'inviteClinician',
  notFound: 'notFound',
};

/** Opens a tab from any screen, closing the screens above the tabs. */
export function openTab(navigation, name, params) {
  navigation.navigate(ROUTES.tabs, { params, screen: name }, { pop: true });
}
