import { createAutosaver } from './autosaver';

function setUpAutosaver() {
  const save = jest.fn(async () => {});
  const onStatusChange = jest.fn();

  return { ...createAutosaver({ onStatusChange, save }), onStatusChange, save };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves the first change at once and the last of a burst afterwards', async () => {
  const { save, update } = setUpAutosaver();

  ['s', 'so', 'sore'].forEach(update);
  expect(save.mock.calls).toEqual([['s']]);

  await jest.runAllTimersAsync();
  expect(save.mock.calls).toEqual([['s'], ['sore']]);
});

test('flush saves a waiting change without waiting for the interval', () => {
  const { flush, save, update } = setUpAutosaver();

  ['s', 'sore'].forEach(update);
  flush();

  expect(save).toHaveBeenLastCalledWith('sore');
});

test('does not report saved while a later change waits', async () => {
  const { onStatusChange, update } = setUpAutosaver();

  ['s', 'sore'].forEach(update);
  await jest.advanceTimersByTimeAsync(0);

  expect(onStatusChange).not.toHaveBeenCalledWith('saved');
});

test('reports a failed save and repeats it on flush', async () => {
  const { flush, onStatusChange, save, update } = setUpAutosaver();

  save.mockRejectedValueOnce(new Error('storage is full'));
  update('sore');
  await jest.runAllTimersAsync();
  await flush();

  expect(onStatusChange.mock.calls.flat()).toEqual(['saving', 'failed', 'saved']);
});
