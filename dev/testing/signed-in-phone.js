import { randomUUID } from 'node:crypto';

import { selectConnection } from '../../src/store/connection-slice';
import { selectIsQueueLoaded } from '../../src/store/queue-slice';
import { createFakePhone } from './fake-phone';
import { setUpFakeServer } from './set-up-fake-server';
import { installFakeTimers, waitUntil } from './timing';

/** Gives each test of the calling file `{ server, phone, patient }`: a live, signed-in app on a fake clock. */
export function setUpSignedInPhone() {
  const context = { server: setUpFakeServer() };

  beforeEach(async () => {
    installFakeTimers();
    context.patient = context.server.addUser();
    context.phone = createFakePhone(context.server);
    await context.phone.launch();
    await context.phone.signIn(context.patient);
    await waitUntil(() => context.phone.select(selectConnection).realtimeStatus === 'live');
  });
  afterEach(() => {
    context.phone.kill();
    jest.useRealTimers();
  });

  return context;
}

export function enqueueReading(phone, value1, itemFields) {
  const body = {
    assignmentId: '00000000-0000-4000-8000-000000000001',
    enteredOffline: false,
    id: randomUUID(),
    takenAt: new Date().toISOString(),
    value1,
  };
  const path = `/patients/${phone.getSession().user.id}/readings`;

  return phone.runtime.queue.enqueue({ kind: 'reading', request: { body, method: 'POST', path }, ...itemFields });
}

export async function restartApp(phone) {
  await phone.launch();
  await waitUntil(() => phone.select(selectIsQueueLoaded));
}
