import type { RingerAdapter } from '../../services/adapters';

// An offer and an order can be waiting at once, and the device has one ringer.
let activeCallerCount = 0;

/** Sounds and vibrates until every caller has called its returned function. */
export function startRinging(ringer: RingerAdapter): () => void {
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
}
