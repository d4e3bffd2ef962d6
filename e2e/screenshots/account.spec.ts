import type { Page } from '@playwright/test';

import { createAccount, signInAs } from '../../test/api/accounts';
import { acceptOffer, requestParcel, requestRide } from '../../test/api/jobs';
import { createFleetOwner, createOnlineDriver, createRestaurantOwner } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';

const LONG_NAME = 'María de los Ángeles Fernández de Castro Rodríguez Etcheverry';

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

async function openSheet(page: Page, buttonName: string) {
  await clickButtons(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('profile and settings', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAs('customer') });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'account/profile', { small: true });

  await openSheet(page, 'Language');
  await captureScreen(page, 'account/language');
  await clickButtons(page, 'Close', 'Switch role');
  await captureScreen(page, 'account/roles', { small: true });
  await clickButtons(page, 'Back', 'Credits');
  await captureScreen(page, 'account/credits');
  await clickButtons(page, 'Back');
  await openSheet(page, 'Sign out');
  await captureScreen(page, 'account/sign-out', { small: true });
});

test('profile editing', async ({ openApp, captureScreen }) => {
  const account = await createAccount();
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButtons(page, 'Edit profile');
  await captureScreen(page, 'account/edit', { small: true });

  await page.getByLabel('Name').fill(LONG_NAME);
  await page.getByLabel('E-mail').fill(`maria${account.phone.slice(-4)}@example.com`);
  await openSheet(page, 'Back');
  await captureScreen(page, 'account/edit-discard');

  await clickButtons(page, 'Keep editing', 'Save');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'account/verification');
  await clickButtons(page, 'Back');
  await captureScreen(page, 'account/profile-unverified', { small: true });
});

test('several roles and deletion', async ({ openApp, captureScreen }) => {
  const account = await createRestaurantOwner();
  await account.api.post('/me/driver', { kind: 'partner' });
  await account.api.post('/fleets', { name: 'Repartos del Sur' });
  const page = await openApp({ account, role: 'restaurant' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'account/profile-restaurant');
  await clickButtons(page, 'Switch role');
  await captureScreen(page, 'account/roles-several');

  await clickButtons(page, 'Back', 'Delete account');
  await captureScreen(page, 'account/delete', { small: true });
  await openSheet(page, 'Delete my account');
  await captureScreen(page, 'account/delete-confirm');
  await clickButtons(page, 'Delete forever');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'account/deleted');
});

test('saved addresses', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAs('customer') });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButtons(page, 'Saved addresses');
  await captureScreen(page, 'account/addresses');
  await clickButtons(page, 'Home,');
  await captureScreen(page, 'account/address-form', { small: true });
  await openSheet(page, 'Delete address');
  await captureScreen(page, 'account/address-delete');
});

test('empty, loading and failed lists', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await captureLoadingStates(page, {
    name: 'account/inbox',
    url: /\/me\/notifications/,
    openScreen: async () => {
      await page.reload();
      await page.getByRole('tab', { name: 'Inbox' }).click();
    },
  });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'account/inbox-empty', { small: true });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButtons(page, 'Saved addresses');
  await captureScreen(page, 'account/addresses-empty');
  await clickButtons(page, 'Add address', 'Save');
  await captureScreen(page, 'account/address-form-invalid');
});

test('inbox', async ({ openApp, captureScreen }) => {
  const account = await createAccount();
  const driver = await createOnlineDriver();
  await requestParcel(account);
  await requestRide(account);
  const job = await acceptOffer(driver);
  await driver.api.post(`/jobs/${job.id}/arrive`);
  await account.api.post('/me/notifications/read');
  await driver.api.post(`/jobs/${job.id}/start`);
  await driver.api.post(`/jobs/${job.id}/complete`, {});
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'account/inbox', { small: true });

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account/inbox-offline');
});

test('fleet invite', async ({ openApp, captureScreen }) => {
  const account = await createAccount();
  const { api, fleet } = await createFleetOwner();
  await api.post(`/fleets/${fleet.id}/drivers`, { phone: account.phone });
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(page.getByRole('button', { name: 'View invite' })).toBeVisible();
  await captureScreen(page, 'account/inbox-invite');
  await openSheet(page, 'View invite');
  await captureScreen(page, 'account/invite', { small: true });
});

test('Spanish', async ({ openApp, captureScreen }) => {
  const account = await createAccount();
  await requestRide(account);
  const page = await openApp({ account, language: 'es' });
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await captureScreen(page, 'account/profile-es', { small: true });
  await clickButtons(page, 'Cambiar de rol');
  await captureScreen(page, 'account/roles-es', { small: true });
  await clickButtons(page, 'Volver', 'Eliminar cuenta');
  await captureScreen(page, 'account/delete-es', { small: true });
  await clickButtons(page, 'Volver');
  await page.getByRole('tab', { name: 'Avisos' }).click();
  await expect(page.getByRole('button', { name: 'Marcar leídos' })).toBeVisible();
  await captureScreen(page, 'account/inbox-es', { small: true });
});
