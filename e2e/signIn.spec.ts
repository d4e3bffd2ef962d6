import { generatePhone, getLatestCode } from '../test/api/accounts';
import { expect, test } from './fixtures';

test('a new user signs in, stays signed in after a restart, and signs out', async ({ openApp }) => {
  const phone = generatePhone();
  const page = await openApp();

  await page.getByLabel('Phone number').fill(phone.replace('+598', '0'));
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(await getLatestCode(phone));
  await page.getByLabel('Name').fill('Lucía Pérez');
  await page.getByRole('button', { name: "Let's go" }).click();
  await expect(page.getByText('Where to today?')).toBeVisible();

  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Lucía Pérez')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
