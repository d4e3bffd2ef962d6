import { useCallback, useState } from 'react';

import type { MenuItem, Restaurant } from '../../redux/api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  cartLineSet,
  selectHasOtherRestaurant,
  type CartLineChange,
} from '../../redux/slices/cartSlice';

export type QuantityHandler = (item: MenuItem, qty: number) => void;

type MenuCart = {
  changeDishQuantity: QuantityHandler;
  isClearPromptVisible: boolean;
  confirmClear: () => void;
  cancelClear: () => void;
};

/** Edits the cart from a menu. A change that would clear the cart waits for `confirmClear`. */
export function useMenuCart({ id, name }: Restaurant): MenuCart {
  const dispatch = useAppDispatch();
  const hasOtherRestaurant = useAppSelector((state) => selectHasOtherRestaurant(state, id));
  const [pendingChange, setPendingChange] = useState<CartLineChange>();

  const changeDishQuantity = useCallback<QuantityHandler>(
    (item, qty) => {
      const change = {
        restaurant: { id, name },
        line: { menuItemId: item.id, nameSnapshot: item.name, priceSnapshot: item.price, qty },
      };
      if (hasOtherRestaurant) {
        setPendingChange(change);
      } else {
        dispatch(cartLineSet(change));
      }
    },
    [dispatch, hasOtherRestaurant, id, name],
  );

  function confirmClear(): void {
    if (pendingChange) {
      dispatch(cartLineSet(pendingChange));
    }
    setPendingChange(undefined);
  }

  return {
    changeDishQuantity,
    isClearPromptVisible: pendingChange !== undefined,
    confirmClear,
    cancelClear: () => setPendingChange(undefined),
  };
}
