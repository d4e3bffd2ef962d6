import type { Page } from '@playwright/test';

import type { Job } from '../src/redux/api';
import { createAcceptedRide } from '../test/api/rides';
import { expect, test } from './fixtures';
import { clickButton } from './support/clickButton';

async function sendRating(page: Page, stars: number) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await clickButton(page, 'Send rating');
  await expect(page.getByText(/^You rated/)).toBeVisible();
}

test('two people chat during a ride, a third follows its link, and both rate it', async ({
  openApp,
  page: friend,
}) => {
  const ride = await createAcceptedRide();
  const path = `/jobs/${ride.job.id}`;
  const customer = await openApp({ account: ride.customer, path });
  const driver = await openApp({ account: ride.driver, role: 'driver', path });

  await test.step('the customer and the driver chat', async () => {
    await clickButton(customer, 'Chat');
    await customer.getByRole('textbox', { name: 'Message' }).fill('I am by the blue door');
    await clickButton(customer, 'Send message');
    await clickButton(driver, 'Chat, 1 unread');
    await expect(driver.getByRole('article', { name: 'I am by the blue door' })).toBeVisible();
    await clickButton(driver, "I'm on my way");
    await expect(customer.getByRole('article', { name: "I'm on my way" })).toBeVisible();
    await clickButton(customer, 'Back');
    await clickButton(driver, 'Back');
  });

  await test.step('a friend without an account follows the link', async () => {
    await clickButton(customer, 'Share trip');
    await expect(customer.getByText('Copied to the clipboard.')).toBeVisible();
    const sharedText = await customer.evaluate(() => navigator.clipboard.readText());
    await friend.goto(sharedText.slice(sharedText.indexOf('http')));
    await expect(friend.getByText('SBA 4821')).toBeVisible();
    await clickButton(driver, 'Arrived');
    await expect(friend.getByRole('heading', { name: 'Diego is at the pickup' })).toBeVisible();
  });

  await test.step('both rate the ride', async () => {
    await clickButton(driver, 'Start ride');
    await clickButton(driver, 'Complete ride');
    await sendRating(customer, 5);
    await sendRating(driver, 4);
    expect(await ride.customer.api.get<Job>(path)).toMatchObject({
      driver: { rating: { average: 5, count: 1 } },
      customer: { rating: { average: 4, count: 1 } },
    });
  });
});
