export function FleetTabs(): null {
  return null;
}
