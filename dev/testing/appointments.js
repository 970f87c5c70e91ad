import { DAY_MS } from '../../src/domain/dates';

/** An open 20-minute appointment. `start` is an ISO string or milliseconds. */
export function buildAppointment({ start = '2027-03-19T14:30:00Z', ...fields } = {}) {
  const startTime = new Date(start).getTime();

  return {
    changeDeadlineAt: new Date(startTime - DAY_MS).toISOString(),
    clinicianName: 'Dr Amara Okafor',
    durationMin: 20,
    hasJoined: false,
    id: `appointment-${startTime}`,
    mode: 'video',
    reminderOffsetsMin: [],
    start: new Date(startTime).toISOString(),
    status: 'booked',
    ...fields,
  };
}
