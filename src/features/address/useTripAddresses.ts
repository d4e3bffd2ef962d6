import { useAppSelector } from '../../redux/hooks';
import {
  selectAddressDraft,
  type AddressDraft,
  type TripType,
} from '../../redux/slices/addressDraftsSlice';
import { useDraftOrDeviceAddress } from './useDraftOrDeviceAddress';

export type TripAddresses = {
  type: TripType;
  pickup: AddressDraft | undefined;
  drop: AddressDraft | undefined;
  isLocating: boolean;
};

export function useTripAddresses(type: TripType): TripAddresses {
  const { address: pickup, isLocating } = useDraftOrDeviceAddress(`${type}Pickup`);
  const drop = useAppSelector((state) => selectAddressDraft(state, `${type}Drop`));
  return { type, pickup, drop, isLocating };
}
