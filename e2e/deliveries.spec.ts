import type { Page } from '@playwright/test';

import { createAccount } from '../test/api/accounts';
import { CITY_CENTER, offsetNorth } from '../test/api/positions';
import { createDriver, createRestaurantOwner } from '../test/api/roles';
import { expect, test } from './fixtures';
import { clickButton } from './support/clickButton';
import { fillParcelForm, openMenu } from './support/foodActions';

async function goOnline(partner: Page) {
  await clickButton(partner, 'Go online');
  await expect(partner.getByText("You're online")).toBeVisible();
}

async function completeWithDropCode(partner: Page, customer: Page) {
  const label = await customer
    .getByRole('img', { name: /^Drop-off code/ })
    .getAttribute('aria-label');
  await partner
    .getByRole('textbox', { name: 'Ask for the drop-off code' })
    .fill(String(label).replace(/\D/g, ''));
  await clickButton(partner, 'Complete delivery');
  await expect(partner.getByRole('heading', { name: 'Delivery completed' })).toBeVisible();
}

test('a food order passes from customer to restaurant to partner', async ({ openApp }) => {
  const owner = await createRestaurantOwner({
    name: 'La Esquina',
    position: offsetNorth(CITY_CENTER, 1000),
  });
  const customer = await openApp({ account: await createAccount() });
  const restaurant = await openApp({ account: owner, role: 'restaurant' });
  const partner = await openApp({
    account: await createDriver({ kind: 'partner' }),
    role: 'partner',
  });
  await goOnline(partner);

  await test.step('the customer orders', async () => {
    await openMenu(customer, 'La Esquina');
    await clickButton(customer, 'Add Margherita');
    await clickButton(customer, 'Add Margherita');
    await clickButton(customer, 'View cart, 2 items, $200');
    await customer.getByLabel('Note for the restaurant').fill('No basil');
    await clickButton(customer, 'Place order · $238');
    await expect(customer.getByRole('heading', { name: 'Order sent' })).toBeVisible();
  });

  await test.step('the restaurant and a partner accept', async () => {
    await expect(restaurant.getByText('“No basil”')).toBeVisible();
    await clickButton(restaurant, 'Accept');
    await expect(restaurant.getByText('Finding a courier')).toBeVisible();
    await clickButton(partner, 'Accept');
    await expect(restaurant.getByText('Pays you $200 in cash')).toBeVisible();
    await clickButton(restaurant, 'Mark ready');
    await expect(restaurant.getByText('Ready · 1')).toBeVisible();
  });

  await test.step('the partner delivers', async () => {
    await clickButton(partner, 'Picked up');
    await expect(customer.getByRole('heading', { name: 'Your order is on its way' })).toBeVisible();
    await completeWithDropCode(partner, customer);
    await expect(customer.getByRole('heading', { name: 'Enjoy your meal' })).toBeVisible();
    await expect(restaurant.getByText('$200 sold today')).toBeVisible();
  });
});

test('a parcel is delivered with its drop-off code', async ({ openApp }) => {
  const customer = await openApp({ account: await createAccount() });
  const partner = await openApp({
    account: await createDriver({ kind: 'partner' }),
    role: 'partner',
  });
  await goOnline(partner);

  await clickButton(customer, 'Send');
  await fillParcelForm(customer);
  await clickButton(customer, /^Request · /);
  await clickButton(partner, 'Accept');
  await expect(partner.getByText('“Apartment 302, ring twice”')).toBeVisible();
  await clickButton(partner, 'Picked up');
  await completeWithDropCode(partner, customer);

  await expect(customer.getByRole('heading', { name: 'Parcel delivered' })).toBeVisible();
});
