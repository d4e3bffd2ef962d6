import type { Page } from '@playwright/test';

import type { Quote } from '../../src/redux/api';
import { createAccount } from '../../test/api/accounts';
import { requestRide } from '../../test/api/jobs';
import { createOnlineDriver } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';
import { clickButton } from '../support/clickButton';
import { createResident, DRIVER_POSITION, TRIP_FIELDS } from '../support/montevideoTrip';

/** Answers as the server does after a restart with a higher Economy fare. */
async function raiseFares(page: Page, total: number) {
  await page.route(/\/jobs$/, (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'total_changed', message: 'The price changed.', details: { total } },
    }),
  );
  await page.route(/\/quotes$/, async (route) => {
    const quote: Quote = await (await route.fetch()).json();
    const [economy, ...otherOptions] = quote.options;
    await route.fulfill({ json: { ...quote, options: [{ ...economy, total }, ...otherOptions] } });
  });
}

test('home and search of a new customer without location access', async ({
  openApp,
  captureScreen,
}) => {
  const page = await openApp({ account: await createAccount(), locationAccess: 'blocked' });
  await expect(page.getByText('Save an address')).toBeVisible();
  await captureScreen(page, 'ride/home-new');

  await clickButton(page, 'Ride');
  await expect(page.getByText('Location access is blocked')).toBeVisible();
  await captureScreen(page, 'ride/booking-permission-denied');

  await clickButton(page, /^Pickup:/);
  await expect(page.getByText('Find any address')).toBeVisible();
  await captureScreen(page, 'ride/search-permission-denied');
});

test('address search and pin', async ({ openApp, captureScreen }) => {
  const account = await createResident();
  await requestRide(account, TRIP_FIELDS);
  const page = await openApp({ account });
  await clickButton(page, 'Search a destination');
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await captureScreen(page, 'ride/search-suggestions');

  await captureLoadingStates(page, {
    name: 'ride/search',
    url: /\/geo\/search/,
    openScreen: () => page.getByRole('searchbox').fill('teatro'),
  });
  await expect(page.getByRole('button', { name: /^Teatro Solís/ }).first()).toBeVisible();
  await captureScreen(page, 'ride/search-results', { small: true });

  await page.getByRole('searchbox').fill('zzqqxx');
  await expect(page.getByText('No matching addresses')).toBeVisible();
  await captureScreen(page, 'ride/search-none');

  await clickButton(page, 'Set on the map');
  await expect(page.getByRole('button', { name: 'Confirm location' })).toBeEnabled();
  await captureScreen(page, 'ride/pin', { small: true });

  const description = page.getByRole('textbox', { name: 'Address or description' });
  const initialDescription = await description.inputValue();
  await page.mouse.move(300, 200);
  await page.mouse.down();
  await page.mouse.move(140, 300, { steps: 4 });
  await page.mouse.up();
  await expect(description).not.toHaveValue(initialDescription);
  await captureScreen(page, 'ride/pin-moved');
});

test('ride options', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createResident() });
  await clickButton(page, 'Ride');
  await expect(page.getByText('Choose a destination to see fares.')).toBeVisible();
  await captureScreen(page, 'ride/booking-no-destination', { small: true });

  await clickButton(page, /^Work,/);
  await expect(page.getByText(/100 m apart/)).toBeVisible();
  await captureScreen(page, 'ride/booking-too-close');

  await clickButton(page, 'Back');
  await createOnlineDriver({ position: DRIVER_POSITION });
  await createOnlineDriver({
    position: { lat: -34.897, lng: -56.176 },
    vehicle: { rideClass: 'comfort' },
  });
  await captureLoadingStates(page, {
    name: 'ride/booking',
    url: /\/quotes$/,
    openScreen: () => clickButton(page, 'Ride to Home'),
  });
  await expect(page.getByRole('radio')).toHaveCount(3);
  await captureScreen(page, 'ride/booking-options', { small: true });

  await raiseFares(page, 13000);
  await clickButton(page, /^Request Economy/);
  await expect(page.getByText('The price changed')).toBeVisible();
  await captureScreen(page, 'ride/booking-price-changed');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to the internet to request a ride.')).toBeVisible();
  await captureScreen(page, 'ride/booking-offline');
});

test('home when its data fails to load', async ({ openApp, captureScreen }) => {
  const page = await openApp({
    account: await createAccount(),
    preparePage: (newPage) =>
      newPage.route(/\/me\/addresses$/, (route) => route.fulfill({ status: 500 })),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'ride/home-error');
});
