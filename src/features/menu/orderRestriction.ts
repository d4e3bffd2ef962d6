import type { Restaurant } from '../../redux/api';

/** Returns why the menu of `restaurant` is view-only, or null when the customer can order. */
export function getOrderRestriction(restaurant: Restaurant): 'closed' | 'outOfRange' | null {
  if (!restaurant.isOpen) {
    return 'closed';
  }
  // The server omits deliveryFee for a position that is outside the delivery range.
  const isOutOfRange = restaurant.distanceM !== undefined && restaurant.deliveryFee === undefined;
  return isOutOfRange ? 'outOfRange' : null;
}
