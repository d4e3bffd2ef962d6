import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { isApiError, useGetQuoteQuery, type OrderLine, type Quote } from '../../redux/api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { AddressDraft } from '../../redux/slices/addressDraftsSlice';
import { cartCleared, selectCartLines, selectCartNote } from '../../redux/slices/cartSlice';
import { findPriceChanges, type PriceChange } from '../job/orderLines';
import { runAction } from '../connection/runAction';
import { useJobRequest } from '../job/useJobRequest';

export type OrderCheckout = {
  lines: OrderLine[];
  unavailableLines: OrderLine[];
  priceChanges: PriceChange[];
  /** The latest quote, which remains while a changed cart is being priced. */
  quote: Quote | undefined;
  /** The total of the current cart and address. The order cannot be placed without it. */
  total: number | undefined;
  quoteError: unknown;
  refetchQuote: () => unknown;
  /** True while `total` is the new total for which the server refused the order. */
  hasTotalChanged: boolean;
  isSubmitting: boolean;
  submitOrder: () => void;
};

export function useOrderCheckout(
  restaurantId: string,
  address: AddressDraft | undefined,
): OrderCheckout {
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCartLines);
  const note = useAppSelector(selectCartNote).trim() || undefined;
  const { requestJob, isRequesting } = useJobRequest();
  const [changedTotal, setChangedTotal] = useState<number>();

  const food = { restaurantId, lines: lines.map(({ menuItemId, qty }) => ({ menuItemId, qty })) };
  const request = address && {
    type: 'food' as const,
    dropText: address.text,
    dropLat: address.lat,
    dropLng: address.lng,
    food,
  };
  const { data, error, isFetching, refetch } = useGetQuoteQuery(request ?? skipToken);
  const quote = error ? undefined : data;
  const total = isFetching ? undefined : quote?.food?.total;
  const unavailableIds = (isApiError(error) && error.details?.menuItemIds) || [];

  async function createOrder(): Promise<void> {
    if (!request) return;
    await requestJob({ ...request, food: { ...food, note }, expectedTotal: total });
    dispatch(cartCleared());
  }

  return {
    lines,
    unavailableLines: lines.filter((line) => unavailableIds.includes(line.menuItemId)),
    priceChanges: findPriceChanges(lines, quote?.food?.lines ?? []),
    quote,
    total,
    quoteError: error,
    refetchQuote: refetch,
    hasTotalChanged: total !== undefined && total === changedTotal,
    isSubmitting: isRequesting,
    submitOrder: () =>
      // A 409 invalidates the quote, and the new quote reports the cause on the screen.
      void runAction(createOrder, {
        total_changed: ({ details }) => setChangedTotal(details?.total),
        items_unavailable: () => undefined,
        restaurant_closed: () => undefined,
      }),
  };
}
