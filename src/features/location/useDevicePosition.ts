import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { useAdapters } from '../../services/AdaptersContext';
import type { DevicePosition } from '../../services/locationAdapter';
import { readDevicePosition, requestLocationAccess } from './locationThunks';
import { useLocationAccess } from './useLocationAccess';

type Options = {
  /** Keeps the position current while the component is mounted. */
  watch?: boolean;
  /** Shows the system prompt if the user has never answered it. */
  requestAccess?: boolean;
};

type PositionState = { position?: DevicePosition; isLocating: boolean };

export function useDevicePosition({
  watch = false,
  requestAccess = false,
}: Options = {}): PositionState {
  const dispatch = useAppDispatch();
  const { location } = useAdapters();
  const access = useLocationAccess();
  const [state, setState] = useState<PositionState>({ isLocating: true });
  const isGranted = access === 'granted';
  const shouldPrompt = requestAccess && access === 'undetermined';

  useEffect(() => {
    if (shouldPrompt) {
      void dispatch(requestLocationAccess());
    }
  }, [dispatch, shouldPrompt]);

  useEffect(() => {
    if (isGranted) {
      void dispatch(readDevicePosition()).then((position) =>
        setState((previous) => ({ position: position ?? previous.position, isLocating: false })),
      );
    }
  }, [dispatch, isGranted]);

  useEffect(() => {
    if (!isGranted || !watch) {
      return undefined;
    }
    const subscription = location.watchPosition((position) =>
      setState({ position, isLocating: false }),
    );
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [isGranted, location, watch]);

  return isGranted ? state : { isLocating: shouldPrompt };
}
