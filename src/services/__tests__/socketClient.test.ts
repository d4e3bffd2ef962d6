import { calculateBackoffMs } from '../socketClient';

it.each([
  [0, 1000],
  [1, 2000],
  [3, 8000],
  [2000, 30_000],
])('after %d failures, waits between half of %d ms and all of it', (failureCount, limitMs) => {
  const backoffMs = calculateBackoffMs(failureCount);

  expect(backoffMs).toBeGreaterThanOrEqual(limitMs / 2);
  expect(backoffMs).toBeLessThanOrEqual(limitMs);
});
