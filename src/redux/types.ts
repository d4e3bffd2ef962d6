import type {
  Action,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';

import type { Adapters } from '../services/adapters';
import type { HttpClient } from '../services/http/httpClient';
import type { RootState } from './rootReducer';

export type ThunkExtra = { adapters: Adapters; httpClient: HttpClient };

type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppThunkDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppDispatch = ListenerDispatch & AppThunkDispatch;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type StartListening = TypedStartListening<RootState, AppThunkDispatch>;

/** What code that runs without a mounted UI gets from `createServices`. */
export type ServiceContext = {
  adapters: Adapters;
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: StartListening;
};
