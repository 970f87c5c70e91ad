import { listDailySeverities, splitSymptoms } from './diary';

test("a day's severity is the highest of its entries", () => {
  const entries = [
    { date: '2027-03-10', severity: 2 },
    { date: '2027-03-10', severity: 6 },
    { date: '2027-03-08', severity: 0 },
  ];

  expect(listDailySeverities(entries)).toEqual([entries[2], entries[1]]);
});

test('splits typed symptoms and drops empty ones', () => {
  expect(splitSymptoms(' itching,, dry mouth ; ')).toEqual(['itching', 'dry mouth']);
});

test('a removed entry is not charted', () => {
  expect(listDailySeverities([{ date: '2027-03-09', removedAt: '2027-03-09T10:00:00Z', severity: 9 }])).toEqual([]);
});
