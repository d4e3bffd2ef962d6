import type { Tone } from '../../components';
import { t } from '../../i18n';
import type { Vehicle } from '../../redux/api';

export type StatusLabel = { label: string; tone: Tone };

export function getVehicleName({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`.trim();
}

/** Returns the class and capacity, such as "Economy · 4 seats". */
export function getVehicleSpecification({
  rideClass,
  seats,
}: Pick<Vehicle, 'rideClass' | 'seats'>): string {
  return `${t(`job.rideClass.${rideClass}`)} · ${t('vehicle.seatCount', { count: seats })}`;
}

/** Returns undefined unless the document has expired or is about to. */
export function getDocumentWarning({
  docStatus,
  docExpiresInDays,
}: Pick<Vehicle, 'docStatus' | 'docExpiresInDays'>): StatusLabel | undefined {
  if (docStatus === 'expired') return { label: t('vehicle.document.expired'), tone: 'danger' };
  if (docStatus !== 'expiring') return undefined;
  const label = docExpiresInDays
    ? t('vehicle.document.expiresIn', { count: docExpiresInDays })
    : t('vehicle.document.expiresToday');
  return { label, tone: 'warning' };
}
