import { createVideoVisit } from '../../server/test/support/clinic.js';
import { pressButton } from '../support/appointments.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { getLockHeading, leaveAndReturn, MINUTE_MS } from '../support/settings.js';
import {
  countPeerConnections,
  enterWaitingRoom,
  expectMediaFlow,
  videoVisitFixtures,
} from '../support/video-visits.js';

const test = baseTest.extend(videoVisitFixtures);

test("a call survives the phone's lock and the clinician's idle timeout", async ({
  openClinic,
  openVisitAppointment,
  server,
}) => {
  const { clinician, patient } = await createVideoVisit(server);
  const phone = await openVisitAppointment(patient);
  const tablet = await openClinic(clinician);

  await enterWaitingRoom(phone);
  await pressButton(tablet, /^Admit/);
  await expectMediaFlow(tablet);

  await leaveAndReturn(phone);
  await expect(getLockHeading(phone)).toBeVisible();
  await tablet.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await tablet.keyboard.press('Shift');
  await expectMediaFlow(tablet, ['audio']);

  await pressButton(phone, 'Unlock with phone passcode');
  await expectMediaFlow(phone);
  await expect(tablet.getByRole('navigation', { name: 'Main' })).toBeVisible();
  expect(await countPeerConnections(phone)).toBe(1);
});
