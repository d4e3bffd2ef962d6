import { createAccount } from '../../test/api/accounts';
import { addOnlineFleetMember } from '../../test/api/fleets';
import { acceptOffer, placeOrder, requestParcel, requestRide } from '../../test/api/jobs';
import { completeRide } from '../../test/api/rides';
import { createFleetOwner, createRestaurantOwner } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';
import { clickButton } from '../support/clickButton';
import { createAcceptedTrip } from '../support/montevideoTrip';

test('activity without jobs', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await captureLoadingStates(page, {
    name: 'ride/activity',
    url: /\/jobs\?status=past/,
    openScreen: () => clickButton(page, 'Activity'),
  });
  await expect(page.getByText('No trips yet')).toBeVisible();
  await captureScreen(page, 'ride/activity-empty');
});

test('activity with jobs', async ({ openApp, captureScreen }) => {
  const { customer, driver, job } = await createAcceptedTrip();
  await completeRide({ driver, job });
  await requestParcel(customer);
  const cancelledRide = await requestRide(customer);
  await acceptOffer(driver);
  await customer.api.post(`/jobs/${cancelledRide.id}/cancel`, {});
  await placeOrder(customer, await createRestaurantOwner());

  const page = await openApp({ account: customer });
  await clickButton(page, 'Activity');
  await expect(page.getByRole('button', { name: /^La Esquina/ })).toBeVisible();
  await captureScreen(page, 'ride/activity-active');

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /^Punta Carretas/ })).toBeVisible();
  await captureScreen(page, 'ride/activity-past', { small: true });

  await clickButton(page, /^Punta Carretas/);
  await expect(page.getByRole('button', { name: 'Book again' })).toBeVisible();
  await captureScreen(page, 'ride/receipt', { small: true });

  await page.getByText('Completed').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride/receipt-timeline');
});

test("a driver's receipt with a recomputed fare and a deleted customer", async ({
  openApp,
  captureScreen,
}) => {
  const { customer, driver, job, path } = await createAcceptedTrip();
  await completeRide({ driver, job }, { lat: -34.9105, lng: -56.18 });
  await customer.api.delete('/me');

  const page = await openApp({ account: driver, role: 'driver', path });
  await expect(page.getByText('The fare was recalculated')).toBeVisible();
  await captureScreen(page, 'ride/receipt-anonymised');
});

test("a fleet's receipt", async ({ openApp, captureScreen }) => {
  const owner = await createFleetOwner();
  const driver = await addOnlineFleetMember(owner, 'Camila Suárez', 'SCA 1093');
  const job = await requestRide(await createAccount());
  await acceptOffer(driver);
  await completeRide({ driver, job });

  const page = await openApp({ account: owner, role: 'fleet', path: `/jobs/${job.id}` });
  await expect(page.getByText('Timeline')).toBeVisible();
  await captureScreen(page, 'ride/receipt-fleet');
});
