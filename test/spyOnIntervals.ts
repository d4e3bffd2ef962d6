import { registerCleanup } from './cleanups';

/** Returns a function that runs, once, each interval created from now on with the given period. */
export function spyOnIntervals() {
  const spy = jest.spyOn(globalThis, 'setInterval');
  registerCleanup(() => spy.mockRestore());

  return function runIntervals(intervalMs: number) {
    for (const [callback, delayMs] of spy.mock.calls) {
      if (delayMs === intervalMs) {
        callback();
      }
    }
  };
}
