import { expect, onTestFinished, test, vi } from 'vitest';

import { bookAppointment, createBookedPatient } from '../support/appointments.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const listEmails = (patient) => server.mailer.listMessagesTo(patient.email);
const waitForEmail = (patient, index = 0) => vi.waitUntil(() => listEmails(patient)[index], { timeout: 15_000 });

/** Emails leave after the response, so a later booking's email shows that earlier ones have had their turn. */
async function flushEmails() {
  await waitForEmail((await createBookedPatient(server)).patient);
}

test('emails a booking without any of its details', async () => {
  const { patient } = await createBookedPatient(server, { notes: 'Bring your tablets' });

  expect(await waitForEmail(patient)).toEqual({
    subject: 'You have an appointment update',
    text: 'You have an appointment update. Open the Nearwell app to see it.\n\nYou can turn these emails off in Settings.\n',
    to: patient.email,
  });
});

test("emails the clinic's move and cancellation", async () => {
  const { clinician, path, patient } = await createBookedPatient(server);

  await clinician.strictApi.patch(path, { mode: 'phone' });
  await clinician.strictApi.post(`${path}/cancel`);
  await waitForEmail(patient, 2);

  expect(listEmails(patient)).toHaveLength(3);
});

test("does not email the patient's own changes", async () => {
  const { path, patient } = await createBookedPatient(server);

  await patient.strictApi.post(`${path}/confirm`);
  await patient.strictApi.post(`${path}/cancel`);
  await flushEmails();

  expect(listEmails(patient)).toHaveLength(1);
});

test('does not email a patient who turned appointment emails off', async () => {
  const group = await server.createCareGroup();

  await group.patient.strictApi.patch('/users/current', { notifiesAppointments: false });
  await bookAppointment(server, group);
  await flushEmails();

  expect(listEmails(group.patient)).toEqual([]);
});

test('answers a booking while the SMTP server hangs', async () => {
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockReturnValue(new Promise(() => {}));

  onTestFinished(() => sendMail.mockRestore());

  const { appointment } = await createBookedPatient(server);

  await vi.waitFor(() => expect(sendMail).toHaveBeenCalled());
  expect(appointment.status).toBe('booked');
});
