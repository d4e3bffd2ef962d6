export function DriverTabs(): null {
  return null;
}
