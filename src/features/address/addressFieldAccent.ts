import type { AddressField } from '../../redux/slices/addressDraftsSlice';
import type { Accent } from '../../theme';

const FIELD_ACCENTS: Record<AddressField, Accent> = {
  ridePickup: 'ride',
  rideDrop: 'ride',
  parcelPickup: 'parcel',
  parcelDrop: 'parcel',
  foodDrop: 'food',
  restaurant: 'restaurant',
  savedAddress: 'brand',
};

export function getFieldAccent(field: AddressField): Accent {
  return FIELD_ACCENTS[field];
}
