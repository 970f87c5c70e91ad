import { chooseInitialAssignment, isReceivedLate, partitionReadings } from './reading-review';

const buildReading = (id, day, fields) => ({
  flag: 'high',
  id,
  reviewedAt: null,
  takenAt: `2027-03-${day}T08:00:00.000Z`,
  ...fields,
});
const listIds = (readings) => readings.map(({ id }) => id);

test('lists a flag that is older than the loaded history', () => {
  const history = [buildReading('recent', 20, { flag: 'none' })];

  expect(listIds(partitionReadings(history, [buildReading('old', 10)]).flags)).toEqual(['old']);
});

test('lists each flag once, latest first, whichever response has it', () => {
  const [first, second, third] = [buildReading('a', 12), buildReading('b', 11), buildReading('c', 10)];
  const { flags, otherReadings } = partitionReadings([second, third], [first, second]);

  expect(listIds(flags)).toEqual(['a', 'b', 'c']);
  expect(otherReadings).toEqual([]);
});

test('prefers the reviewed copy of a reading to a stale flag', () => {
  const reviewedReading = buildReading('a', 10, { reviewedAt: '2027-03-10T09:00:00.000Z' });

  expect(partitionReadings([reviewedReading], [buildReading('a', 10)])).toEqual({
    flags: [],
    otherReadings: [reviewedReading],
  });
});

test('opens a deactivated measure first when it has an unreviewed flag', () => {
  const assignments = [
    { active: true, id: 'weight', unreviewedFlagCount: 0 },
    { active: false, id: 'bp', unreviewedFlagCount: 1 },
  ];

  expect(chooseInitialAssignment(assignments).id).toBe('bp');
});

test.each([
  ['2027-03-10T09:00:00Z', false],
  ['2027-03-10T09:00:01Z', true],
])('a reading taken at 8am and received at %s is late: %s', (syncedAt, expected) => {
  expect(isReceivedLate({ syncedAt, takenAt: '2027-03-10T08:00:00Z' })).toBe(expected);
});
