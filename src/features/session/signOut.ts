import type { UnknownAction } from '@reduxjs/toolkit';

import { signOutRequested } from '../../redux/appEvents';
import { reachabilityChanged } from '../../redux/slices/connectionSlice';
import { selectSessionToken, sessionEnded } from '../../redux/slices/sessionSlice';
import type { AppThunk, ServiceContext } from '../../redux/types';
import { hasUnknownOutcome } from '../../services/http/apiError';

/** Resolves to false if the server may still accept `token`. */
function revokeToken(token: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { httpClient }) => {
    const { error } = await httpClient.send({ url: '/auth/sign-out', method: 'POST' }, token);
    return !error || !hasUnknownOutcome(error);
  };
}

function isApiResponse(action: UnknownAction): boolean {
  return reachabilityChanged.match(action) && action.payload;
}

/**
 * Ends the session on the device at once, so that signing out needs no connection. The token stays
 * only in memory, and a failed revocation is retried when the API next responds.
 */
export function startSignOutHandler({ dispatch, getState, startListening }: ServiceContext): void {
  startListening({
    actionCreator: signOutRequested,
    effect: async (_action, { condition }) => {
      const token = selectSessionToken(getState());
      dispatch(sessionEnded('signedOut'));
      while (token && !(await dispatch(revokeToken(token)))) {
        await condition(isApiResponse);
      }
    },
  });
}
