import type { Tone } from '../../components';
import { formatTimeAgo, getServerTime, t } from '../../i18n';
import type { DriverActivity, FleetInvite, Vehicle } from '../../redux/api';
import { formatPhone } from '../phone/phoneInput';
import { getDocumentWarning, type StatusLabel } from '../vehicle/vehicleLabels';

const ACTIVITY_TONES: Record<DriverActivity, Tone> = {
  offline: 'neutral',
  online: 'accent',
  on_job: 'success',
};

export function getActivityStatus(activity: DriverActivity): StatusLabel {
  return { label: t(`fleet.activity.${activity}`), tone: ACTIVITY_TONES[activity] };
}

export function getFleetDriverStatus({
  status,
  activity = 'offline',
}: Pick<FleetInvite, 'status' | 'activity'>): StatusLabel {
  if (status === 'active') return getActivityStatus(activity);
  return {
    label: t(`fleet.inviteStatus.${status}`),
    tone: status === 'invited' ? 'warning' : 'danger',
  };
}

/** Falls back to the phone number, because a name is known only after the driver joins. */
export function getFleetDriverName({ name, phone }: Pick<FleetInvite, 'name' | 'phone'>): string {
  return name || formatPhone(phone);
}

/** A document warning takes precedence over the driver's activity. */
export function getVehicleStatus(vehicle: Vehicle): StatusLabel {
  const usage: StatusLabel = vehicle.driver
    ? getActivityStatus(vehicle.driver.activity)
    : { label: t('fleet.vehicles.available'), tone: 'neutral' };
  return getDocumentWarning(vehicle) ?? usage;
}

/** Says whether `vehicle` can be assigned to the driver with `inviteId`, or else why not. */
export function getAssignmentStatus(vehicle: Vehicle, inviteId: string): StatusLabel {
  if (vehicle.driver?.inviteId === inviteId) {
    return { label: t('fleet.picker.current'), tone: 'accent' };
  }
  if (!vehicle.active) return { label: t('vehicle.document.expired'), tone: 'danger' };
  if (vehicle.driver) return { label: t('fleet.picker.assigned'), tone: 'neutral' };
  return { label: t('fleet.vehicles.available'), tone: 'success' };
}

/** Uses the age measured by the server, so the phone's clock has no effect. */
export function getLastSeenLabel({
  lastSeenAgeMs,
}: Pick<FleetInvite, 'lastSeenAgeMs'>): string | undefined {
  if (lastSeenAgeMs === undefined) return undefined;
  const lastSeenAt = new Date(getServerTime() - lastSeenAgeMs).toISOString();
  return t('fleet.drivers.lastSeen', { time: formatTimeAgo(lastSeenAt) });
}
