import type { FoodOrder, Job } from '../src/redux/api';

/** Returns an accepted Economy ride as its customer sees it. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    id: 'job-1',
    reference: 'K7Q2',
    type: 'ride',
    rideClass: 'economy',
    status: 'accepted',
    active: true,
    viewerRole: 'customer',
    pickupText: 'Teatro Solís',
    pickupLat: -34.9078,
    pickupLng: -56.2011,
    dropText: 'Punta Carretas Shopping',
    dropLat: -34.9238,
    dropLng: -56.1586,
    distanceM: 5000,
    durationS: 720,
    fareEstimate: 12200,
    total: 12200,
    cancellationFee: 0,
    pendingCancellationFee: 0,
    customer: { name: 'Lucía Pérez', rating: { count: 0 } },
    driver: { name: 'Martín Rodríguez', rating: { average: 4.9, count: 320 }, tripCount: 1204 },
    events: [],
    allowedActions: [],
    ratings: [],
    unreadMessageCount: 0,
    createdAt: '2027-01-08T11:12:00Z',
    updatedAt: '2027-01-08T11:13:00Z',
    ...overrides,
  };
}

export function buildFoodOrder(overrides: Partial<FoodOrder> = {}): FoodOrder {
  return {
    restaurantId: 'restaurant-1',
    restaurantName: 'Horno del Sur',
    restaurantStatus: 'accepted',
    lines: [{ menuItemId: 'item-1', nameSnapshot: 'Margherita', priceSnapshot: 34000, qty: 2 }],
    subtotal: 68000,
    deliveryFee: 3800,
    total: 71800,
    ...overrides,
  };
}
