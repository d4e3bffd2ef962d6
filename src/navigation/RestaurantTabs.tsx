export function RestaurantTabs(): null {
  return null;
}
