import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';

const BP = { diastolicHighAlert: 100, highAlert: 160, lowAlert: 90, type: 'bp' };
const SPO2 = { lowAlert: 92, type: 'spo2' };
const GLUCOSE = { highAlert: 15, lowAlert: 4, type: 'glucose' };

// One reading a day from `dayCount` days ago until `lastDay` days ago, varying by `spread` around `mean`.
// `valuesByDay` replaces the values of single days.
const SERIES = [
  {
    patient: 'margaret',
    assignment: { ...BP, frequency: 'twice_daily' },
    dayCount: 90,
    mean: [142, 86],
    spread: 8,
    valuesByDay: { 0: [172, 95], 1: [155, 90], 13: [163, 93] },
    lastNote: 'Slept badly',
  },
  { patient: 'margaret', assignment: { type: 'weight' }, dayCount: 90, lastDay: 1, mean: [72.8], spread: 0.7 },
  { patient: 'margaret', assignment: { highAlert: 7, type: 'pain' }, dayCount: 15, mean: [4], spread: 2 },
  { patient: 'tomasz', assignment: SPO2, dayCount: 20, mean: [95], spread: 2, valuesByDay: { 0: [89], 1: [93] } },
  { patient: 'sunita', assignment: GLUCOSE, dayCount: 20, mean: [8.4], spread: 2.2, valuesByDay: { 0: [16.2] } },
  { patient: 'declan', assignment: { highAlert: 84, type: 'weight' }, dayCount: 20, lastDay: 4, mean: [81], spread: 1 },
  { patient: 'grace', assignment: { highAlert: 38, type: 'temperature' }, dayCount: 10, mean: [36.8], spread: 0.4 },
  { patient: 'wei', assignment: BP, dayCount: 10, mean: [126, 79], spread: 6 },
  { patient: 'sian', assignment: SPO2, dayCount: 10, mean: [96], spread: 2 },
  { patient: 'harold', assignment: BP, dayCount: 10, mean: [134, 76], spread: 7 },
  { patient: 'fatima', assignment: GLUCOSE, dayCount: 10, mean: [7.1], spread: 1.5 },
  {
    patient: 'joao',
    assignment: { label: 'Peak flow', lowAlert: 300, maxValue: 900, minValue: 50, type: 'custom', unit: 'L/min' },
    dayCount: 10,
    mean: [430],
    spread: 35,
  },
];

function computeValues({ mean, spread, valuesByDay }, day, decimalPlaces) {
  const offset = spread * (0.6 * Math.sin(day * 0.7) + 0.4 * Math.sin(day * 2.3));
  const precision = decimalPlaces === 1 ? 1 : 0;

  return valuesByDay?.[day] ?? mean.map((value, index) => Number((value + offset / (index + 1)).toFixed(precision)));
}

async function seedSeries({ clinicians, clock, now, patients }, series, seriesIndex) {
  const patient = patients[series.patient];
  const recordPath = `/patients/${patient.id}`;

  clock.setTime(addMilliseconds(now, -(series.dayCount + 1) * DAY_MS + seriesIndex));

  const assignment = await clinicians.amara.strictApi.post(`${recordPath}/measure-assignments`, {
    frequency: 'daily',
    ...series.assignment,
  });

  for (let day = series.dayCount; day >= (series.lastDay ?? 0); day -= 1) {
    const [value1, value2] = computeValues(series, day, assignment.decimalPlaces);
    const minuteOffset = 3 + seriesIndex * 4 + ((day * 17) % 40);

    clock.setTime(addMilliseconds(now, -day * DAY_MS - minuteOffset * MINUTE_MS));

    const reading = await patient.strictApi.post(`${recordPath}/readings`, {
      assignmentId: assignment.id,
      id: randomUUID(),
      note: day === 0 ? series.lastNote : undefined,
      takenAt: clock.now().toISOString(),
      value1,
      value2,
    });

    if (day > 0 && (reading.flag !== 'none' || day % 3 === 2)) {
      clock.advanceTime(50 * MINUTE_MS);
      await clinicians.amara.strictApi.post(`${recordPath}/reading-reviews`, {
        note: reading.flag === 'none' ? null : 'Phoned, will recheck tonight',
        readingIds: [reading.id],
      });
    }
  }
}

export async function seedMonitoring(sample) {
  for (const [index, series] of SERIES.entries()) {
    await seedSeries(sample, series, index);
  }
}
