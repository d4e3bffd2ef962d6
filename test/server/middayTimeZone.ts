/** Returns a `TIME_ZONE` in which it is now 12:00 to 12:59, so that no test runs across midnight. */
export function getMiddayTimeZone() {
  // The sign of an Etc zone is inverted: Etc/GMT+3 is three hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
