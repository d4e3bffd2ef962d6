import type { DriverKind, DriverProfile } from '../../redux/api';

/** Why this device receives no offers of the role being viewed. */
export type OnlineBlocker =
  | 'suspended_by_host'
  | 'suspended_by_fleet'
  | 'no_vehicle'
  | 'own_document_expired'
  | 'fleet_document_expired'
  | `online_as_${DriverKind}`
  | 'other_device';

type DriverState = Pick<
  DriverProfile,
  'restriction' | 'online' | 'kind' | 'reportingDevice' | 'vehicle'
>;

export function getOnlineBlocker(driver: DriverState, kind: DriverKind): OnlineBlocker | undefined {
  const { restriction } = driver;
  if (restriction === 'suspended_by_host' || restriction === 'suspended_by_fleet') {
    return restriction;
  }
  if (kind === 'driver' && restriction === 'no_vehicle') return restriction;
  if (kind === 'driver' && restriction === 'document_expired') {
    return driver.vehicle?.fleetId ? 'fleet_document_expired' : 'own_document_expired';
  }
  if (driver.online && driver.kind !== kind) return `online_as_${driver.kind}`;
  if (driver.online && !driver.reportingDevice) return 'other_device';
  return undefined;
}
