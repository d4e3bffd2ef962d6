/** A position older than this is shown as stale; dispatch ignores it from the same age. */
export const STALE_POSITION_MS = 60_000;
