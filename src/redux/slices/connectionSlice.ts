import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isApiReachable: true, isSocketDown: false },
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isApiReachable = action.payload;
    },
    socketOpened(state) {
      state.isSocketDown = false;
    },
    socketClosed(state) {
      state.isSocketDown = true;
    },
    /** The system reported a change of connectivity, so the socket is being replaced. */
    networkChanged(state) {
      state.isSocketDown = true;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isApiReachable,
    selectIsSocketDown: (state) => state.isSocketDown,
    selectIsReconnecting: (state) => state.isSocketDown || !state.isApiReachable,
  },
});

export const { reachabilityChanged, socketOpened, socketClosed, networkChanged } =
  connectionSlice.actions;
export const { selectIsOffline, selectIsSocketDown, selectIsReconnecting } =
  connectionSlice.selectors;
