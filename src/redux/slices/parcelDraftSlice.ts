import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CountryCode } from 'libphonenumber-js';

import type { ItemType, ParcelSize } from '../api';

/** The values of the Send item form, as typed. */
export type ParcelDraft = {
  itemType: ItemType;
  size: ParcelSize;
  recipientName: string;
  recipientPhone: { country: CountryCode; text: string };
  note: string;
};

const initialState: { draft?: ParcelDraft } = {};

export const parcelDraftSlice = createSlice({
  name: 'parcelDraft',
  initialState,
  reducers: {
    parcelDraftSet(state, action: PayloadAction<ParcelDraft>): void {
      state.draft = action.payload;
    },
    parcelDraftCleared(state): void {
      delete state.draft;
    },
  },
  selectors: {
    selectParcelDraft: (state): ParcelDraft | undefined => state.draft,
  },
});

export const { parcelDraftSet, parcelDraftCleared } = parcelDraftSlice.actions;
export const { selectParcelDraft } = parcelDraftSlice.selectors;
