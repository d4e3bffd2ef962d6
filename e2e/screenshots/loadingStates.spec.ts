import type { Page } from '@playwright/test';

import { createAccount, signInAs } from '../../test/api/accounts';
import { completeRide } from '../../test/api/rides';
import { test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';
import { clickButton } from '../support/clickButton';
import { openMenu } from '../support/foodActions';
import { createAcceptedTrip } from '../support/montevideoTrip';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

for (const { role, name, url } of [
  { role: 'driver', name: 'driver/home', url: /\/me\/driver$/ },
  { role: 'restaurant', name: 'restaurant/orders', url: /\/jobs\?.*role=restaurant/ },
  { role: 'fleet', name: 'fleet/vehicles', url: /\/vehicles\?/ },
] as const) {
  test(`${name} at launch`, async ({ openApp }) => {
    // The static file loads the origin without starting the app.
    const page = await openApp({ account: await signInAs(role), role, path: '/metadata.json' });
    await captureLoadingStates(page, { name, url, openScreen: () => page.goto('/') });
  });
}

for (const { role, tab, name, url } of [
  { role: 'fleet', tab: 'Drivers', name: 'fleet/drivers', url: /\/drivers(\?|$)/ },
  { role: 'fleet', tab: 'Trips', name: 'fleet/trips', url: /\/trips\?/ },
] as const) {
  test(`${name} from its tab`, async ({ openApp }) => {
    const page = await openApp({ account: await signInAs(role), role });
    await captureLoadingStates(page, { name, url, openScreen: () => openTab(page, tab) });
  });
}

test('menu editor', async ({ openApp }) => {
  const account = await signInAs('restaurant');
  const page = await openApp({ account, role: 'restaurant', path: '/metadata.json' });
  await captureLoadingStates(page, {
    name: 'restaurant/menu',
    url: /\/menu$/,
    openScreen: async () => {
      await page.goto('/');
      await openTab(page, 'Menu');
    },
  });
});

test('saved addresses', async ({ openApp }) => {
  const page = await openApp({ account: await signInAs('driver'), role: 'driver' });
  await openTab(page, 'Profile');
  await captureLoadingStates(page, {
    name: 'account/addresses',
    url: /\/me\/addresses$/,
    openScreen: () => clickButton(page, 'Saved addresses'),
  });
});

test('checkout', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount() });
  await openMenu(page, 'Horno del Sur');
  await captureLoadingStates(page, {
    name: 'food/checkout',
    url: /\/quotes$/,
    openScreen: async () => {
      await clickButton(page, 'Add Margherita');
      await clickButton(page, /^View cart/);
    },
  });
});

test('receipt', async ({ openApp }) => {
  const { customer, driver, job, path } = await createAcceptedTrip();
  await completeRide({ driver, job });
  const page = await openApp({ account: customer });
  await clickButton(page, 'Activity');
  await captureLoadingStates(page, {
    name: 'ride/receipt',
    url: new RegExp(`${path}$`),
    openScreen: () => clickButton(page, /^Punta Carretas.*Completed/),
  });
});
