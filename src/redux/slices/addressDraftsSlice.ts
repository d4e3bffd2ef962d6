import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type TripType = 'ride' | 'parcel';

export type AddressField =
  `${TripType}${'Pickup' | 'Drop'}` | 'foodDrop' | 'restaurant' | 'savedAddress';

export type AddressDraft = { text: string; lat: number; lng: number };

type AddressDrafts = Partial<Record<AddressField, AddressDraft>>;

const initialState: AddressDrafts = {};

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
    tripDraftsCleared(state, { payload: type }: PayloadAction<TripType>): void {
      state[`${type}Pickup`] = undefined;
      state[`${type}Drop`] = undefined;
    },
  },
  selectors: {
    selectAddressDraft: (state, field: AddressField): AddressDraft | undefined => state[field],
  },
});

export const { addressDraftSet, addressDraftCleared, tripDraftsCleared } =
  addressDraftsSlice.actions;
export const { selectAddressDraft } = addressDraftsSlice.selectors;

/** Returns the drafts that are saved across restarts, with the Send item form and the cart. */
export function pickSavedDrafts({
  parcelPickup,
  parcelDrop,
  foodDrop,
}: AddressDrafts): AddressDrafts {
  return { parcelPickup, parcelDrop, foodDrop };
}
