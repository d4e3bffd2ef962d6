import { isAnyOf } from '@reduxjs/toolkit';

import { sendRequest } from '../../redux/api/sendRequest';
import { appForegrounded } from '../../redux/appEvents';
import {
  networkChanged,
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
  let pendingCheck: Promise<unknown> | undefined;

  async function checkReachability(): Promise<void> {
    const check = dispatch(sendRequest({ url: '/healthz' }));
    pendingCheck = check;
    const { error } = await check;
    // An older check may have timed out on a network that the device has since left.
    if (check !== pendingCheck) {
      return;
    }
    pendingCheck = undefined;
    if (error?.code === 'timeout') {
      dispatch(reachabilityChanged(false));
    }
  }

  startListening({
    matcher: isAnyOf(socketClosed, networkChanged, appForegrounded),
    effect: checkReachability,
  });
  const unsubscribe = adapters.network.subscribe(() => dispatch(networkChanged()));
  const timer = setInterval(() => {
    if (selectIsOffline(getState()) && !pendingCheck) {
      void checkReachability();
    }
  }, OFFLINE_CHECK_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
