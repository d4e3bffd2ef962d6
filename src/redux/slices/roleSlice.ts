import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Role } from '../api';

const initialState: { selectedRole: Role } = { selectedRole: 'customer' };

export const roleSlice = createSlice({
  name: 'role',
  initialState,
  reducers: {
    roleSelected(state, action: PayloadAction<Role>) {
      state.selectedRole = action.payload;
    },
  },
  selectors: { selectSelectedRole: (state) => state.selectedRole },
});

export const { roleSelected } = roleSlice.actions;
export const { selectSelectedRole } = roleSlice.selectors;
