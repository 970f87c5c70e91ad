import { computeGoalPercentage, isTargetMet, listWeekProgress } from './goals';

test.each([
  [1_999, 2_000, 99],
  [2_000, 2_000, 100],
  [9_000, 2_000, 100],
  [0.29, 1, 29],
  [0, 3, 0],
])('%d of %d is %d%%', (value, target, expectedPercentage) => {
  expect(computeGoalPercentage({ target, value })).toBe(expectedPercentage);
});

test('a week has seven distinct dates across the change to summer time', () => {
  const dates = listWeekProgress({ entries: [], target: 3 }, '2027-03-30').map(({ date }) => date.slice(-2));

  expect(dates).toEqual(['24', '25', '26', '27', '28', '29', '30']);
});

test('a day is judged by the target that applied to it', () => {
  const goal = { entries: [{ date: '2027-03-09', target: 2_000, value: 2_100 }], target: 3_000 };

  expect(listWeekProgress(goal, '2027-03-10').filter(isTargetMet)).toMatchObject([{ date: '2027-03-09' }]);
});
