import { enqueueReading, restartApp, setUpSignedInPhone } from '../../dev/testing/signed-in-phone';
import { waitUntil } from '../../dev/testing/timing';
import { selectIsQueueLoaded } from '../store/queue-slice';

const context = setUpSignedInPhone();

function enqueueOffline(itemFields) {
  context.phone.fakes.network.setOffline(true);
  return enqueueReading(context.phone, 71, itemFields);
}

test('stores no value as plain text', async () => {
  await enqueueOffline({ summary: { title: 'Slept badly' } });

  const storedValue = context.phone.storedValues.get(`queue:${context.patient.id}`);
  expect(storedValue + Buffer.from(storedValue, 'base64')).not.toContain('Slept badly');
});

test('rejects a save that could not be written', async () => {
  context.phone.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));
  await context.phone.launch();

  await expect(enqueueReading(context.phone, 71)).rejects.toThrow('disk full');
});

test('keeps the queue when storage takes 6 s to read', async () => {
  await enqueueOffline();
  const { getItem } = context.phone.keyValueStorage;
  context.phone.keyValueStorage.getItem = (key) => new Promise((resolve) => setTimeout(resolve, 6_000, getItem(key)));

  context.phone.launch();
  await waitUntil(() => context.phone.select(selectIsQueueLoaded), { stepMs: 500 });

  expect(context.phone.listPendingItems()).toHaveLength(1);
});

test('keeps the queue when the letter cache is corrupt', async () => {
  await enqueueOffline();
  context.phone.kill();
  context.phone.storedValues.set('persist:letters', 'corrupt');

  await restartApp(context.phone);

  expect(context.phone.listPendingItems()).toHaveLength(1);
});

test('reports a corrupt queue in "Not sent"', async () => {
  context.phone.kill();
  context.phone.storedValues.set(`queue:${context.patient.id}`, 'corrupt');

  await restartApp(context.phone);

  expect(context.phone.listFailedItems()).toMatchObject([{ kind: 'unreadable' }]);
});
