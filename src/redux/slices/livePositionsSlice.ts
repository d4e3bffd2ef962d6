import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DriverPosition } from '../api';

/** `receivedAtMs` is the `performance.now()` at which the event arrived. */
export type LivePosition = DriverPosition & { receivedAtMs: number };

const initialState: Record<string, LivePosition> = {};

/**
 * The latest `driver:position` event of each job. It is kept outside the job's cache entry so
 * that an event re-renders only the components that show the position.
 */
export const livePositionsSlice = createSlice({
  name: 'livePositions',
  initialState,
  reducers: {
    livePositionReceived(state, action: PayloadAction<LivePosition>) {
      state[action.payload.jobId] = action.payload;
    },
  },
  selectors: { selectLivePosition: (state, jobId: string) => state[jobId] },
});

export const { livePositionReceived } = livePositionsSlice.actions;
export const { selectLivePosition } = livePositionsSlice.selectors;
