import { formatCallDuration, getJoinState, getVisitState, listArrivals } from './video-visits';

const APPOINTMENT = {
  hasJoined: false,
  joinClosesAt: '2027-03-12T14:50:00.000Z',
  joinOpensAt: '2027-03-12T14:20:00.000Z',
  mode: 'video',
  status: 'confirmed',
};

test.each([
  ['14:19:59', {}, 'early'],
  ['14:20:00', {}, 'open'],
  ['14:50:00', {}, 'open'],
  ['14:50:01', {}, 'late'],
  ['15:30:00', { hasJoined: true }, 'open'],
  ['14:30:00', { hasJoined: true, status: 'completed' }, null],
  ['14:30:00', { mode: 'phone' }, null],
])('the join state at %s with %j is %s', (time, fields, expectedState) => {
  expect(getJoinState({ ...APPOINTMENT, ...fields }, Date.parse(`2027-03-12T${time}Z`))).toBe(expectedState);
});

test.each([
  [undefined, undefined, 'notArrived'],
  ['present', undefined, 'waiting'],
  ['present', 'present', 'inCall'],
  ['present', 'away', 'waiting'],
  ['away', undefined, 'away'],
  ['left', undefined, 'left'],
])('a visit with the patient %s and the clinician %s is %s', (patient, clinician, expectedState) => {
  const room = { clinician: clinician && { presence: clinician }, patient: patient && { presence: patient } };

  expect(getVisitState({ room: { ...room, status: 'open' } })).toBe(expectedState);
});

test.each([
  [-500, '00:00'],
  [252_000, '04:12'],
  [3_852_000, '1:04:12'],
])('formats a call of %i ms as %s', (durationMs, expectedText) => {
  expect(formatCallDuration(durationMs)).toBe(expectedText);
});

const buildVisit = (patient) => ({ clinicianId: 'host', id: 'visit', room: { patient, status: 'open' } });

test.each([
  ['a first entry', null, 'host', 1],
  ['a return after leaving', { joinedAt: '14:10', presence: 'left' }, 'host', 1],
  ['a reconnection', { joinedAt: '14:25', presence: 'away' }, 'host', 0],
  ['a refetch', { joinedAt: '14:25', presence: 'present' }, 'host', 0],
  ["a colleague's patient", null, 'colleague', 0],
])('counts the arrivals after %s', (_description, previousPatient, userId, expectedCount) => {
  const visit = buildVisit({ joinedAt: '14:25', presence: 'present' });

  expect(listArrivals([buildVisit(previousPatient)], [visit], userId)).toHaveLength(expectedCount);
});
