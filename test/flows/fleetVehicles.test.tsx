import { screen, waitFor } from '@testing-library/react-native';

import type { VehicleInput, VehicleList } from '../../src/redux/api';
import { createAccount } from '../api/accounts';
import { addFleetMember, addFleetVehicle, addOnlineFleetMember } from '../api/fleets';
import { acceptOffer, requestRide } from '../api/jobs';
import { createFleetOwner } from '../api/roles';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderVehicles(vehicles: Partial<VehicleInput>[] = []) {
  const owner = await createFleetOwner();
  for (const vehicle of vehicles) await addFleetVehicle(owner, vehicle);
  await renderApp({ account: owner, role: 'fleet' });
  const listVehicles = async () =>
    (await owner.api.get<VehicleList>(`/fleets/${owner.fleet.id}/vehicles`)).items;
  return { listVehicles };
}

async function fillNewVehicle(plate: string) {
  await pressButton('Add vehicle');
  await fillField('Plate', plate);
  await fillField('Make', 'Toyota');
  await fillField('Model', 'Corolla');
}

async function saveVehicle() {
  await pressButton('Save vehicle');
  await screen.findByText('Vehicle saved.');
}

function getListedPlates() {
  return screen.getAllByText(/^S[A-Z]{2} \d{4}$/).map((badge) => badge.props.children);
}

describe('the vehicle form', () => {
  it('acceptance 9: shows a duplicate-plate error and keeps the input', async () => {
    await renderVehicles();
    await screen.findByText('Add your first vehicle');
    await fillNewVehicle('SBT 4821');
    await saveVehicle();
    await screen.findByRole('radio', { name: 'All 1' });

    await fillNewVehicle('sbt-4821');
    await pressButton('Save vehicle');

    expect(
      await screen.findByRole('alert', { name: /already has a vehicle with this plate/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('sbt-4821');
  });

  it('saves the picked document date unchanged', async () => {
    const { listVehicles } = await renderVehicles([{}]);
    await pressButton(/^Peugeot 208/);

    await pressButton(/^Document expiry/);
    await fillField('Date', '2027-03-01');
    await pressButton('Done');
    await saveVehicle();

    expect(await listVehicles()).toMatchObject([{ docExpiry: '2027-03-01' }]);
  });

  it('removes the document date', async () => {
    const { listVehicles } = await renderVehicles([{ docExpiry: '2020-01-31' }]);
    await pressButton(/^Peugeot 208/);

    await pressButton('Remove the date');
    await saveVehicle();

    expect(await listVehicles()).toMatchObject([{ docStatus: 'none' }]);
  });

  it('assigns the vehicle to a driver', async () => {
    const owner = await createFleetOwner();
    const { id } = await addFleetVehicle(owner);
    const member = await addFleetMember(owner);
    await renderApp({ account: owner, role: 'fleet' });

    await pressButton(/^Peugeot 208/);
    await pressButton(/^Assign driver/);
    await pressButton(/^Camila Suárez/);

    await screen.findByRole('button', { name: 'Camila Suárez, Driver' });
    expect(await member.api.get('/me/driver')).toMatchObject({ vehicle: { id } });
  });

  it('deletes an edited vehicle without asking to discard the changes', async () => {
    await renderVehicles([{}]);
    await pressButton(/^Peugeot 208/);
    await fillField('Model', '308');

    await pressButton('Delete vehicle');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  });

  it('rejects deleting a vehicle with an active job', async () => {
    const owner = await createFleetOwner();
    const member = await addOnlineFleetMember(owner, 'Camila Suárez', 'SCA 1093');
    await requestRide(await createAccount());
    await acceptOffer(member);
    await renderApp({ account: owner, role: 'fleet' });
    await pressButton(/^Peugeot 208/);

    await pressButton('Delete vehicle');
    await pressButton('Delete');

    expect(await screen.findByText(/This vehicle is on a job/)).toBeOnTheScreen();
  });
});

describe('the vehicle list', () => {
  const vehicles = [
    { plate: 'SAA 1111', make: 'Citroën' },
    { plate: 'SBB 2222', docExpiry: '2020-01-31' },
  ];

  it('searches without regard to case, accents and spaces', async () => {
    await renderVehicles(vehicles);

    await fillField('Plate, model or driver', ' CITROEN ');

    await waitFor(() => expect(getListedPlates()).toEqual(['SAA 1111']));
  });

  it('filters by document', async () => {
    await renderVehicles(vehicles);

    await pressControl('radio', 'Documents 1');

    await waitFor(() => expect(getListedPlates()).toEqual(['SBB 2222']));
  });
});
