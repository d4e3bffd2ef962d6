import { skipToken } from '@reduxjs/toolkit/query';

import { useGetPinAddressQuery } from '../../redux/api';
import { useAppSelector } from '../../redux/hooks';
import {
  selectAddressDraft,
  type AddressDraft,
  type AddressField,
} from '../../redux/slices/addressDraftsSlice';
import { useDevicePosition } from '../location/useDevicePosition';

export type LocatedAddress = { address: AddressDraft | undefined; isLocating: boolean };

/** Returns the draft of `field`, or the device's address while that draft is empty. */
export function useDraftOrDeviceAddress(field: AddressField): LocatedAddress {
  const draft = useAppSelector((state) => selectAddressDraft(state, field));
  const { position, isLocating } = useDevicePosition({ requestAccess: !draft });
  const { currentData: deviceAddress, isFetching } = useGetPinAddressQuery(
    position && !draft ? { lat: position.lat, lng: position.lng } : skipToken,
  );
  const address = draft ?? deviceAddress;

  return { address, isLocating: !address && (isLocating || isFetching) };
}
