import { createAccount, signIn, signInAs } from '../../test/api/accounts';
import { addFleetMember } from '../../test/api/fleets';
import { createDriver, createFleetOwner, createOnlineDriver } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';

test('driver role form', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Switch role' }).click();
  await page.getByRole('button', { name: 'Become a driver' }).click();
  await captureScreen(page, 'driver/form', { small: true });
  await page.getByRole('button', { name: 'Start driving' }).click();
  await captureScreen(page, 'driver/form-errors');

  await page.getByRole('switch', { name: 'I have my own vehicle' }).click();
  await page.getByRole('button', { name: 'Start driving' }).click();
  await expect(page.getByText('You need a car for rides')).toBeVisible();
  await captureScreen(page, 'driver/home-no-vehicle');

  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByText('No trips in this period')).toBeVisible();
  await captureScreen(page, 'driver/earnings-empty');
});

test('driver home and earnings', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAs('driver'), role: 'driver' });
  await expect(page.getByText('Ready to drive?')).toBeVisible();
  await captureScreen(page, 'driver/home-offline', { small: true });
  await page.getByRole('button', { name: 'Go online' }).click();
  await expect(page.getByText('Looking for rides')).toBeVisible();
  await captureScreen(page, 'driver/home-online');

  await captureLoadingStates(page, {
    name: 'driver/earnings',
    url: /\/me\/driver\/trips/,
    openScreen: () => page.getByRole('tab', { name: 'Earnings' }).click(),
  });
  await expect(page.getByText('average')).toBeVisible();
  await captureScreen(page, 'driver/earnings', { small: true });
});

test('driver restrictions', async ({ openApp, captureScreen }) => {
  const account = await addFleetMember(await createFleetOwner(), { status: 'suspended' });
  const suspended = await openApp({ account, role: 'driver' });
  await expect(suspended.getByText('Your fleet suspended you')).toBeVisible();
  await captureScreen(suspended, 'driver/home-suspended');
  await suspended.getByRole('button', { name: 'View fleet' }).click();
  await captureScreen(suspended, 'driver/fleet-membership');
  await suspended.getByRole('button', { name: 'Leave fleet' }).click();
  await captureScreen(suspended, 'driver/fleet-leave');

  const denied = await openApp({
    account: await createDriver(),
    role: 'driver',
    locationAccess: 'blocked',
  });
  await expect(denied.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(denied, 'driver/home-location-denied');

  const { phone } = await createOnlineDriver();
  const secondPhone = await openApp({ account: await signIn(phone), role: 'driver' });
  await expect(secondPhone.getByRole('button', { name: 'Use this phone' })).toBeVisible();
  await captureScreen(secondPhone, 'driver/home-other-phone');
});

test('own vehicle', async ({ openApp, captureScreen }) => {
  const account = await createDriver({ vehicle: { docExpiry: '2024-11-30' } });
  const page = await openApp({ account, role: 'driver' });
  await expect(page.getByText('Vehicle document expired')).toBeVisible();
  await captureScreen(page, 'driver/home-document-expired');
  await page.getByRole('button', { name: 'Update expiry date' }).click();
  await captureScreen(page, 'driver/own-vehicle');
});

test('driver home and earnings in Spanish', async ({ openApp, captureScreen }) => {
  const page = await openApp({
    account: await signInAs('partner'),
    role: 'partner',
    language: 'es',
  });
  await expect(page.getByRole('button', { name: 'Conectarme' })).toBeVisible();
  await captureScreen(page, 'driver/home-es', { small: true });
  await page.getByRole('tab', { name: 'Ingresos' }).click();
  await expect(page.getByText('en promedio')).toBeVisible();
  await captureScreen(page, 'driver/earnings-es', { small: true });
});
