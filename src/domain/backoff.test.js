import { computeBackoffDelay } from './backoff';

test('doubles from 1 s and stops at 30 s', () => {
  expect([1, 2, 3, 4, 5, 6, 2_000].map(computeBackoffDelay)).toEqual([
    1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000,
  ]);
});
