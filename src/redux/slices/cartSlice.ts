import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OrderLine } from '../api';

export type CartRestaurant = { id: string; name: string };

/** Each line's `priceSnapshot` is the price that the customer last saw. The server prices the order. */
export type Cart = { restaurant: CartRestaurant | null; lines: OrderLine[]; note: string };

export type CartLineChange = { restaurant: CartRestaurant; line: OrderLine };

const EMPTY_CART: Cart = { restaurant: null, lines: [], note: '' };

function omitLines(cart: Cart, menuItemIds: string[]): Cart {
  const lines = cart.lines.filter((line) => !menuItemIds.includes(line.menuItemId));
  return lines.length === 0 ? EMPTY_CART : { ...cart, lines };
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: EMPTY_CART,
  reducers: {
    /** Adds or updates `line`, or removes it when `qty` is 0. Another `restaurant` starts a new cart. */
    cartLineSet(cart, { payload: { restaurant, line } }: PayloadAction<CartLineChange>): Cart {
      if (line.qty === 0) {
        return omitLines(cart, [line.menuItemId]);
      }
      if (cart.restaurant?.id !== restaurant.id) {
        return { restaurant, lines: [line], note: '' };
      }
      const isNewLine = cart.lines.every(({ menuItemId }) => menuItemId !== line.menuItemId);
      const lines = isNewLine
        ? [...cart.lines, line]
        : cart.lines.map((current) => (current.menuItemId === line.menuItemId ? line : current));
      return { ...cart, lines };
    },
    cartLinesRemoved: (cart, action: PayloadAction<string[]>): Cart =>
      omitLines(cart, action.payload),
    cartNoteSet(cart, action: PayloadAction<string>): void {
      cart.note = action.payload;
    },
    cartReplaced: (_cart, action: PayloadAction<Cart>): Cart => action.payload,
    cartCleared: (): Cart => EMPTY_CART,
  },
  selectors: {
    selectCartRestaurant: (cart): CartRestaurant | null => cart.restaurant,
    selectCartLines: (cart): OrderLine[] => cart.lines,
    selectCartNote: (cart): string => cart.note,
    selectCartQuantity: (cart, menuItemId: string): number =>
      cart.lines.find((line) => line.menuItemId === menuItemId)?.qty ?? 0,
    selectHasOtherRestaurant: (cart, restaurantId: string): boolean =>
      cart.restaurant !== null && cart.restaurant.id !== restaurantId,
  },
});

export const { cartLineSet, cartLinesRemoved, cartNoteSet, cartReplaced, cartCleared } =
  cartSlice.actions;
export const {
  selectCartRestaurant,
  selectCartLines,
  selectCartNote,
  selectCartQuantity,
  selectHasOtherRestaurant,
} = cartSlice.selectors;
