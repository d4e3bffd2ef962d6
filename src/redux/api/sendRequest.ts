import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { HttpClient, HttpRequest, HttpResult } from '../../services/http/httpClient';
import { reachabilityChanged } from '../slices/connectionSlice';
import { selectSessionToken, sessionEnded } from '../slices/sessionSlice';

type RequestThunk<Data> = ThunkAction<
  Promise<HttpResult<Data>>,
  Parameters<typeof selectSessionToken>[0],
  { httpClient: HttpClient },
  UnknownAction
>;

/**
 * Sends `request` with the session's token, records whether the API is reachable and ends the
 * session on a 401.
 */
export function sendRequest<Data>(request: HttpRequest): RequestThunk<Data> {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectSessionToken(getState());
    const result = await httpClient.send<Data>(request, token);

    if (result.error?.code !== 'timeout') {
      dispatch(reachabilityChanged(result.error?.code !== 'network_error'));
    }
    if (result.error?.status === 401 && token && token === selectSessionToken(getState())) {
      dispatch(sessionEnded('expired'));
    }
    return result;
  };
}
