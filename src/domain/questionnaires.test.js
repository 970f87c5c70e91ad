import {
  exceedsAnswerLimit,
  findResumeIndex,
  getAssignmentStatus,
  groupRepeatedScores,
  isAssignmentDue,
} from './questionnaires';

const ASSIGNMENT = { dueAt: '2027-03-10T12:00:00Z', expiresAt: '2027-03-17T12:00:00Z', status: 'pending' };
const EXPIRY = Date.parse(ASSIGNMENT.expiresAt);

test.each([
  ['draft', EXPIRY, 'draft'],
  ['draft', EXPIRY + 1, 'expired'],
  ['submitted', EXPIRY + 1, 'submitted'],
])('a cached %s at %i is %s', (status, now, expectedStatus) => {
  expect(getAssignmentStatus({ ...ASSIGNMENT, status }, now)).toBe(expectedStatus);
});

test.each([
  ['pending', '2027-03-02T23:59:00Z', false],
  ['pending', '2027-03-03T00:00:00Z', true],
  ['draft', '2027-02-01T00:00:00Z', true],
  ['pending', '2027-03-15T00:00:00Z', true],
  ['pending', '2027-03-18T00:00:00Z', false],
])('whether a %s assignment is due at %s is %p', (status, now, expectedResult) => {
  expect(isAssignmentDue({ ...ASSIGNMENT, status }, Date.parse(now))).toBe(expectedResult);
});

test.each([
  [{}, 0],
  [{ a: 3, b: 0, c: '' }, 1],
])('the draft %j reopens at index %i', (answers, expectedIndex) => {
  expect(findResumeIndex({ answers, questions: [{ id: 'a' }, { id: 'b' }, { id: 'c' }] })).toBe(expectedIndex);
});

test('only repeated scores form a series, oldest first', () => {
  const [latest, single, oldest] = ['pain', 'sleep', 'pain'].map((questionnaireId, id) => ({ id, questionnaireId }));

  expect(groupRepeatedScores([latest, single, oldest])).toEqual([[oldest, latest]]);
});

test.each([
  [17, false],
  [18, true],
])('%i answers of 5,000 three-byte characters exceed the limit: %p', (answerCount, isExceeded) => {
  expect(exceedsAnswerLimit({ ...Array(answerCount).fill('痛'.repeat(5_000)) })).toBe(isExceeded);
});
