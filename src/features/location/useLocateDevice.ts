import { useCallback } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import type { DevicePosition } from '../../services/locationAdapter';
import { readDevicePosition, requestLocationAccess } from './locationThunks';

/** Returns a function that asks for access and resolves to the position, if there is one. */
export function useLocateDevice(): () => Promise<DevicePosition | undefined> {
  const dispatch = useAppDispatch();
  return useCallback(async () => {
    const access = await dispatch(requestLocationAccess());
    return access === 'granted' ? dispatch(readDevicePosition()) : undefined;
  }, [dispatch]);
}
