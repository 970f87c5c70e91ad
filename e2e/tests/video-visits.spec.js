import { DAY_MS } from '../../server/src/time.js';
import { addWaitingPatient, createVideoVisit, reportPresence } from '../../server/test/support/clinic.js';
import { pressButton } from '../support/appointments.js';
import { test as baseTest, callFake, expect, getVisibleText } from '../support/fixtures.js';
import { isTurnServerInstalled, startTurnServer } from '../support/turn-server.js';
import {
  countLiveTracks,
  countPeerConnections,
  enterWaitingRoom,
  expectMediaFlow,
  getReceivedMedia,
  MEDIA_PERMISSIONS,
  toggleDevice,
  videoVisitFixtures,
} from '../support/video-visits.js';

const test = baseTest.extend({
  ...videoVisitFixtures,

  /** A patient in the waiting room and their clinician on Clinic. `options.patient` applies to the phone alone. */
  openVisit: ({ openClinic, openVisitAppointment, server }, use) =>
    use(async ({ patient: patientOptions, ...options } = {}) => {
      const visit = await createVideoVisit(server);
      const [phone, tablet] = await Promise.all([
        openVisitAppointment(visit.patient, { ...options, ...patientOptions }),
        openClinic(visit.clinician, options),
      ]);

      await enterWaitingRoom(phone);
      return { phone, tablet, visit };
    }),

  async useTurnServer({ server }, use) {
    const { config } = server.context;
    let turnServer;

    baseTest.skip(!process.env.CI && !isTurnServerInstalled(), 'turnserver is not on PATH');
    await use(async (options) => {
      turnServer = await startTurnServer({ ...options, secret: config.turnSecret });
      config.turnUrls = [turnServer.url];
      return turnServer;
    });
    await turnServer?.stop();
  },
});

const admitPatient = (tablet) => pressButton(tablet, 'Admit Margaret Hughes');
const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();
const expectCall = (...pages) => Promise.all(pages.map((page) => expectMediaFlow(page)));
const expectAppointment = (phone) =>
  expect(phone.getByRole('heading', { exact: true, name: 'Appointment' })).toBeVisible();

test('acceptance check 10: video join window, the camera is denied and then allowed', async ({ openVisit }) => {
  const { phone, tablet } = await openVisit({ patient: { permissions: ['microphone'] } });

  await expect(phone.getByRole('heading', { name: 'Waiting room' })).toBeVisible();
  await expect(phone.getByRole('switch', { name: 'Camera' })).not.toBeChecked();
  await expect(phone.getByRole('alert')).toContainText("allow the camera in your phone's settings");
  await pressButton(phone, 'Open settings');
  expect(await callFake(phone, 'call', 'getSettingsOpenCount')).toBe(1);

  await admitPatient(tablet);
  await Promise.all([expectMediaFlow(phone), expectMediaFlow(tablet, ['audio'])]);
  await expectText(tablet, "Margaret's camera is not available");

  await phone.context().grantPermissions(MEDIA_PERMISSIONS);
  await expectMediaFlow(tablet);
});

for (const [description, permissions, sentKinds] of [
  ['the microphone', ['camera'], ['video']],
  ['the camera and microphone', [], []],
]) {
  test(`reaches a call with ${description} denied, and tells the clinician`, async ({ openVisit }) => {
    const { phone, tablet } = await openVisit({ patient: { permissions } });

    await expect(phone.getByRole('alert')).toContainText(`allow ${description} in your phone's settings`);
    await admitPatient(tablet);

    await Promise.all([expectMediaFlow(phone), expectMediaFlow(tablet, sentKinds)]);
    await expectText(tablet, "Margaret's microphone is not available");
  });
}

test('holds a direct call while the record is read, then completes the visit', async ({ openVisit }) => {
  const { phone, tablet } = await openVisit();

  await pressButton(tablet, 'Running late?');
  await tablet.getByRole('radio', { name: '10 min' }).click();
  await expectText(phone, 'running about 10 minutes late');
  await admitPatient(tablet);
  await expectCall(phone, tablet);
  expect((await getReceivedMedia(phone)).candidateType).not.toBe('relay');
  expect(await phone.evaluate(() => window.media.connections[0].remoteDescription.sdp)).toContain('msid:remote');

  await pressButton(tablet, 'Open record');
  await expect(tablet.getByRole('region', { name: 'Call with Margaret Hughes' })).toBeVisible();
  await toggleDevice(tablet, 'Microphone');
  await expectText(phone, 'Dr Okafor is muted');
  await expectMediaFlow(tablet);

  await pressButton(tablet, 'Back to the call');
  await pressButton(tablet, 'End visit');
  await pressButton(tablet, 'Complete visit');
  await expectAppointment(phone);
  await expectText(tablet, /^Completed$/);
  expect([await countLiveTracks(phone), await countLiveTracks(tablet)]).toEqual([0, 0]);
});

test('sends nothing from a muted phone with its camera off until they are switched on', async ({ openVisit }) => {
  const { phone, tablet } = await openVisit();

  await toggleDevice(phone, 'Microphone');
  await toggleDevice(phone, 'Camera');
  await admitPatient(tablet);
  await expectMediaFlow(phone);
  expect(await getReceivedMedia(tablet)).toMatchObject({ audio: 0, video: 0 });

  await toggleDevice(phone, 'Microphone');
  await toggleDevice(phone, 'Camera');
  await expectMediaFlow(tablet);
});

