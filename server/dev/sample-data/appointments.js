import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';

const OUTPATIENTS = { location: 'Outpatients, Level 2, Riverside Hospital', mode: 'in_person' };
const VIDEO_NOTES = 'Sit somewhere quiet and well lit. Have your medicines list with you.';

// The start is `minuteOffset` from now, or `hour` o'clock `dayOffset` days from today.
const APPOINTMENTS = [
  { patient: 'margaret', dayOffset: -42, hour: 10, ...OUTPATIENTS, actions: ['confirm', 'complete'] },
  { patient: 'margaret', dayOffset: -21, hour: 15, clinician: 'priya', mode: 'phone', actions: ['cancel'] },
  { patient: 'margaret', dayOffset: -7, hour: 11, clinician: 'james', actions: ['confirm', 'complete'] },
  { patient: 'declan', dayOffset: -3, hour: 9, mode: 'phone' },
  { patient: 'wei', minuteOffset: -60, actions: ['confirm', 'complete'] },
  { patient: 'margaret', minuteOffset: 5, durationMin: 30, notes: VIDEO_NOTES, actions: ['confirm'] },
  { patient: 'tomasz', minuteOffset: 35, notes: VIDEO_NOTES, actions: ['confirm'] },
  { patient: 'sunita', minuteOffset: 60, notes: VIDEO_NOTES },
  { patient: 'harold', minuteOffset: 90, actions: ['confirm'] },
  {
    patient: 'margaret',
    dayOffset: 9,
    hour: 10,
    clinician: 'james',
    ...OUTPATIENTS,
    durationMin: 45,
    notes: 'Wear loose trousers and bring your walking aid. Please arrive 10 minutes early.',
  },
  { patient: 'margaret', dayOffset: 28, hour: 14, clinician: 'priya', durationMin: 15, mode: 'phone' },
  {
    patient: 'grace',
    dayOffset: 4,
    hour: 9,
    ...OUTPATIENTS,
    actions: ['request-reschedule'],
    reason: 'My daughter cannot drive me that morning. Any afternoon that week would suit.',
  },
];

function computeStart({ dayOffset, hour, minuteOffset }, now) {
  if (minuteOffset === undefined) {
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour);
  }
  return addMilliseconds(now, minuteOffset * MINUTE_MS - (now.getTime() % (5 * MINUTE_MS)));
}

async function seedAppointment({ clinicians, clock, now, patients }, sample) {
  const { actions = [], durationMin = 20, location, mode = 'video', notes, reason } = sample;
  const clinician = clinicians[sample.clinician ?? 'amara'];
  const patient = patients[sample.patient];
  const start = computeStart(sample, now);

  clock.setTime(Math.min(now - 3 * HOUR_MS, start - 10 * DAY_MS));

  const { id } = await clinician.strictApi.post(`/patients/${patient.id}/appointments`, {
    clinicianId: clinician.id,
    durationMin,
    location,
    mode,
    notes,
    start: start.toISOString(),
  });

  for (const action of actions) {
    if (action === 'complete') {
      clock.setTime(addMilliseconds(start, durationMin * MINUTE_MS));
      await clinician.strictApi.post(`/appointments/${id}/complete`);
    } else {
      clock.setTime(Math.min(now - 2 * HOUR_MS, start - 3 * DAY_MS));
      await patient.strictApi.post(`/appointments/${id}/${action}`, reason && { reason });
    }
  }
}

export async function seedAppointments(sample) {
  for (const appointment of APPOINTMENTS) {
    await seedAppointment(sample, appointment);
  }
}
