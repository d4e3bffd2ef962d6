import type { Restaurant } from '../src/redux/api';

/** Returns an open restaurant without ratings. */
export function buildRestaurant(overrides: Partial<Restaurant> = {}): Restaurant {
  return {
    id: 'restaurant-1',
    name: 'Horno del Sur',
    cuisine: 'Pizza',
    addressText: 'Sarandí 600',
    lat: -34.9,
    lng: -56.2,
    isOpen: true,
    suspended: false,
    rating: { count: 0 },
    ...overrides,
  };
}
