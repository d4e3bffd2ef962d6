import { screen, userEvent } from '@testing-library/react-native';

import type { DriverProfile, VehicleInput } from '../../src/redux/api';
import { addFleetMember, addFleetVehicle, addOnlineFleetMember } from '../api/fleets';
import { CITY_CENTER } from '../api/positions';
import { createFleetOwner } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

/** Opens the detail of the only member of a fleet that has one vehicle. */
async function renderDriverDetail({
  vehicle = {} as Partial<VehicleInput>,
  isAssigned = false,
} = {}) {
  const owner = await createFleetOwner();
  const { id } = await addFleetVehicle(owner, vehicle);
  const member = await addFleetMember(owner, { vehicleId: isAssigned ? id : null });
  await renderApp({ account: owner, role: 'fleet' });
  await pressControl('tab', 'Drivers');
  await pressButton(/^Camila Suárez/);
  return { member, getDriverProfile: () => member.api.get<DriverProfile>('/me/driver') };
}

async function invitePhone(phone: string) {
  await pressButton('Invite driver');
  await fillField("Driver's phone number", phone);
  await pressButton('Send invite');
}

describe('inviting', () => {
  beforeEach(async () => {
    await renderApp({ account: await createFleetOwner(), role: 'fleet' });
    await pressControl('tab', 'Drivers');
    await screen.findByText('Invite your first driver');
    await invitePhone('092 123 456');
    await screen.findByRole('button', { name: /92.123.456.*Invited/ });
  });

  it('rejects the same number in another format', async () => {
    await invitePhone('+59892123456');

    expect(await screen.findByRole('alert', { name: /already/ })).toBeOnTheScreen();
  });

  it('withdraws the invite', async () => {
    await pressButton(/92.123.456.*Invited/);
    await pressButton('Withdraw invite');
    await pressButton('Withdraw');

    expect(await screen.findByText('Invite your first driver')).toBeOnTheScreen();
  });
});

describe('assigning', () => {
  it('assigns an available vehicle', async () => {
    const { getDriverProfile } = await renderDriverDetail();

    await pressButton(/^Assign vehicle/);
    await pressButton(/^Peugeot 208.*Available/);

    await screen.findByRole('button', { name: 'Unassign' });
    expect((await getDriverProfile()).vehicle?.plate).toBe('SCA 1093');
  });

  it('opens the picker on the vehicles that have no driver', async () => {
    await renderDriverDetail({ isAssigned: true });

    await pressButton('Change');

    expect(await screen.findByText('Every vehicle has a driver')).toBeOnTheScreen();
  });

  it('acceptance 10: rejects a vehicle with an expired document', async () => {
    const { getDriverProfile } = await renderDriverDetail({ vehicle: { docExpiry: '2020-01-31' } });

    await pressButton(/^Assign vehicle/);
    await pressButton(/^Peugeot 208.*Document expired/);

    expect(await screen.findByText("This vehicle's document has expired.")).toBeOnTheScreen();
    expect((await getDriverProfile()).vehicle).toBeUndefined();
  });

  it('unassigns the vehicle', async () => {
    const { getDriverProfile } = await renderDriverDetail({ isAssigned: true });

    await pressButton('Unassign');

    await screen.findByRole('button', { name: /^Assign vehicle/ });
    expect((await getDriverProfile()).vehicle).toBeUndefined();
  });
});

describe('managing a member', () => {
  it('suspends the member after a confirmation', async () => {
    const { getDriverProfile } = await renderDriverDetail({ isAssigned: true });

    await pressButton('Suspend driver');
    await pressButton('Suspend');

    await screen.findByRole('button', { name: 'Reinstate driver' });
    expect((await getDriverProfile()).restriction).toBe('suspended_by_fleet');
  });

  it('reinstates a suspended member', async () => {
    const { getDriverProfile } = await renderDriverDetail({ isAssigned: true });
    await pressButton('Suspend driver');
    await pressButton('Suspend');

    await pressButton('Reinstate driver');

    await screen.findByRole('button', { name: 'Suspend driver' });
    expect((await getDriverProfile()).restriction).toBeUndefined();
  });

  it('says that the open member has left', async () => {
    const { member } = await renderDriverDetail();
    await screen.findByText('Manage');

    await member.api.delete('/me/driver/fleet');

    expect(await screen.findByText('This driver is no longer in your fleet')).toBeOnTheScreen();
  });

  it('removes the member after a confirmation', async () => {
    const { getDriverProfile } = await renderDriverDetail();

    await pressButton('Remove from fleet');
    await pressButton('Remove');

    await screen.findByText('Invite your first driver');
    expect((await getDriverProfile()).fleetId).toBeUndefined();
  });
});

describe('the live map', () => {
  it('draws a partner as a courier', async () => {
    const owner = await createFleetOwner();
    const { api } = await addFleetMember(owner);
    await api.post('/me/driver', { kind: 'partner' });
    await api.put('/me/driver/online', { online: true, kind: 'partner', ...CITY_CENTER });
    await renderApp({ account: owner, role: 'fleet' });

    await pressControl('tab', 'Drivers');
    await pressControl('tab', 'Live map');

    expect(await screen.findByLabelText('Camila Suárez, Online')).toHaveProp('kind', 'courier');
  });

  it('has a marker for each online member that opens their card', async () => {
    const owner = await createFleetOwner();
    await addFleetMember(owner, { name: 'Bruno Acosta' });
    await addOnlineFleetMember(owner, 'Camila Suárez', 'SCA 1093');
    await renderApp({ account: owner, role: 'fleet' });
    await pressControl('tab', 'Drivers');
    await pressControl('tab', 'Live map');

    await userEvent.press(await screen.findByLabelText('Camila Suárez, Online'));

    expect(screen.getByText('1 driver working')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Camila Suárez, SCA 1093' }),
    ).toBeOnTheScreen();
  });
});
