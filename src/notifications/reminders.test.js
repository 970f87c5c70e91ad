import { createFakeNotificationServices } from '../../dev/fakes/notifications';
import { buildAppointment } from '../../dev/testing/appointments';
import { createDeferred, installFakeTimers } from '../../dev/testing/timing';
import { DAY_MS, HOUR_MS } from '../domain/dates';
import { REMINDER_OFFSETS_MIN } from '../domain/reminders';
import { buildReminderNotifications } from './reminder-notifications';
import { createReminderScheduler } from './reminder-scheduler';

const NOW = Date.parse('2027-03-10T09:00:00Z');

let device;
let scheduler;

const buildRemindedAppointment = (leadMs, fields) =>
  buildAppointment({ reminderOffsetsMin: REMINDER_OFFSETS_MIN, start: NOW + leadMs, ...fields });
const listTimestamps = () => device.listScheduled().map(({ timestamp }) => timestamp);

function reconcile(appointments, clockOffsetMs = 0) {
  return scheduler.reconcile(
    buildReminderNotifications(appointments, { clockOffsetMs, now: Date.now() + clockOffsetMs }),
  );
}

/** Holds the next `schedule` call until `release`. */
function holdScheduling() {
  const { notifications } = device.services;
  const { schedule } = notifications;
  const started = createDeferred();
  const released = createDeferred();

  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (notification) => {
    started.resolve();
    await released.promise;
    return schedule(notification);
  });
  return { release: released.resolve, startedPromise: started.promise };
}

beforeEach(() => {
  installFakeTimers();
  jest.setSystemTime(NOW);
  device = createFakeNotificationServices({}, {});
  device.setPermission('granted');
  scheduler = createReminderScheduler(device.services.notifications);
});
afterEach(() => jest.useRealTimers());

test('skips a reminder whose time has passed', async () => {
  await reconcile([buildRemindedAppointment(3 * DAY_MS)]);

  expect(listTimestamps()).toEqual([NOW + 2 * DAY_MS, NOW + 3 * DAY_MS - HOUR_MS]);
});

test('gives the day and time, and no clinician or place', async () => {
  await reconcile([buildRemindedAppointment(9 * DAY_MS, { location: 'Oncology' })]);

  expect(device.listScheduled().map(({ body, title }) => `${title}: ${body}`)).toEqual([
    'Appointment reminder: You have an appointment on Friday 19 March at 9am.',
    'Appointment reminder: You have an appointment tomorrow at 9am.',
    'Appointment reminder: You have an appointment today at 9am.',
  ]);
});

test('says "tomorrow" an hour before an appointment just after midnight', async () => {
  await reconcile([buildAppointment({ reminderOffsetsMin: [60], start: '2027-03-12T00:30:00Z' })]);

  expect(device.listScheduled()[0].body).toBe('You have an appointment tomorrow at 12:30am.');
});

test('schedules an appointment 40 days away without a timer', async () => {
  await reconcile([buildRemindedAppointment(40 * DAY_MS, { reminderOffsetsMin: [60] })]);

  expect(listTimestamps()).toEqual([NOW + 40 * DAY_MS - HOUR_MS]);
  expect(jest.getTimerCount()).toBe(0);
});

test("fires at the server's time on a phone that is 2 hours fast", async () => {
  await reconcile([buildRemindedAppointment(DAY_MS, { reminderOffsetsMin: [60] })], -2 * HOUR_MS);

  expect(listTimestamps()).toEqual([NOW + DAY_MS + HOUR_MS]);
});

test('moves reminders with the appointment', async () => {
  const fields = { id: 'moved', reminderOffsetsMin: [1440] };

  await reconcile([buildRemindedAppointment(3 * DAY_MS, fields)]);
  await reconcile([buildRemindedAppointment(5 * DAY_MS, fields)]);

  expect(listTimestamps()).toEqual([NOW + 4 * DAY_MS]);
});

test.each(['cancelled', 'completed'])('drops the reminders of a %s appointment', async (status) => {
  await reconcile([buildRemindedAppointment(9 * DAY_MS)]);
  await reconcile([buildRemindedAppointment(9 * DAY_MS, { status })]);

  expect(listTimestamps()).toEqual([]);
});

test('schedules the soonest 50 of 75 reminders, and refills later', async () => {
  const leads = Array.from({ length: 25 }, (_, index) => (index + 1) * 10 * DAY_MS);
  const appointments = leads.map((leadMs) => buildRemindedAppointment(leadMs)).reverse();
  const allTimestamps = leads.flatMap((leadMs) => [7 * DAY_MS, DAY_MS, HOUR_MS].map((offset) => NOW + leadMs - offset));

  await reconcile(appointments);
  expect(listTimestamps()).toEqual(allTimestamps.slice(0, 50));

  jest.setSystemTime(NOW + 20 * DAY_MS);
  await reconcile(appointments);
  expect(listTimestamps()).toEqual(allTimestamps.slice(6, 56));
});

test('leaves none when the appointment is cancelled while they are being scheduled', async () => {
  const { release, startedPromise } = holdScheduling();

  reconcile([buildRemindedAppointment(9 * DAY_MS)]);
  await startedPromise;

  const cancellationPromise = reconcile([buildRemindedAppointment(9 * DAY_MS, { status: 'cancelled' })]);

  release();
  await cancellationPromise;

  expect(listTimestamps()).toEqual([]);
});

test('leaves none when the patient signs out while they are being scheduled', async () => {
  const { release, startedPromise } = holdScheduling();

  reconcile([buildRemindedAppointment(9 * DAY_MS)]);
  await startedPromise;

  const signOutPromise = scheduler.cancelAll();

  release();
  await signOutPromise;

  expect(listTimestamps()).toEqual([]);
});

test('schedules an unchanged reminder once per start of the app', async () => {
  const appointments = [buildRemindedAppointment(DAY_MS)];
  const schedule = jest.spyOn(device.services.notifications, 'schedule');

  await reconcile(appointments);
  await reconcile(appointments);
  expect(schedule).toHaveBeenCalledTimes(1);

  scheduler = createReminderScheduler(device.services.notifications);
  await reconcile(appointments);
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('schedules once a denied permission is granted', async () => {
  const appointments = [buildRemindedAppointment(DAY_MS)];

  device.setPermission('denied');
  await reconcile(appointments);
  expect(listTimestamps()).toEqual([]);

  device.setPermission('granted');
  await reconcile(appointments);
  expect(listTimestamps()).toHaveLength(1);
});
