import { isAnyOf } from '@reduxjs/toolkit';

import { sendRequest } from '../../redux/api/sendRequest';
import { appForegrounded, networkChanged } from '../../redux/appEvents';
import {
  reachabilityChanged,
  selectIsOffline,
  socketClosed,
} from '../../redux/slices/connectionSlice';
import type { ServiceContext } from '../../redux/types';

const OFFLINE_CHECK_INTERVAL_MS = 3000;

/**
 * Keeps the offline state current. Only requests to the API decide it: the system's connectivity
 * report can be wrong, so it merely triggers one. Returns the function that stops the checks.
 */
export function startReachabilityChecks({
  adapters,
  dispatch,
  getState,
  startListening,
}: ServiceContext): () => void {
  let latestCheckId = 0;

  async function checkReachability(): Promise<void> {
    latestCheckId += 1;
    const checkId = latestCheckId;
    const { error } = await dispatch(sendRequest({ url: '/healthz' }));
    if (error?.code === 'timeout' && checkId === latestCheckId) {
      dispatch(reachabilityChanged(false));
    }
  }

  startListening({ matcher: isAnyOf(socketClosed, appForegrounded), effect: checkReachability });
  const unsubscribe = adapters.network.subscribe(() => {
    dispatch(networkChanged());
    void checkReachability();
  });
  const timer = setInterval(() => {
    if (selectIsOffline(getState())) {
      void checkReachability();
    }
  }, OFFLINE_CHECK_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
