import type { Period } from '../earnings/period';

/** `id` is the driver's profile id. */
export type DriverOption = { id: string; name: string };

export type TripFilter = { period?: Period; driver?: DriverOption };
