import { generatePhone } from '../test/api/accounts';
import { expect, test } from './fixtures';

test('a test login opens its role in a phone-sized frame on a desktop', async ({ openApp }) => {
  const page = await openApp({
    hasDevTools: true,
    preparePage: (blankPage) => blankPage.setViewportSize({ width: 1280, height: 900 }),
  });
  const phone = page.frameLocator('iframe');

  await phone.getByRole('button', { name: 'Fleet', exact: true }).click();

  await expect(phone.getByRole('tab', { name: 'Vehicles' })).toBeVisible();
});

test("the code screen offers the fake sender's code", async ({ openApp }) => {
  const page = await openApp({ hasDevTools: true });
  await page.getByLabel('Phone number').fill(generatePhone());
  await page.keyboard.press('Enter');

  await page.getByText('Use this code').click();

  await expect(page.getByRole('textbox', { name: /name/i })).toBeVisible();
});
