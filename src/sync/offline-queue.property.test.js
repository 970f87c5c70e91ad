import fc from 'fast-check';

import { failures } from '../../dev/fake-server';
import { buildError, HANDLERS } from '../../dev/fake-server/handlers';
import { createFakePhone } from '../../dev/testing/fake-phone';
import { setUpFakeServer } from '../../dev/testing/set-up-fake-server';
import { enqueueReading } from '../../dev/testing/signed-in-phone';
import { installFakeTimers, waitUntil } from '../../dev/testing/timing';

const SEED = 20_270_111;
const RUN_COUNT = 60;
const REFUSED_VALUE = -1;

const FAILURES = {
  captivePortal200: failures.captivePortal(200),
  captivePortal403: failures.captivePortal(403),
  lostResponse: failures.lostResponse(),
  throttled: failures.apiError(429, { headers: { 'Retry-After': '2' } }),
  unavailable: failures.apiError(503),
};

const server = setUpFakeServer();

async function switchAccount(model, patientIndex) {
  model.phone.fakes.network.setOffline(false);
  await model.phone.runtime.session.signOut();
  await model.phone.signIn(model.patients[patientIndex]);
  model.patientIndex = patientIndex;
}

const STEPS = {
  advanceClock: () => jest.advanceTimersByTime(5_000),
  expireAccessTokens: () => server.expireAccessTokens(),
  failReading: (_model, { failureName }) => server.failNext('createReading', FAILURES[failureName]),
  failRefresh: (_model, { failureName }) => server.failNext('refreshSession', FAILURES[failureName]),
  goOffline: ({ phone }) => phone.fakes.network.setOffline(true),
  goOnline: ({ phone }) => phone.fakes.network.setOffline(false),
  restart: ({ phone }) => phone.launch(),
  async save(model) {
    model.savedCount += 1;
    await enqueueReading(model.phone, model.savedCount);
    model.expectedValues[model.patientIndex].push(model.savedCount);
  },
  saveRefused: ({ phone }) => enqueueReading(phone, REFUSED_VALUE),
  switchAccount: (model) => switchAccount(model, 1 - model.patientIndex),
};

// `tickCount` event-loop turns pass after a step, so the next one interrupts a send at a varying point.
const stepArbitrary = fc.record({
  failureName: fc.constantFrom(...Object.keys(FAILURES)),
  name: fc.oneof(fc.constant('save'), fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom(...Object.keys(STEPS))),
  tickCount: fc.nat(8),
});

async function createModel() {
  server.reset();
  server.setHandler('createReading', (tables, input) =>
    input.body.value1 === REFUSED_VALUE ? buildError(422, 'field_invalid') : HANDLERS.createReading(tables, input),
  );

  const phone = createFakePhone(server);
  const patients = [server.addUser(), server.addUser()];

  await phone.launch();
  await phone.signIn(patients[0]);
  return { expectedValues: [[], []], patientIndex: 0, patients, phone, savedCount: 0 };
}

beforeEach(installFakeTimers);
afterEach(() => jest.useRealTimers());

test('stores every valid reading exactly once, in order, for its owner', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, minLength: 10 }), async (steps) => {
    const model = await createModel();

    for (const step of steps) {
      let remainingTickCount = step.tickCount;

      await STEPS[step.name](model, step);
      await waitUntil(() => remainingTickCount-- === 0);
    }
    for (const patientIndex of [0, 1]) {
      await switchAccount(model, patientIndex);
      await model.phone.waitUntilSent();
    }
    model.phone.kill();

    const storedValues = model.patients.map((patient) => server.listReadings(patient).map((reading) => reading.value1));

    expect(storedValues).toEqual(model.expectedValues);
  });

  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
}, 180_000);
