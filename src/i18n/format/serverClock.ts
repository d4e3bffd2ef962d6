/** The server's time minus the device's time. */
let offsetMs = 0;

/** Sets the clock from the `Date` header of a response that has just arrived. */
export function synchronizeServerClock(dateHeader: string): void {
  offsetMs = Date.parse(dateHeader) - Date.now();
}

/** Returns the current time in epoch milliseconds, corrected for a wrong device clock. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
