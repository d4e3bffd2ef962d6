import type { DriverPosition } from '../../redux/api';

/** A position older than this is shown as stale; dispatch ignores it from the same age. */
export const STALE_POSITION_MS = 60_000;

/** Returns the ETA of `position`, or undefined if the position is missing or stale. */
export function getCurrentEtaS(position: DriverPosition | undefined): number | undefined {
  return position && position.ageMs <= STALE_POSITION_MS ? position.etaS : undefined;
}
