import { useMemo } from 'react';

function toMonotonicTime(timestampMs: number = Date.now()): number {
  return performance.now() - Math.max(0, Date.now() - timestampMs);
}

/** Returns the `performance.now()` at which the query's latest response arrived. */
export function useReceivedAt({ fulfilledTimeStamp }: { fulfilledTimeStamp?: number }): number {
  return useMemo(() => toMonotonicTime(fulfilledTimeStamp), [fulfilledTimeStamp]);
}
