import { isAnyOf } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { appForegrounded, trackingTicked } from '../../redux/appEvents';
import { selectSessionStatus, sessionEnded, tokenReceived } from '../../redux/slices/sessionSlice';
import type { ServiceContext } from '../../redux/types';

const READ_RETRY_DELAY_MS = 2000;

/** Reads the stored token once the saved state has loaded. */
export function startSessionRestore({ adapters, startListening }: ServiceContext): void {
  startListening({
    type: REHYDRATE,
    effect: async (_action, { dispatch, getState, condition }) => {
      while (selectSessionStatus(getState()) === 'restoring') {
        try {
          const token = await adapters.tokenStorage.readToken();
          dispatch(token ? tokenReceived(token) : sessionEnded('signedOut'));
        } catch {
          // The keychain rejects reads while the phone is locked. That does not mean signed out.
          await condition(isAnyOf(appForegrounded, trackingTicked), READ_RETRY_DELAY_MS);
        }
      }
    },
  });
}
