import {
  computeProgress,
  countEarlierMilestones,
  findCurrentMilestone,
  getRecoveryDay,
  toInlineName,
} from './recovery';

function buildPlan(dayOffsets, completedCount) {
  const getCompletedAt = (index) => (index < completedCount ? '2027-03-01T09:00:00Z' : null);

  return { milestones: dayOffsets.map((dayOffset, id) => ({ completedAt: getCompletedAt(id), dayOffset, id })) };
}

test.each([
  [4, 8, 50],
  [2, 3, 66],
  [29, 100, 29],
])('%i of %i milestones is %i percent', (completedCount, milestoneCount, expectedPercentage) => {
  expect(computeProgress(buildPlan(Array(milestoneCount).fill(0), completedCount)).percentage).toBe(expectedPercentage);
});

test.each([
  ['2027-03-26T23:59:00Z', -1],
  ['2027-03-27T00:00:00Z', 0],
  ['2027-03-28T23:00:00Z', 2],
])('at %s, across the clock change, a procedure on 27 March is on day %i', (now, expectedDay) => {
  expect(getRecoveryDay({ procedureDate: '2027-03-27' }, Date.parse(now))).toBe(expectedDay);
});

test.each([
  ['the first of the latest day reached, past a skipped one', 0, 8, 1],
  ['the next one ahead', 3, 8, 3],
  ['the first before the plan starts', 0, -10, 0],
  ['absent when all are done', 4, 8, undefined],
])('the current milestone is %s', (_description, completedCount, day, expectedId) => {
  expect(findCurrentMilestone(buildPlan([-3, 7, 7, 14], completedCount), day)?.id).toBe(expectedId);
});

test.each([
  [4, 0],
  [5, 3],
  [8, 0],
])('with %i of 8 done, %i milestones are folded away', (completedCount, expectedCount) => {
  expect(countEarlierMilestones(buildPlan(Array(8).fill(0), completedCount))).toBe(expectedCount);
});

test('a name keeps its capitals inside a sentence only when it has several', () => {
  expect(['Knee replacement', 'ACL repair'].map(toInlineName)).toEqual(['knee replacement', 'ACL repair']);
});
