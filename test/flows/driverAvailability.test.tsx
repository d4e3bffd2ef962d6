import { screen, waitFor } from '@testing-library/react-native';

import type { DriverProfile } from '../../src/redux/api';
import { createAccount, signIn, type Account } from '../api/accounts';
import { addFleetMember, addFleetVehicle } from '../api/fleets';
import { createDriver, createFleetOwner, createOnlineDriver } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

function getDriverProfile(account: Account) {
  return account.api.get<DriverProfile>('/me/driver');
}

async function openDriverForm() {
  const account = await createAccount();
  await renderApp({ account });
  await pressControl('tab', 'Profile');
  await pressButton('Switch role');
  await pressButton(/Become a driver/);
  return account;
}

describe('the role form', () => {
  it('creates a driver with an own vehicle', async () => {
    const account = await openDriverForm();

    await fillField('Plate', ' sbt 4821');
    await fillField('Make', 'Toyota');
    await fillField('Model', 'Corolla');
    await pressButton('Start driving');

    expect(await screen.findByText('Ready to drive?')).toBeOnTheScreen();
    expect(await getDriverProfile(account)).toMatchObject({ ownVehicle: { plate: 'SBT 4821' } });
  });

  it('creates a partner without validating the hidden vehicle fields', async () => {
    await openDriverForm();

    await pressControl('radio', /^Deliver/);
    await pressButton('Start delivering');

    expect(await screen.findByText('Ready to deliver?')).toBeOnTheScreen();
  });

  it("does not offer to replace a driver's vehicle when adding the partner role", async () => {
    await renderApp({ account: await createDriver(), role: 'driver' });
    await screen.findByText('Ready to drive?');

    await pressControl('tab', 'Profile');
    await pressButton('Switch role');
    await pressButton(/Become a partner/);

    await screen.findByRole('button', { name: 'Start delivering' });
    expect(screen.queryByText('I have my own vehicle')).not.toBeOnTheScreen();
  });
});

describe('going online', () => {
  it('goes online with the toggle', async () => {
    const account = await createDriver();
    await renderApp({ account, role: 'driver' });

    await pressControl('switch', 'Online');

    await screen.findByText("You're online");
    expect((await getDriverProfile(account)).online).toBe(true);
  });

  it('goes offline with the toggle', async () => {
    const account = await createOnlineDriver();
    await renderApp({ account, role: 'driver' });
    await screen.findByText("You're online");

    await pressControl('switch', 'Online');

    await screen.findByText("You're offline");
    expect((await getDriverProfile(account)).online).toBe(false);
  });

  it('acceptance 11: keeps the toggle of a suspended driver off and explains why', async () => {
    const account = await addFleetMember(await createFleetOwner(), { status: 'suspended' });
    await renderApp({ account, role: 'driver' });

    await pressControl('switch', 'Online');

    expect(await screen.findByText(/suspended you, so you can't go online/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Online' })).not.toBeChecked();
    expect(screen.getByText('Your fleet suspended you')).toBeOnTheScreen();
  });

  it('stays offline without location permission and links to the settings', async () => {
    const account = await createDriver();
    const { fakes } = await renderApp({ account, role: 'driver', locationAccess: 'blocked' });

    await pressControl('switch', 'Online');
    await screen.findByText(/can't find your location/);
    await pressButton('Open settings');

    expect(fakes.links.openSettings).toHaveBeenCalled();
    expect((await getDriverProfile(account)).online).toBe(false);
  });

  it('becomes possible after the driver enters a new document date', async () => {
    const account = await createDriver({ vehicle: { docExpiry: '2020-01-31' } });
    await renderApp({ account, role: 'driver' });

    await pressButton('Update expiry date');
    await pressButton(/^Document expiry/);
    await fillField('Date', '2099-01-31');
    await pressButton('Done');
    await pressButton('Save vehicle');

    expect(await screen.findByRole('button', { name: 'Go online' })).toBeEnabled();
  });

  it("becomes possible when the fleet renews the assigned vehicle's document", async () => {
    const owner = await createFleetOwner();
    const vehicle = await addFleetVehicle(owner);
    const account = await addFleetMember(owner, { vehicleId: vehicle.id });
    await renderApp({ account, role: 'driver' });
    await screen.findByRole('button', { name: 'Go online' });
    await owner.api.patch(`/vehicles/${vehicle.id}`, { docExpiry: '2020-01-31' });
    await screen.findByText('Vehicle document expired');

    await owner.api.patch(`/vehicles/${vehicle.id}`, { docExpiry: '2099-01-31' });

    expect(await screen.findByRole('button', { name: 'Go online' })).toBeEnabled();
  });

  it('disables Use this phone while offline', async () => {
    const account = await signIn((await createOnlineDriver()).phone);
    const app = await renderApp({ account, role: 'driver' });
    const button = await screen.findByRole('button', { name: 'Use this phone' });

    await app.setOffline(true);

    await waitFor(() => expect(button).toBeDisabled());
  });

  it('moves position reports from another phone to this one', async () => {
    const account = await signIn((await createOnlineDriver()).phone);
    const { fakes } = await renderApp({ account, role: 'driver' });

    await pressButton('Use this phone');

    await waitFor(() => expect(fakes.location.startTracking).toHaveBeenCalled());
  });
});

describe('fleet membership', () => {
  it('ends the suspension when the driver leaves the fleet', async () => {
    const owner = await createFleetOwner({ name: 'Rambla Cars' });
    await renderApp({
      account: await addFleetMember(owner, { status: 'suspended' }),
      role: 'driver',
    });

    await pressButton(/^Rambla Cars/);
    await pressButton('Leave fleet');
    await pressButton('Leave');

    expect(await screen.findByText('You left Rambla Cars.')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByText('Your fleet suspended you')).not.toBeOnTheScreen(),
    );
  });
});

it('requests the earnings once across Home and Earnings', async () => {
  const app = await renderApp({ account: await createDriver(), role: 'driver' });
  await screen.findByText('Today $0 · 0 trips');

  await pressControl('tab', 'Earnings');
  await screen.findByText('0 trips');
  await app.waitForQueries();

  expect(app.network.requestLines.filter((line) => line.includes('/earnings'))).toHaveLength(1);
});

it('keeps the screen awake for an online driver who views another role', async () => {
  const app = await renderApp({ account: await createOnlineDriver(), role: 'customer' });

  await waitFor(() => expect(app.fakes.keepAwake.activate).toHaveBeenCalled());
});
