import type { Address, Job } from '../../redux/api';

type PickupFields = Pick<Job, 'pickupText' | 'pickupLat' | 'pickupLng'>;
type DropFields = Pick<Job, 'dropText' | 'dropLat' | 'dropLng'>;

export function getPickup({ pickupText, pickupLat, pickupLng }: PickupFields): Address {
  return { text: pickupText, lat: pickupLat, lng: pickupLng };
}

export function getDrop({ dropText, dropLat, dropLng }: DropFields): Address {
  return { text: dropText, lat: dropLat, lng: dropLng };
}

export function toRouteFields(pickup: Address, drop: Address): PickupFields & DropFields {
  return {
    pickupText: pickup.text,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropText: drop.text,
    dropLat: drop.lat,
    dropLng: drop.lng,
  };
}

/** Reports whether account deletion erased an address of `job`. */
export function isAnonymized(job: Job): boolean {
  return job.pickupText === '' || job.dropText === '';
}

/** Reports whether the driver has left the pickup for the drop-off. */
export function isUnderWay({ status }: Job): boolean {
  return status === 'in_progress' || status === 'picked_up';
}
