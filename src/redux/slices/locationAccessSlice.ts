import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationAccess } from '../../services/locationAdapter';

const initialState: { access: LocationAccess } = { access: 'undetermined' };

export const locationAccessSlice = createSlice({
  name: 'locationAccess',
  initialState,
  reducers: {
    locationAccessChecked(state, action: PayloadAction<LocationAccess>) {
      state.access = action.payload;
    },
  },
  selectors: { selectLocationAccess: (state) => state.access },
});

export const { locationAccessChecked } = locationAccessSlice.actions;
export const { selectLocationAccess } = locationAccessSlice.selectors;
