import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = { status: 'restoring' | 'signedOut' | 'signedIn'; token?: string };

const initialState: SessionState = { status: 'restoring' };

/** Never persisted: the token is stored only by the token storage adapter. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenReceived: (_state, action: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      token: action.payload,
    }),
    sessionEnded: (_state, _action: PayloadAction<'expired' | 'signedOut'>): SessionState => ({
      status: 'signedOut',
    }),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionToken: (state) => state.token,
  },
});

export const { tokenReceived, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectSessionToken } = sessionSlice.selectors;
