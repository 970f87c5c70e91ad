import { addWaitingPatient, createVideoVisit, reportPresence } from '../../server/test/support/clinic.js';
import { pressButton } from '../support/appointments.js';
import { test as baseTest, captureScreen, failRequests, stallRequests } from '../support/capture.js';
import { callFake, getVisibleText } from '../support/fixtures.js';
import { enterWaitingRoom, expectMediaFlow, toggleDevice, videoVisitFixtures } from '../support/video-visits.js';

const test = baseTest.extend(videoVisitFixtures);

test.use({ videoFormat: {} });

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `video-visits/${name}`);
}

test('a visit from the waiting room to its end', async ({ openClinic, openVisitAppointment, sample }) => {
  const phone = await openVisitAppointment(sample.patients.margaret);
  const tablet = await openClinic(sample.clinicians.amara);

  await captureWithText(tablet, 'Nobody is waiting', 'clinic');
  await captureWithText(phone, 'Check my camera', 'join');
  await enterWaitingRoom(phone);
  await pressButton(tablet, 'Running late?');
  await captureWithText(tablet, 'On time', 'clinic-delay');
  await tablet.getByRole('radio', { name: '10 min' }).click();
  await captureWithText(phone, '10 minutes late', 'waiting-room');
  await captureWithText(tablet, 'is waiting', 'clinic-waiting');
  await pressButton(tablet, 'Admit Margaret Hughes');
  await expectMediaFlow(tablet);
  await captureWithText(phone, 'Speaker', 'call');
  await captureWithText(tablet, 'Latest readings', 'clinic-call');
  await toggleDevice(tablet, 'Camera');
  await toggleDevice(tablet, 'Microphone');
  await captureWithText(phone, 'is muted', 'call-remote-off');
  await pressButton(tablet, 'Open record');
  await captureWithText(tablet, 'NHS number', 'floating-call');
  await pressButton(tablet, 'Back to the call');
  await pressButton(phone, /^Leave$/);
  await captureWithText(tablet, 'has left the call', 'clinic-patient-left');
  await pressButton(tablet, 'End visit');
  await captureWithText(tablet, 'Complete visit', 'clinic-end-visit');
  await pressButton(tablet, 'Leave the call');
});

test('denied permissions and a call that cannot connect', async ({ openClinic, openVisitAppointment, server }) => {
  const visit = await createVideoVisit(server);
  const options = { hasClock: true, iceTransportPolicy: 'relay', permissions: ['microphone'] };
  const phone = await openVisitAppointment(visit.patient, options);
  const tablet = await openClinic(visit.clinician, options);

  await visit.patient.strictApi.patch('/users/current', { phone: '07700 900123' });
  await enterWaitingRoom(phone);
  await captureWithText(phone, 'Open settings', 'waiting-room-camera-denied');
  await callFake(phone, 'network', 'setOffline', true);
  await captureWithText(phone, 'Reconnecting to the clinic', 'waiting-room-offline');
  await callFake(phone, 'network', 'setOffline', false);
  await pressButton(tablet, 'Admit Margaret Hughes');
  await captureWithText(phone, 'Connecting', 'call-connecting');
  await Promise.all([phone, tablet].map((page) => page.clock.fastForward('00:20')));
  await captureWithText(phone, 'cannot connect', 'call-failed');
  await captureWithText(tablet, 'cannot connect', 'clinic-call-failed');
});

test('device check and a failed check-in', async ({ openClinic, openVisitAppointment, server }) => {
  const { clinician, patient } = await createVideoVisit(server);
  const phone = await openVisitAppointment(patient);

  await pressButton(phone, 'Check my camera');
  await captureWithText(phone, 'picking up sound', 'device-check');
  await pressButton(phone, 'Done');
  await callFake(phone, 'call', 'setDenied', 'camera', true);
  await callFake(phone, 'call', 'setDenied', 'microphone', true);
  await pressButton(phone, 'Check my camera');
  await captureWithText(phone, 'camera or microphone', 'device-check-denied');
  await pressButton(phone, 'Done');
  await failRequests(phone, '**/join');
  await pressButton(phone, /^Join$/);
  await captureWithText(phone, 'could not check you in', 'waiting-room-error');

  const tablet = await openClinic(clinician);

  await pressButton(tablet, 'Check my camera');
  await captureWithText(tablet, 'picking up sound', 'device-check');
});

test('clinic states', async ({ openClinic, server }) => {
  const group = await server.createCareGroup();
  const tablet = await openClinic(group.clinician);

  await captureWithText(tablet, 'No video visits today', 'clinic-empty');

  const colleague = await server.createClinician(group.team, { displayName: 'Dr James Whitfield' });
  const displayName = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';
  const visit = await addWaitingPatient(server, group, { displayName });

  for (let index = 0; index < 12; index += 1) {
    await createVideoVisit(server, { group: { ...group, clinician: colleague }, leadMs: (index + 2) * 300_000 });
  }
  await reportPresence(visit.patient, visit, visit.patientSession, { camera: 'denied', microphone: 'denied' });
  await tablet.getByRole('tab', { name: 'Whole team' }).click();
  await captureWithText(tablet, 'No microphone', 'clinic-long');

  const restoreRequests = await stallRequests(tablet, '**/api/v1/clinic');

  await tablet.reload();
  await captureWithText(tablet, 'Clinic', 'clinic-loading');
  await restoreRequests();
  await failRequests(tablet, '**/api/v1/clinic');
  await tablet.reload();
  await captureWithText(tablet, 'could not load', 'clinic-error');
});
