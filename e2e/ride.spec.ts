import type { Page } from '@playwright/test';

import { generatePhone, getLatestCode } from '../test/api/accounts';
import { createDriver } from '../test/api/roles';
import { expect, test } from './fixtures';
import { clickButton } from './support/clickButton';

async function signUp(page: Page, name: string) {
  const phone = generatePhone();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await clickButton(page, 'Send code');
  await expect(page.getByText('Check your messages')).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await getLatestCode(phone));
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickButton(page, "Let's go");
}

test('a ride from sign-in to receipt, with the driver on a second device', async ({ openApp }) => {
  const customer = await openApp();
  const driver = await openApp({ account: await createDriver(), role: 'driver' });
  await signUp(customer, 'Lucía Pérez');
  await clickButton(driver, 'Go online');
  await expect(driver.getByText('Looking for rides')).toBeVisible();

  const fare = await test.step('the customer compares fares and requests', async () => {
    await clickButton(customer, 'Search a destination');
    await customer.getByRole('searchbox').fill('punta carretas shopping');
    await customer
      .getByRole('button', { name: /Punta Carretas/ })
      .first()
      .click();
    await expect(customer.getByRole('radio')).toHaveText([/Economy/, /Comfort/, /XL/]);
    const requestButton = customer.getByRole('button', { name: /^Request Economy/ });
    const requestLabel = await requestButton.innerText();
    await requestButton.click();
    await expect(customer.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
    return requestLabel.replace('Request Economy · ', '');
  });

  await test.step("the customer follows each of the driver's steps", async () => {
    await clickButton(driver, 'Accept');
    await expect(customer.getByRole('heading', { name: 'Diego is on the way' })).toBeVisible();
    await expect(customer.getByRole('img', { name: 'Driver position' })).toBeVisible();
    await clickButton(driver, 'Arrived');
    await expect(customer.getByRole('heading', { name: 'Diego has arrived' })).toBeVisible();
    await clickButton(driver, 'Start ride');
    await expect(customer.getByRole('heading', { name: "You're on your way" })).toBeVisible();
    await clickButton(driver, 'Complete ride');
    await expect(customer.getByRole('heading', { name: "You've arrived" })).toBeVisible();
    await expect(driver.getByRole('heading', { name: 'Ride completed' })).toBeVisible();
  });

  await test.step('the receipt is in Activity', async () => {
    await clickButton(customer, 'Done');
    await customer.getByRole('tab', { name: 'Activity' }).click();
    await customer.getByRole('button', { name: `${fare}, Completed` }).click();
    await expect(customer.getByRole('heading', { name: 'Receipt' })).toBeVisible();
    await expect(customer.getByText('SBA 4821')).toBeVisible();
  });
});
