import { buildDriverProfile, buildVehicle } from '../../../../test/buildDriver';
import { getOnlineBlocker } from '../onlineBlocker';

describe('getOnlineBlocker', () => {
  it('returns undefined for a driver who is online on this device', () => {
    expect(getOnlineBlocker(buildDriverProfile(), 'driver')).toBeUndefined();
  });

  it.each(['driver', 'partner'] as const)('applies a suspension to the %s role', (kind) => {
    const driver = buildDriverProfile({ online: false, restriction: 'suspended_by_host' });

    expect(getOnlineBlocker(driver, kind)).toBe('suspended_by_host');
  });

  it.each(['no_vehicle', 'document_expired'] as const)(
    'ignores %s for a partner',
    (restriction) => {
      const driver = buildDriverProfile({ online: false, restriction });

      expect(getOnlineBlocker(driver, 'partner')).toBeUndefined();
    },
  );

  it.each([
    ['fleet_document_expired', 'fleet-1'],
    ['own_document_expired', undefined],
  ])('returns %s for an expired vehicle whose fleetId is %s', (expectedBlocker, fleetId) => {
    const vehicle = buildVehicle({ fleetId });
    const driver = buildDriverProfile({ restriction: 'document_expired', vehicle });

    expect(getOnlineBlocker(driver, 'driver')).toBe(expectedBlocker);
  });

  it('reports that the account is online in its other role', () => {
    expect(getOnlineBlocker(buildDriverProfile(), 'partner')).toBe('online_as_driver');
  });

  it('reports that another device is online', () => {
    const driver = buildDriverProfile({ reportingDevice: false });

    expect(getOnlineBlocker(driver, 'driver')).toBe('other_device');
  });
});
