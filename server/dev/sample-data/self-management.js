import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';
import { uploadSamplePdf } from '../sample-pdf.js';
import {
  BLOOD_PRESSURE_ARTICLE,
  EXERCISE_VIDEO,
  SLEEP_ARTICLE,
  STAIRS_LEAFLET,
  SWELLING_ARTICLE,
} from './resource-content.js';

// `values` has one total a day, ending today. null is a day without an entry.
const GOALS = [
  {
    goal: { label: 'Daily steps', target: 2000, unit: 'steps' },
    values: [420, 610, 580, 900, 1150, null, 1480, 1720, 2050, 1890, 2140, 2310, 2260, 1400],
  },
  {
    goal: { label: 'Knee exercises', target: 3, unit: 'sessions' },
    values: [2, 3, 3, 2, 3, 1, 3, 3, 3, 2, 3, 3, 3, 1],
  },
  { goal: { label: 'Drink water', target: 6, unit: 'glasses' }, isPatientGoal: true, values: [5, 6, null, 7, 6, 6] },
];

const DIARY_ENTRIES = [
  { daysAgo: 13, severity: 7, symptoms: ['Pain', 'Swelling', 'Feeling sick'], text: 'First night at home.' },
  { daysAgo: 11, severity: 6, symptoms: ['Pain', 'Poor sleep'], text: 'Could not get comfortable. Awake from 3am.' },
  { daysAgo: 9, severity: 6, symptoms: ['Swelling', 'Stiffness'], text: '' },
  { daysAgo: 6, severity: 4, symptoms: ['Stiffness'], text: 'Easier after the exercises. Managed the stairs twice.' },
  { daysAgo: 3, severity: 5, symptoms: ['Swelling', 'Tiredness'], text: 'Did too much when my daughter visited.' },
  { daysAgo: 1, severity: 3, symptoms: ['Stiffness', 'Poor sleep'], text: 'Stiff first thing, better by lunchtime.' },
];

/** Moves the clock to `daysAgo` and returns that calendar date. */
function moveToDay({ clock, now }, daysAgo) {
  clock.setTime(addMilliseconds(now, -daysAgo * DAY_MS));
  return clock.now().toLocaleDateString('sv-SE', { timeZone: 'Europe/London' });
}

async function seedResources(sample) {
  const { amara } = sample.clinicians;
  const { margaret } = sample.patients;
  const path = `/patients/${margaret.id}/resources`;
  const createResource = async (content) =>
    (await amara.strictApi.post('/resources', { ...content, teamId: sample.team.id })).id;

  moveToDay(sample, 40);

  const file = await uploadSamplePdf(amara, STAIRS_LEAFLET.title, STAIRS_LEAFLET.paragraphs);
  const openedIds = [
    await createResource(SWELLING_ARTICLE),
    await createResource({
      body: 'Practise with someone beside you first.',
      fileId: file.id,
      kind: 'pdf',
      title: STAIRS_LEAFLET.title,
    }),
  ];
  const newIds = [await createResource(EXERCISE_VIDEO), await createResource(SLEEP_ARTICLE)];

  await createResource(BLOOD_PRESSURE_ARTICLE);
  moveToDay(sample, 14);
  await amara.strictApi.post(path, { resourceIds: openedIds });
  moveToDay(sample, 13);
  for (const resourceId of openedIds) {
    await margaret.strictApi.post(`${path}/${resourceId}/mark-opened`);
  }
  moveToDay(sample, 1);
  await amara.strictApi.post(path, { resourceIds: newIds });
}

async function seedGoal(sample, { goal, isPatientGoal, values }, goalIndex) {
  const { margaret } = sample.patients;
  const author = isPatientGoal ? margaret : sample.clinicians.amara;

  moveToDay(sample, values.length);
  sample.clock.advanceTime(goalIndex * MINUTE_MS);

  const { id } = await author.strictApi.post(`/patients/${margaret.id}/goals`, goal);

  for (const [index, value] of values.entries()) {
    const date = moveToDay(sample, values.length - 1 - index);

    if (value !== null) {
      await margaret.strictApi.put(`/goals/${id}/entries/${date}`, { value });
    }
  }
}

export async function seedSelfManagement(sample) {
  const { margaret } = sample.patients;

  await seedResources(sample);
  for (const [index, goal] of GOALS.entries()) {
    await seedGoal(sample, goal, index);
  }
  for (const { daysAgo, ...entry } of DIARY_ENTRIES) {
    const date = moveToDay(sample, daysAgo);

    await margaret.strictApi.put(`/patients/${margaret.id}/diary-entries/${randomUUID()}`, { ...entry, date });
  }
}
