import { locationAccessChecked } from '../../redux/slices/locationAccessSlice';
import type { AppThunk } from '../../redux/types';
import type { DevicePosition, LocationAccess } from '../../services/locationAdapter';

const POSITION_TIMEOUT_MS = 10_000;

export function checkLocationAccess(): AppThunk<Promise<LocationAccess>> {
  return async (dispatch, _getState, { adapters }) =>
    dispatch(locationAccessChecked(await adapters.location.getAccess())).payload;
}

export function requestLocationAccess(): AppThunk<Promise<LocationAccess>> {
  return async (dispatch, _getState, { adapters }) =>
    dispatch(locationAccessChecked(await adapters.location.requestAccess())).payload;
}

/** Resolves to undefined if the device has no position within `POSITION_TIMEOUT_MS`. */
export function readDevicePosition(): AppThunk<Promise<DevicePosition | undefined>> {
  return (_dispatch, _getState, { adapters }) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, POSITION_TIMEOUT_MS);
      void adapters.location
        .getPosition()
        .then(resolve, () => resolve(undefined))
        .finally(() => clearTimeout(timer));
    });
}
