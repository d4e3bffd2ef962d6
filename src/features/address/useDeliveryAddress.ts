import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { addressDraftSet, selectAddressDraft } from '../../redux/slices/addressDraftsSlice';
import { useDraftOrDeviceAddress, type LocatedAddress } from './useDraftOrDeviceAddress';

/** Returns a food order's address. The device's address is stored, so that every screen agrees. */
export function useDeliveryAddress(): LocatedAddress {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectAddressDraft(state, 'foodDrop'));
  const { address, isLocating } = useDraftOrDeviceAddress('foodDrop');

  useEffect(() => {
    if (address && !draft) dispatch(addressDraftSet({ field: 'foodDrop', address }));
  }, [address, dispatch, draft]);

  return { address, isLocating };
}
