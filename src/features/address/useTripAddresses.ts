import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  addressDraftCleared,
  selectAddressDraft,
  type AddressDraft,
  type AddressField,
} from '../../redux/slices/addressDraftsSlice';
import { useDeviceAddress } from './useDeviceAddress';

export type TripAddresses = {
  pickup: AddressDraft | undefined;
  drop: AddressDraft | undefined;
  isLocating: boolean;
  pickupField: AddressField;
  dropField: AddressField;
};

/**
 * Returns both drafts of a booking screen, and clears them when that screen unmounts. A parcel's
 * drop-off is kept, like the rest of its form.
 */
export function useTripAddresses(type: 'ride' | 'parcel'): TripAddresses {
  const dispatch = useAppDispatch();
  const pickupField = `${type}Pickup` as const;
  const dropField = `${type}Drop` as const;
  const { address: pickup, isLocating } = useDeviceAddress(pickupField);
  const drop = useAppSelector((state) => selectAddressDraft(state, dropField));

  useEffect(
    () => () => {
      dispatch(addressDraftCleared(pickupField));
      if (dropField === 'rideDrop') dispatch(addressDraftCleared(dropField));
    },
    [dispatch, pickupField, dropField],
  );

  return { pickup, drop, isLocating, pickupField, dropField };
}
