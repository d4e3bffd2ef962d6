import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined | false>,
  timeoutMs = 15_000,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
