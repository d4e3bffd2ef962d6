import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useGetPinAddressQuery } from '../../redux/api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  addressDraftSet,
  selectAddressDraft,
  type AddressDraft,
  type AddressField,
} from '../../redux/slices/addressDraftsSlice';
import { useDevicePosition } from '../location/useDevicePosition';

type DeviceAddress = { address: AddressDraft | undefined; isLocating: boolean };

/** Returns the draft of `field`. An empty draft is filled from the device position, if permitted. */
export function useDeviceAddress(field: AddressField): DeviceAddress {
  const dispatch = useAppDispatch();
  const address = useAppSelector((state) => selectAddressDraft(state, field));
  const { position, isLocating } = useDevicePosition({ requestAccess: !address });
  const { currentData: deviceAddress, isFetching } = useGetPinAddressQuery(
    position && !address ? { lat: position.lat, lng: position.lng } : skipToken,
  );

  useEffect(() => {
    if (deviceAddress) dispatch(addressDraftSet({ field, address: deviceAddress }));
  }, [deviceAddress, dispatch, field]);

  return { address, isLocating: !address && (isLocating || isFetching) };
}
