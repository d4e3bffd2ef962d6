import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AddressField =
  | 'ridePickup'
  | 'rideDrop'
  | 'parcelPickup'
  | 'parcelDrop'
  | 'foodDrop'
  | 'restaurant'
  | 'savedAddress';

export type AddressDraft = { text: string; lat: number; lng: number };

const initialState: Partial<Record<AddressField, AddressDraft>> = {};

/** Carries the address chosen on the search and pin screens to the form that opened them. */
export const addressDraftsSlice = createSlice({
  name: 'addressDrafts',
  initialState,
  reducers: {
    addressDraftSet(
      state,
      { payload }: PayloadAction<{ field: AddressField; address: AddressDraft }>,
    ): void {
      const { text, lat, lng } = payload.address;
      state[payload.field] = { text, lat, lng };
    },
    addressDraftCleared(state, { payload: field }: PayloadAction<AddressField>): void {
      state[field] = undefined;
    },
  },
  selectors: {
    selectAddressDraft: (state, field: AddressField): AddressDraft | undefined => state[field],
  },
});

export const { addressDraftSet, addressDraftCleared } = addressDraftsSlice.actions;
export const { selectAddressDraft } = addressDraftsSlice.selectors;
