import { waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { addPatientWithRecords } from '../../dev/testing/patient-record';
import { findAllText, renderSignedInApp, unrefTimers } from '../../dev/testing/render-app';
import { setUpFakeServer } from '../../dev/testing/set-up-fake-server';
import { PATIENT_SCREENS, PATIENT_TABS } from './patient-navigator';
import { openTab, ROUTES } from './routes';

const mockNavigationRef = createRef();

jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual('@react-navigation/native');

  return {
    ...library,
    NavigationContainer: (props) => <library.NavigationContainer ref={mockNavigationRef} {...props} />,
  };
});

// By route: text that shows once the screen has its data, and a function from the records to its params.
const SCREEN_CASES = {
  accessLog: [/Dr Okafor/],
  addReading: ['Save reading', ({ assignment }) => ({ assignmentId: assignment.id })],
  appointmentDetail: [/Dr Amara Okafor/, ({ appointment }) => ({ appointmentId: appointment.id })],
  appointments: [/Dr Amara Okafor/],
  changePassword: ['Current password'],
  deviceCheck: [/microphone/i],
  diaryEntryForm: [/Swelling/, ({ diaryEntry }) => ({ entryId: diaryEntry.id })],
  editProfile: [/Phone/],
  exportReadings: [/CSV|spreadsheet/i],
  goal: [/2,400/, ({ goal }) => ({ goalId: goal.id })],
  goalEntryForm: [/Daily steps/, ({ goal }) => ({ goalId: goal.id })],
  goalForm: [/target/i],
  help: [/999/],
  home: [/Weekly check/],
  letter: ['Your wound is healing.', ({ letter }) => ({ letterId: letter.id })],
  letterPdf: ['Your review', ({ letter }) => ({ letterId: letter.id })],
  letters: ['Your review'],
  measureDetail: [/81\.5/, ({ assignment }) => ({ assignmentId: assignment.id })],
  monitoring: [/81\.5/],
  more: ['Letters'],
  notSent: ['Not sent'],
  privacyNotice: [/Privacy/],
  questionnaireAnswers: [/How is your pain/, (records) => ({ assignmentId: records.submittedQuestionnaire.id })],
  questionnaireForm: [/How is your pain/, (records) => ({ assignmentId: records.pendingQuestionnaire.id })],
  questionnaires: ['Weekly check'],
  readingDetail: [/81\.5/, ({ reading }) => ({ assignmentId: reading.assignmentId, readingId: reading.id })],
  recovery: ['Walk indoors'],
  requestReschedule: [/reason|why/i, ({ appointment }) => ({ appointmentId: appointment.id })],
  resource: ['Raise your leg.', ({ resource }) => ({ resourceId: resource.id })],
  selfManagement: [/Easing swelling|Daily steps/],
  settings: ['Sign out'],
  terms: [/Terms/],
  videoVisit: [/Dr (Amara )?Okafor/, ({ appointment }) => ({ appointmentId: appointment.id })],
};

const server = setUpFakeServer();
const routeNames = [...PATIENT_TABS, ...PATIENT_SCREENS].map(({ name }) => name).filter((name) => name !== ROUTES.tabs);

unrefTimers();
afterEach(() => jest.restoreAllMocks());

async function openScreen(name, params) {
  const navigation = mockNavigationRef.current;

  if (PATIENT_TABS.some((tab) => tab.name === name)) {
    openTab(navigation, name);
  } else {
    navigation.navigate(name, params);
  }
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));
}

test.each(routeNames)("the %s screen renders with React Native's components and logs nothing", async (name) => {
  const logs = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const records = addPatientWithRecords(server);
  const [expectedText, buildParams] = SCREEN_CASES[name];

  await renderSignedInApp(server, records.patient);
  // The Recovery tab exists only once the plan has loaded.
  await findAllText('Recovery');
  await openScreen(name, buildParams?.(records));
  await findAllText(expectedText);

  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
});
