import { randomUUID } from 'node:crypto';

import { uploadSamplePdf } from '../../../dev/sample-pdf.js';
import { addMilliseconds, DAY_MS } from '../../../src/time.js';
import { requestResetCode } from '../accounts.js';
import { bookAppointment } from '../appointments.js';
import { createVideoVisit, createWaitingVisit } from '../clinic.js';
import { postLetter } from '../letters.js';
import { assignMeasure, saveReading } from '../monitoring.js';
import { assignQuestionnaire, createQuestionnaire, submitAnswers } from '../questionnaires.js';
import { assignPlan, createTemplate } from '../recovery.js';
import { createAssignedResource, createResource, putDiaryEntry, STEPS_GOAL } from '../self-management.js';

async function createPdfContent({ clinician }) {
  return { fileId: (await uploadSamplePdf(clinician)).id, kind: 'pdf' };
}

/** Each factory receives `{ get, server }`. */
const USER_FACTORIES = {
  admin: async ({ get, server }) => server.createClinician(await get('team'), { isAdmin: true }),
  anonymous: ({ server }) => ({ api: server.api }),
  colleague: async ({ get, server }) => server.createClinician(await get('team')),
  otherAdmin: async ({ server }) => (await server.createCareGroup()).clinician,
  otherPatient: async ({ get, server }) => server.createPatient(await get('team')),
  patient: async ({ get, server }) => server.createPatient(await get('team')),
  receivingTeam: async ({ server }) => (await server.createCareGroup()).team,
  team: ({ server }) => server.createTeam(),
};

/** Each factory receives the care group, then `{ get, server }`. */
const RECORD_FACTORIES = {
  appointment: (group, { server }) => bookAppointment(server, group),
  assignedResource: async (group) => createAssignedResource(group, await createPdfContent(group)),
  diaryEntry: async ({ patient }) => (await putDiaryEntry(patient)).body,
  file: ({ clinician }) => uploadSamplePdf(clinician),
  goal: ({ patient }) => patient.strictApi.post(`/patients/${patient.id}/goals`, STEPS_GOAL),
  invitee: ({ clinician }, { server }) => server.invitePatient(clinician),
  letter: async (group) => (await postLetter(group, { fileId: (await uploadSamplePdf(group.clinician)).id })).body,
  measureAssignment: (group) => assignMeasure(group, { highAlert: 70, type: 'weight' }),
  plan: (group) => assignPlan(group),
  questionnaire: (group) => createQuestionnaire(group),
  questionnaireAssignment: (group) => assignQuestionnaire(group),
  reading: async (group, { get }) => saveReading({ ...group, assignment: await get('measureAssignment') }),
  async rescheduleRequest({ patient }, { get }) {
    const { id } = await get('appointment');

    return patient.strictApi.post(`/appointments/${id}/request-reschedule`, { reason: 'No transport' });
  },
  resetCode: ({ patient }, { server }) => requestResetCode(server, patient),
  resource: async (group) => createResource(group, await createPdfContent(group)),
  submission: async (group) => (await submitAnswers(group.patient, await assignQuestionnaire(group), [3])).body,
  template: (group) => createTemplate(group),
  unused: (_group, { server }) => ({
    email: server.generateEmail(),
    id: randomUUID(),
    patientIdentifier: server.generateIdentifier(),
  }),
  time(_group, { server }) {
    const now = server.clock.now().toISOString();

    return { now, today: now.slice(0, 10), tomorrow: addMilliseconds(now, DAY_MS).toISOString() };
  },
  visit: (group, { server }) => createVideoVisit(server, { group }),
  waitingVisit: (group, { server }) => createWaitingVisit(server, { group }),
};

/** One care team's users and records. `get(name)` creates a fixture on first use, unless `presets` has it. */
export function createFixtures(server, presets = {}) {
  const fixtures = new Map(Object.entries(presets));

  async function createFixture(name) {
    if (name in USER_FACTORIES) {
      return USER_FACTORIES[name]({ get, server });
    }

    const group = { clinician: await get('admin'), patient: await get('patient'), team: await get('team') };

    return RECORD_FACTORIES[name](group, { get, server });
  }

  function get(name) {
    if (!fixtures.has(name)) {
      fixtures.set(name, createFixture(name));
    }
    return fixtures.get(name);
  }

  /** Returns a copy of the JSON `value` in which each string or key `{fixture.path}` is replaced by its value. */
  async function resolve(value) {
    let text = JSON.stringify(value);

    for (const [placeholder, path] of text.matchAll(/"{([\w.]+)}"/g)) {
      const [name, ...keys] = path.split('.');
      const resolvedValue = keys.reduce((parent, key) => parent[key], await get(name));

      text = text.replace(placeholder, () => JSON.stringify(resolvedValue));
    }
    return JSON.parse(text);
  }

  return { get, resolve };
}
