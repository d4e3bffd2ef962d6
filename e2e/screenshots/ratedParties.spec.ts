import { signInAs } from '../../test/api/accounts';
import { acceptOffer, requestRide } from '../../test/api/jobs';
import { registerCleanup } from '../../test/cleanups';
import { expect, test } from '../fixtures';
import { DRIVER_POSITION, TRIP_FIELDS } from '../support/montevideoTrip';

test('a ride between a customer and a driver who have ratings', async ({
  openApp,
  captureScreen,
}) => {
  const customer = await signInAs('customer');
  const driver = await signInAs('driver');
  await driver.api.put('/me/driver/online', { online: true, kind: 'driver', ...DRIVER_POSITION });
  const driverPage = await openApp({ account: driver, role: 'driver', position: DRIVER_POSITION });
  await expect(driverPage.getByText('Looking for rides')).toBeVisible();
  const path = `/jobs/${(await requestRide(customer, TRIP_FIELDS)).id}`;
  // Later scripts of this worker use the same seeded accounts.
  registerCleanup(async () => {
    await customer.api.post(`${path}/cancel`, {});
    await driver.api.put('/me/driver/online', { online: false, kind: 'driver' });
  });
  await expect(driverPage.getByRole('timer')).toBeVisible();
  await captureScreen(driverPage, 'driver/offer-rated');

  await acceptOffer(driver);
  const customerPage = await openApp({ account: customer, path });
  await expect(customerPage.getByText(/\d trips$/)).toBeVisible();
  await captureScreen(customerPage, 'ride/tracking-rated', { small: true });
});
