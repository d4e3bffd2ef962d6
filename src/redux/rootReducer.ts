import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import { addressDraftsSlice } from './slices/addressDraftsSlice';
import { cartSlice } from './slices/cartSlice';
import { connectionSlice } from './slices/connectionSlice';
import { livePositionsSlice } from './slices/livePositionsSlice';
import { locationAccessSlice } from './slices/locationAccessSlice';
import { outboxSlice } from './slices/outboxSlice';
import { parcelDraftSlice } from './slices/parcelDraftSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { roleSlice } from './slices/roleSlice';
import { sessionEnded, sessionSlice } from './slices/sessionSlice';

const combinedReducer = combineSlices(
  addressDraftsSlice,
  api,
  cartSlice,
  connectionSlice,
  livePositionsSlice,
  locationAccessSlice,
  outboxSlice,
  parcelDraftSlice,
  preferencesSlice,
  roleSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/**
 * Resets the account's slices when the session ends. The API cache has middleware state too, so
 * the session listener resets it with `resetApiState`.
 */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && sessionEnded.match(action)) {
    const { connection, locationAccess, preferences } = state;
    return combinedReducer({ api: state.api, connection, locationAccess, preferences }, action);
  }
  return combinedReducer(state, action);
}
