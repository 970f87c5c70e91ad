import { formatCallDuration, getJoinState, getVisitState } from './video-visits';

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
