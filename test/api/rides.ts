import type { Job, Point } from '../../src/redux/api';
import { createAccount, type Account } from './accounts';
import { acceptOffer, requestRide } from './jobs';
import { CITY_CENTER, offsetNorth } from './positions';
import { createOnlineDriver } from './roles';

export type Ride = { customer: Account; driver: Account; job: Job };

/** Ana Pereira requests a ride, which is offered to Diego Silva 2 km away. */
export async function createRequestedRide(): Promise<Ride> {
  const customer = await createAccount();
  const driver = await createOnlineDriver({ position: offsetNorth(CITY_CENTER, 2000) });
  return { customer, driver, job: await requestRide(customer) };
}

export async function createAcceptedRide() {
  const ride = await createRequestedRide();
  await acceptOffer(ride.driver);
  return ride;
}

/** Drives an accepted ride to its end. Without `endPosition` the estimated fare stands. */
export async function completeRide({ driver, job }: Omit<Ride, 'customer'>, endPosition?: Point) {
  await driver.api.post(`/jobs/${job.id}/arrive`);
  await driver.api.post(`/jobs/${job.id}/start`);
  await driver.api.post(`/jobs/${job.id}/complete`, { ...endPosition });
}
