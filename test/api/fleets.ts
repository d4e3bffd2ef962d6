import type { FleetInvite, FleetInviteUpdate, Vehicle, VehicleInput } from '../../src/redux/api';
import { createAccount, generatePhone, type Account } from './accounts';
import { acceptOffer, requestRide } from './jobs';
import { CITY_CENTER } from './positions';
import type { createFleetOwner } from './roles';

type FleetOwner = Awaited<ReturnType<typeof createFleetOwner>>;

export function addFleetVehicle(owner: FleetOwner, overrides?: Partial<VehicleInput>) {
  return owner.api.post<Vehicle>(`/fleets/${owner.fleet.id}/vehicles`, {
    plate: 'SCA 1093',
    make: 'Peugeot',
    model: '208',
    seats: 4,
    rideClass: 'economy',
    ...overrides,
  });
}

/** Invites a new phone, signs in with it and applies `update` to the membership. */
export async function addFleetMember(
  owner: FleetOwner,
  { name = 'Camila Suárez', ...update }: { name?: string } & FleetInviteUpdate = {},
) {
  const phone = generatePhone();
  const driversPath = `/fleets/${owner.fleet.id}/drivers`;
  const invite = await owner.api.post<FleetInvite>(driversPath, { phone });
  const account = await createAccount({ name, phone });
  await owner.api.patch(`${driversPath}/${invite.id}`, update);
  return account;
}

/** Adds a member who is online in a new fleet vehicle. */
export async function addOnlineFleetMember(owner: FleetOwner, name: string, plate: string) {
  const vehicle = await addFleetVehicle(owner, { plate });
  const member = await addFleetMember(owner, { name, vehicleId: vehicle.id });
  await member.api.put('/me/driver/online', { online: true, kind: 'driver', ...CITY_CENTER });
  return member;
}

/** Completes a ride with a fare of 122 as the only online `driver`, who then goes offline. */
export async function completeRideAndGoOffline(driver: Account) {
  await requestRide(await createAccount());
  const job = await acceptOffer(driver);
  for (const action of ['arrive', 'start', 'complete']) {
    await driver.api.post(`/jobs/${job.id}/${action}`, {});
  }
  await driver.api.put('/me/driver/online', { online: false });
}
