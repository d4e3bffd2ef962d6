import { buildVehicle } from '../../../../test/buildDriver';
import {
  getAssignmentStatus,
  getFleetDriverStatus,
  getLastSeenLabel,
  getVehicleStatus,
} from '../fleetLabels';

const driver = { inviteId: 'invite-1', name: 'Camila Suárez', activity: 'on_job' } as const;

describe('getVehicleStatus', () => {
  it("shows the driver's activity", () => {
    expect(getVehicleStatus(buildVehicle({ driver })).label).toBe('On a trip');
  });

  it('shows an expiring document instead of the activity', () => {
    const vehicle = buildVehicle({ driver, docStatus: 'expiring', docExpiresInDays: 9 });

    expect(getVehicleStatus(vehicle).label).toBe('Expires in 9 days');
  });
});

describe('getAssignmentStatus', () => {
  it.each([
    ['Available', {}],
    ['Current vehicle', { driver }],
    ['Already assigned', { driver: { ...driver, inviteId: 'invite-2' } }],
    ['Document expired', { active: false }],
  ])('returns "%s" for %j', (expectedLabel, overrides) => {
    expect(getAssignmentStatus(buildVehicle(overrides), 'invite-1').label).toBe(expectedLabel);
  });
});

describe('getFleetDriverStatus', () => {
  it('shows a suspension while the driver finishes a job', () => {
    expect(getFleetDriverStatus({ status: 'suspended', activity: 'on_job' }).label).toBe(
      'Suspended',
    );
  });
});

describe('getLastSeenLabel', () => {
  it('formats the age that the server measured', () => {
    expect(getLastSeenLabel({ lastSeenAgeMs: 330_000 })).toBe('Seen 5 min ago');
  });
});
