import { createAccount } from '../../test/api/accounts';
import { acceptOffer, requestRide } from '../../test/api/jobs';
import { createOnlineDriver } from '../../test/api/roles';

export const DRIVER_POSITION = { lat: -34.9005, lng: -56.1915 };

export const DROP_FIELDS = {
  dropText: 'Punta Carretas Shopping',
  dropLat: -34.9238,
  dropLng: -56.1586,
};

export const TRIP_FIELDS = {
  pickupText: 'Teatro Solís',
  pickupLat: -34.9078,
  pickupLng: -56.2011,
  ...DROP_FIELDS,
};

/** Creates a customer with two saved addresses. */
export async function createResident() {
  const customer = await createAccount({ name: 'Lucía Pérez' });
  await customer.api.post('/me/addresses', {
    label: 'Home',
    text: 'José Ellauri 720',
    lat: -34.9196,
    lng: -56.1553,
  });
  await customer.api.post('/me/addresses', {
    label: 'Work',
    text: 'Andes 1365',
    lat: -34.9072,
    lng: -56.1986,
  });
  return customer;
}

export async function createAcceptedTrip(driverName = 'Martín Rodríguez') {
  const customer = await createResident();
  const driver = await createOnlineDriver({ name: driverName, position: DRIVER_POSITION });
  const job = await requestRide(customer, TRIP_FIELDS);
  await acceptOffer(driver);
  await driver.api.post('/me/location', { ...DRIVER_POSITION, heading: 245 });
  return { customer, driver, job, path: `/jobs/${job.id}` };
}
