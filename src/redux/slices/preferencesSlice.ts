import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguagePreference } from '../../i18n';

const initialState: { language: LanguagePreference } = { language: 'system' };

/** Settings of the device. They survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
  },
  selectors: { selectLanguagePreference: (state) => state.language },
});

export const { languageSelected } = preferencesSlice.actions;
export const { selectLanguagePreference } = preferencesSlice.selectors;
