export function CustomerTabs(): null {
  return null;
}
