import { useEffect } from 'react';

import { useAdapters } from '../../services/AdaptersContext';

// An offer and an order can be waiting at once, and the device has one ringer.
let activeCallerCount = 0;

/** Sounds and vibrates while `isActive` is true for any caller. */
export function useRinging(isActive: boolean): void {
  const { ringer } = useAdapters();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    activeCallerCount += 1;
    if (activeCallerCount === 1) {
      ringer.start();
    }
    return () => {
      activeCallerCount -= 1;
      if (activeCallerCount === 0) {
        ringer.stop();
      }
    };
  }, [isActive, ringer]);
}
