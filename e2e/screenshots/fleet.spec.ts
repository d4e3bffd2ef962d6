import type { FleetInviteList, Profile } from '../../src/redux/api';
import { createAccount, signIn, signInAs, type Account } from '../../test/api/accounts';
import { addFleetMember, addFleetVehicle } from '../../test/api/fleets';
import { createFleetOwner } from '../../test/api/roles';
import { expect, test } from '../fixtures';
import { captureLoadingStates } from '../support/captureLoadingStates';

const DRIVER_POSITIONS = [
  { lat: -34.9058, lng: -56.1985 },
  { lat: -34.8952, lng: -56.1668 },
  { lat: -34.9102, lng: -56.1551 },
  { lat: -34.8871, lng: -56.1862 },
  { lat: -34.9079, lng: -56.1779 },
];

async function setMembersOnline(owner: Account) {
  const { fleetId } = await owner.api.get<Profile>('/me');
  const { items } = await owner.api.get<FleetInviteList>(`/fleets/${fleetId}/drivers`);
  const members = items.filter(({ status, vehicle }) => status === 'active' && vehicle?.active);
  for (const [index, { phone, vehicle }] of members.slice(0, DRIVER_POSITIONS.length).entries()) {
    const kind = vehicle?.rideClass === 'bike' ? 'partner' : 'driver';
    const { api } = await signIn(phone);
    await api.put('/me/driver/online', { online: true, kind, ...DRIVER_POSITIONS[index] });
  }
}

test('new fleet', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await createAccount() });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Switch role' }).click();
  await page.getByRole('button', { name: 'Register a fleet' }).click();
  await captureScreen(page, 'fleet/form', { small: true });
  await page.getByRole('textbox', { name: 'Fleet name' }).fill('Rambla Cars');
  await page.getByRole('button', { name: 'Register fleet' }).click();

  for (const [tab, text] of [
    ['Earnings', '0 trips'],
    ['Trips', '$0 · 0 trips'],
    ['Drivers', 'Invite your first driver'],
    ['Vehicles', 'Add your first vehicle'],
  ] as const) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `fleet/${tab.toLowerCase()}-empty`);
  }

  await page.getByRole('button', { name: 'Add vehicle' }).click();
  await captureScreen(page, 'fleet/vehicle-new', { small: true });
  await page.getByRole('button', { name: 'Save vehicle' }).click();
  await captureScreen(page, 'fleet/vehicle-errors');
});

test('fleet vehicles', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAs('fleet'), role: 'fleet' });
  await expect(page.getByRole('radio', { name: /All \d/ })).toBeVisible();
  await captureScreen(page, 'fleet/vehicles', { small: true });
  await page.getByRole('radio', { name: 'Documents' }).click();
  await captureLoadingStates(page, {
    name: 'fleet/vehicle-edit',
    url: /\/vehicles\/./,
    openScreen: () => page.getByRole('button', { name: 'Expires in' }).first().click(),
  });
  await expect(page.getByRole('button', { name: 'Save vehicle' })).toBeVisible();
  await captureScreen(page, 'fleet/vehicle-edit');
  await page.getByRole('button', { name: 'Delete vehicle' }).click();
  await captureScreen(page, 'fleet/vehicle-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await page.getByRole('button', { name: 'Available' }).first().click();
  await page.getByRole('button', { name: 'Assign driver' }).click();
  await expect(page.getByText("Hasn't joined yet").first()).toBeVisible();
  await captureScreen(page, 'fleet/driver-picker');
});

test('fleet drivers', async ({ openApp, captureScreen }) => {
  const owner = await signInAs('fleet');
  await setMembersOnline(owner);
  const page = await openApp({ account: owner, role: 'fleet' });
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await page.getByRole('tab', { name: 'Live map' }).click();
  await page
    .getByRole('button', { name: /^[^,]+, Online$/ })
    .first()
    .click();
  await captureScreen(page, 'fleet/drivers-map');
  await page.getByRole('tab', { name: 'List' }).click();
  await captureScreen(page, 'fleet/drivers', { small: true });

  for (const status of ['Invited', 'Suspended']) {
    await page.getByRole('button', { name: status }).first().click();
    await expect(page.getByText('Manage')).toBeVisible();
    await captureScreen(page, `fleet/driver-${status.toLowerCase()}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await captureLoadingStates(page, {
    name: 'fleet/driver',
    url: /\/drivers\/./,
    openScreen: () => page.getByRole('button', { name: 'Online' }).first().click(),
  });
  await expect(page.getByText('Manage')).toBeVisible();
  await captureScreen(page, 'fleet/driver', { small: true });
  await page.getByRole('button', { name: 'Change' }).click();
  await expect(page.getByRole('dialog').getByText('Available').first()).toBeVisible();
  await captureScreen(page, 'fleet/vehicle-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Invite driver' }).click();
  await captureScreen(page, 'fleet/invite');
});

test('fleet trips and earnings', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAs('fleet'), role: 'fleet' });
  await captureLoadingStates(page, {
    name: 'fleet/earnings',
    url: /\/earnings\?/,
    openScreen: () => page.getByRole('tab', { name: 'Earnings' }).click(),
  });
  await expect(page.getByText('By driver')).toBeVisible();
  await captureScreen(page, 'fleet/earnings', { small: true });
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText('By driver')).toBeVisible();
  await captureScreen(page, 'fleet/earnings-month');

  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByText(/(Today|Yesterday) · /).first()).toBeVisible();
  await captureScreen(page, 'fleet/trips', { small: true });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen(page, 'fleet/trips-dates');
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await page.getByRole('button', { name: 'All drivers' }).click();
  await captureScreen(page, 'fleet/trips-drivers');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Completed' }).first().click();
  await captureScreen(page, 'fleet/trip');
});

test('fleet console with long names, then offline', async ({ openApp, captureScreen }) => {
  const name = 'María de los Ángeles Fernández Etcheverry de la Sotomayor Paz';
  const owner = await createFleetOwner({ name });
  const vehicle = await addFleetVehicle(owner, { plate: 'SBT 4821 MWM', model: name.slice(0, 60) });
  await addFleetMember(owner, { name, vehicleId: vehicle.id });
  const page = await openApp({ account: owner, role: 'fleet' });
  await expect(page.getByText(vehicle.plate)).toBeVisible();
  await captureScreen(page, 'fleet/vehicles-long-names', { small: true });
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await page.getByRole('button', { name: /^María/ }).click();
  await expect(page.getByText('Manage')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Unassign' })).toBeDisabled();
  await captureScreen(page, 'fleet/driver-offline', { small: true });
});

test('fleet console in Spanish', async ({ openApp, captureScreen }) => {
  const page = await openApp({ account: await signInAs('fleet'), role: 'fleet', language: 'es' });
  for (const [tab, text, name] of [
    ['Vehículos', 'asientos', 'vehicles'],
    ['Ingresos', 'Por conductor', 'earnings'],
    ['Viajes', 'Todos los conductores', 'trips'],
    ['Conductores', 'Desconectado', 'drivers'],
  ] as const) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByText(text).last()).toBeVisible();
    await captureScreen(page, `fleet/${name}-es`, { small: true });
  }
  await page.getByRole('button', { name: 'Desconectado' }).first().click();
  await expect(page.getByText('Administrar')).toBeVisible();
  await captureScreen(page, 'fleet/driver-es', { small: true });
});