test('resumes the call after a reload and still shows the other patient waiting', async ({ openVisit, server }) => {
  const { phone, tablet, visit } = await openVisit();
  const otherVisit = await addWaitingPatient(server, visit, { displayName: 'Tomasz Bielski' });

  await admitPatient(tablet);
  await expectMediaFlow(tablet);
  await reportPresence(otherVisit.patient, otherVisit, otherVisit.patientSession);
  await tablet.reload();

  await expect(tablet.getByRole('button', { name: 'Admit Tomasz Bielski' })).toBeDisabled();
  await expectMediaFlow(tablet);
  await expectMediaFlow(phone);
  // Energy is counted only for sound that is played.
  await expect.poll(async () => (await getReceivedMedia(tablet)).audioEnergy).toBeGreaterThan(0);
});

test('restarts ICE on the same peer connection after a change of network', async ({ openVisit }) => {
  const { phone, tablet } = await openVisit();
  const getIceUsername = () =>
    phone.evaluate(() => window.media.connections[0].localDescription.sdp.match(/ice-ufrag:(\S+)/)[1]);

  await admitPatient(tablet);
  await expectMediaFlow(phone);

  const previousUsername = await getIceUsername();

  await callFake(phone, 'network', 'setOffline', true);
  await callFake(phone, 'network', 'setOffline', false);

  await expect.poll(getIceUsername).not.toBe(previousUsername);
  await expectCall(phone, tablet);
  expect(await countPeerConnections(phone)).toBe(1);
});

test('stops every track on Leave, shows the departure and lets the patient rejoin', async ({ openVisit }) => {
  const { phone, tablet } = await openVisit();

  await admitPatient(tablet);
  await expectMediaFlow(tablet);
  await pressButton(phone, /^Leave$/);

  await expectAppointment(phone);
  await expectText(tablet, 'Margaret has left the call');
  expect(await countLiveTracks(phone)).toBe(0);

  await pressButton(phone, 'Rejoin');
  await expect.poll(() => countPeerConnections(phone)).toBe(2);
  await expectCall(phone, tablet);
});

test('holds a call that is forced through coturn, and recovers from an outage', async ({
  openVisit,
  useTurnServer,
}) => {
  const turnServer = await useTurnServer({ allowsLoopback: true });
  const { phone, tablet } = await openVisit({ iceTransportPolicy: 'relay' });

  await admitPatient(tablet);
  await expectCall(phone, tablet);

  for (const page of [phone, tablet]) {
    expect((await getReceivedMedia(page)).candidateType).toBe('relay');
  }

  turnServer.pause();
  await expectText(phone, /^Reconnecting$/);
  turnServer.resume();
  await expect(phone.getByTestId('remote-video')).toBeVisible();
  await expectCall(phone, tablet);
});

test('offers the phone number when the production relay refuses a private peer', async ({
  openVisit,
  useTurnServer,
}) => {
  const turnServer = await useTurnServer({ allowsLoopback: false });
  const { phone, tablet } = await openVisit({ iceTransportPolicy: 'relay', patient: { hasClock: true } });

  await admitPatient(tablet);
  await expect.poll(turnServer.getLog).toContain('Forbidden IP');
  await phone.clock.fastForward('00:20');

  await expect(phone.getByRole('alert')).toContainText(/The call cannot connect.*020 7946 0123/);
});

test('checks the camera and microphone days before the visit', async ({ openVisitAppointment, server }) => {
  const { patient } = await createVideoVisit(server, { leadMs: 3 * DAY_MS });
  const phone = await openVisitAppointment(patient);

  await expect(phone.getByRole('button', { name: /^Join from/ })).toBeDisabled();
  await pressButton(phone, 'Check my camera and microphone');
  await expectText(phone, 'Your microphone is picking up sound.');
  await expect(phone.locator('video')).not.toHaveJSProperty('videoWidth', 0);

  await pressButton(phone, 'Done');
  await expect.poll(() => countLiveTracks(phone)).toBe(0);
});

test('announces an arrival on another screen, and asks before Back leaves the waiting room', async ({
  openClinic,
  openVisitAppointment,
  server,
}) => {
  const { clinician, patient } = await createVideoVisit(server);
  const [phone, tablet] = await Promise.all([openVisitAppointment(patient), openClinic(clinician)]);

  await expectText(tablet, 'Not here yet');
  await tablet.getByRole('link', { name: /^Worklist/ }).click();
  await Promise.all([enterWaitingRoom(phone), expectText(tablet, 'Margaret Hughes is in your waiting room')]);

  await pressButton(phone, 'Back');
  await phone.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expectAppointment(phone);
});

test('notifies a patient who is admitted in the background, until they return', async ({ openVisit }) => {
  const { phone, tablet } = await openVisit();
  const listNotifications = () => callFake(phone, 'notifications', 'listDisplayed');

  await callFake(phone, 'appState', 'setState', 'background');
  await admitPatient(tablet);
  await expect.poll(listNotifications).toMatchObject([{ title: 'Your video visit is starting' }]);

  await callFake(phone, 'appState', 'setState', 'active');
  await expect.poll(listNotifications).toEqual([]);
});

test('brings a patient from Help to the call, and moves it to a second device', async ({
  openVisit,
  openVisitAppointment,
}) => {
  const { phone, tablet, visit } = await openVisit();

  await pressButton(phone, 'Help');
  await admitPatient(tablet);
  await expect(phone.getByTestId('remote-video')).toBeVisible();

  const secondPhone = await openVisitAppointment(visit.patient);

  await pressButton(secondPhone, 'Rejoin');
  await expectText(phone, 'This visit is now open on another device');
  await expectMediaFlow(secondPhone);
  expect(await countLiveTracks(phone)).toBe(0);
});
