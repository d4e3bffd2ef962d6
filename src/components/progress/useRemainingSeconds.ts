import { useEffect, useState } from 'react';

function toWholeSeconds(milliseconds: number): number {
  return Math.max(0, Math.ceil(milliseconds / 1000));
}

/**
 * Counts down from `remainingMs` on the monotonic clock, so the device's date has no effect.
 * `receivedAtMs` is the `performance.now()` at which `remainingMs` was true; it defaults to the
 * time that value was first rendered. The caller re-renders every second, so call it in a leaf.
 */
export function useRemainingSeconds(remainingMs: number, receivedAtMs?: number): number {
  const [seconds, setSeconds] = useState(() =>
    toWholeSeconds(
      remainingMs - (receivedAtMs === undefined ? 0 : performance.now() - receivedAtMs),
    ),
  );

  useEffect(() => {
    const startMs = receivedAtMs ?? performance.now();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateSeconds(): void {
      const currentRemainingMs = remainingMs - (performance.now() - startMs);
      setSeconds(toWholeSeconds(currentRemainingMs));
      if (currentRemainingMs > 0)
        timer = setTimeout(updateSeconds, currentRemainingMs % 1000 || 1000);
    }

    updateSeconds();
    return () => clearTimeout(timer);
  }, [remainingMs, receivedAtMs]);

  return seconds;
}
