import { buildAppointment } from '../../dev/testing/appointments';
import { createDeferred, installFakeTimers, waitUntil } from '../../dev/testing/timing';
import { createMemoryStorage } from '../services/memory-storage';
import { appointmentApi } from './api/appointment-api';
import { buildRemindersItem, selectAppointment, selectAppointments } from './appointments-slice';
import { createStore } from './create-store';
import { queueChanged, queueItemSent } from './queue-slice';

const { cancelAppointment, listOwnAppointments } = appointmentApi.endpoints;
const appointment = buildAppointment();

let sendRequest;
let store;

const getAppointment = () => selectAppointment(store.getState(), appointment.id);
const fetchList = () =>
  store.dispatch(listOwnAppointments.initiate('patient', { forceRefetch: true, subscribe: false }));

function answerLists(itemsByPeriod) {
  sendRequest.mockImplementation(async ({ params }) => ({ items: itemsByPeriod[params.period] ?? [] }));
}

beforeEach(async () => {
  installFakeTimers();
  sendRequest = jest.fn();
  ({ store } = createStore({ sendRequest, storage: createMemoryStorage() }));
  answerLists({ upcoming: [appointment] });
  await fetchList();
});
afterEach(() => jest.useRealTimers());

test('keeps the later state of an appointment that closes between the two list requests', async () => {
  answerLists({ past: [{ ...appointment, status: 'completed' }], upcoming: [appointment] });
  await fetchList();

  expect(selectAppointments(store.getState())).toMatchObject([{ status: 'completed' }]);
});

test('keeps the cache when a refresh fails', async () => {
  sendRequest.mockRejectedValue({ kind: 'network' });
  await fetchList();

  expect(getAppointment()).toEqual(appointment);
});

test('ignores a list that was requested before a cancellation', async () => {
  const staleResponse = createDeferred();

  sendRequest.mockClear().mockReturnValueOnce(staleResponse.promise);

  const listPromise = fetchList();

  await waitUntil(() => sendRequest.mock.calls.length > 0);
  sendRequest.mockResolvedValueOnce({ ...appointment, status: 'cancelled' });
  await store.dispatch(cancelAppointment.initiate({ appointmentId: appointment.id }));
  staleResponse.resolve({ items: [appointment] });
  await listPromise;

  expect(getAppointment().status).toBe('cancelled');
});

test('shows a queued reminder choice before it is sent, and keeps it afterwards', () => {
  const item = buildRemindersItem(appointment.id, [60]);

  store.dispatch(queueChanged([item]));
  expect(getAppointment().reminderOffsetsMin).toEqual([60]);

  store.dispatch(queueItemSent({ item, record: { ...appointment, reminderOffsetsMin: [60] } }));
  store.dispatch(queueChanged([]));
  expect(getAppointment().reminderOffsetsMin).toEqual([60]);
});
