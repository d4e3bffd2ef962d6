import { createAccount } from '../../test/api/accounts';
import { expect, test } from '../fixtures';
import { clickButton } from '../support/clickButton';
import { fillParcelForm } from '../support/foodActions';

test('send item', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await clickButton(page, 'Send');
  await expect(page.getByAltText('Start of the route')).toBeVisible();
  await captureScreen(page, 'parcel/send-empty');

  await fillParcelForm(page);
  await page.getByAltText('Start of the route').scrollIntoViewIfNeeded();
  await captureScreen(page, 'parcel/send', { small: true });

  await page.getByLabel("Recipient's name").clear();
  await page.getByRole('textbox', { name: "Recipient's phone" }).fill('094');
  await clickButton(page, /^Request · /);
  await page.getByLabel('Note for the courier').scrollIntoViewIfNeeded();
  await captureScreen(page, 'parcel/send-errors');
});

test('send item in Spanish', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount(), language: 'es' });
  await clickButton(page, /^Env/);
  await expect(page.getByText('Quien recibe paga en efectivo')).toBeVisible();
  await captureScreen(page, 'parcel/send-es', { small: true });
});
