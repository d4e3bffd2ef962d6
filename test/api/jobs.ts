import type { Job, JobRequest, OfferList } from '../../src/redux/api';
import { waitUntil } from '../waitUntil';
import type { Account } from './accounts';
import { CITY_CENTER, offsetNorth } from './positions';
import type { RestaurantOwner } from './roles';

const DROP_POSITION = offsetNorth(CITY_CENTER, 5000);
const PICKUP = {
  pickupText: 'Plaza Independencia',
  pickupLat: CITY_CENTER.lat,
  pickupLng: CITY_CENTER.lng,
};
const DROP = {
  dropText: 'Rosedal del Prado',
  dropLat: DROP_POSITION.lat,
  dropLng: DROP_POSITION.lng,
};

/** Requests an economy ride of 5 km from `CITY_CENTER`, which costs 122. */
export function requestRide(customer: Account, overrides?: Partial<JobRequest>) {
  return customer.api.post<Job>('/jobs', {
    type: 'ride',
    rideClass: 'economy',
    ...PICKUP,
    ...DROP,
    ...overrides,
  });
}

export function requestParcel(customer: Account, overrides?: Partial<JobRequest>) {
  const parcel = {
    itemType: 'package',
    size: 'M',
    recipientName: 'Lucía Gómez',
    recipientPhone: '+12025550199',
  };
  return customer.api.post<Job>('/jobs', {
    type: 'parcel',
    parcel,
    ...PICKUP,
    ...DROP,
    ...overrides,
  });
}

/** Orders one of each of the owner's items. */
export function placeOrder(
  customer: Account,
  owner: RestaurantOwner,
  overrides?: Partial<JobRequest>,
) {
  const lines = owner.items.map((item) => ({ menuItemId: item.id, qty: 1 }));
  const food = { restaurantId: owner.restaurant.id, lines };
  return customer.api.post<Job>('/jobs', { type: 'food', food, ...DROP, ...overrides });
}

export function waitForOffer(driver: Account) {
  return waitUntil(
    `an offer to ${driver.name}`,
    async () => (await driver.api.get<OfferList>('/offers')).items[0],
  );
}

export async function acceptOffer(driver: Account) {
  const offer = await waitForOffer(driver);
  return driver.api.post<Job>(`/offers/${offer.id}/accept`);
}
