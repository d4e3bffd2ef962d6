import { t } from '../../i18n';
import type { RideClass, Vehicle, VehicleInput } from '../../redux/api';

const MIN_PLATE_LENGTH = 2;
const MAX_PLATE_LENGTH = 12;

export const DEFAULT_SEAT_COUNTS: Record<RideClass, number> = {
  economy: 4,
  comfort: 4,
  xl: 6,
  bike: 1,
};

/** `docExpiry` is null without a date, because react-hook-form does not store undefined. */
export type VehicleFormValues = Omit<VehicleInput, 'docExpiry'> & { docExpiry: string | null };

export function createVehicleFormValues(vehicle?: Vehicle): VehicleFormValues {
  return {
    plate: vehicle?.plate ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    rideClass: vehicle?.rideClass ?? 'economy',
    seats: vehicle?.seats ?? DEFAULT_SEAT_COUNTS.economy,
    docExpiry: vehicle?.docExpiry ?? null,
  };
}

export function normalizePlate(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toUpperCase();
}

export function validatePlate(text: string): true | string {
  const { length } = normalizePlate(text);
  return (
    (length >= MIN_PLATE_LENGTH && length <= MAX_PLATE_LENGTH) ||
    t('vehicle.form.plateLength', { min: MIN_PLATE_LENGTH, max: MAX_PLATE_LENGTH })
  );
}

export function toVehicleInput(values: VehicleFormValues): VehicleInput {
  return {
    plate: normalizePlate(values.plate),
    make: values.make.trim(),
    model: values.model.trim(),
    rideClass: values.rideClass,
    seats: values.seats,
    docExpiry: values.docExpiry ?? undefined,
  };
}
