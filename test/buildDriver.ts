import type { DriverProfile, Offer, Vehicle } from '../src/redux/api';
import { buildJob } from './buildJob';
import { SAMPLE_ONLINE_DRIVER } from './fakes/sampleAccount';

/** Returns an unassigned Economy car without a document date. */
export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    ownerId: 'profile-1',
    plate: 'SBT 4821',
    make: 'Toyota',
    model: 'Corolla',
    seats: 4,
    rideClass: 'economy',
    docStatus: 'none',
    active: true,
    ...overrides,
  };
}

/** Returns a driver who is online for rides on this device. */
export function buildDriverProfile(overrides: Partial<DriverProfile> = {}): DriverProfile {
  return { ...SAMPLE_ONLINE_DRIVER, ...overrides };
}

/** Returns a new offer for the ride of `buildJob`. */
export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  const job = buildJob();
  return {
    ...job,
    id: 'offer-1',
    jobId: job.id,
    expiresInMs: 20_000,
    timeoutMs: 20_000,
    pickupDistanceM: 1100,
    pickupEtaS: 180,
    amountToPay: 0,
    amountToCollect: job.total,
    customerRating: { average: 4.9, count: 12 },
    ...overrides,
  };
}
