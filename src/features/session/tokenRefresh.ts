import { jwtDecode } from 'jwt-decode';

import { api } from '../../redux/api';
import { appForegrounded } from '../../redux/appEvents';
import { createChangePredicate } from '../../redux/createChangePredicate';
import { selectSessionStatus, selectSessionToken } from '../../redux/slices/sessionSlice';
import type { ServiceContext } from '../../redux/types';
import { storeToken } from './sessionLifecycle';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** Half of a token's lifetime of 30 days, so an inaccurate device clock does not matter. */
const REFRESH_MARGIN_MS = 15 * 24 * 60 * 60 * 1000;

function isRefreshDue(token: string): boolean {
  return jwtDecode<{ exp: number }>(token).exp * 1000 - Date.now() < REFRESH_MARGIN_MS;
}

/** Replaces the token before it expires. Returns the function that stops the timer. */
export function startTokenRefresh({
  dispatch,
  getState,
  startListening,
}: ServiceContext): () => void {
  async function refreshTokenIfDue(): Promise<void> {
    const token = selectSessionToken(getState());
    if (!token || !isRefreshDue(token)) {
      return;
    }
    const { data } = await dispatch(
      api.endpoints.refreshSession.initiate(undefined, { track: false }),
    );
    if (data && selectSessionToken(getState()) === token) {
      await dispatch(storeToken(data.token));
    }
  }

  startListening({
    predicate: createChangePredicate(selectSessionStatus),
    effect: refreshTokenIfDue,
  });
  startListening({ actionCreator: appForegrounded, effect: refreshTokenIfDue });
  // A restaurant's device can stay in the foreground for weeks.
  const timer = setInterval(() => void refreshTokenIfDue(), CHECK_INTERVAL_MS);

  return () => clearInterval(timer);
}
