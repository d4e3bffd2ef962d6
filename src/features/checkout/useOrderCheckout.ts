import { skipToken } from '@reduxjs/toolkit/query';

import { isApiError, useGetQuoteQuery, type OrderLine, type Quote } from '../../redux/api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { AddressDraft } from '../../redux/slices/addressDraftsSlice';
import { cartCleared, selectCartLines, selectCartNote } from '../../redux/slices/cartSlice';
import { findPriceChanges, type PriceChange } from '../job/orderLines';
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
  hasPriceChanged: boolean;
  isRequesting: boolean;
  submitOrder: () => void;
};

export function useOrderCheckout(
  restaurantId: string,
  address: AddressDraft | undefined,
): OrderCheckout {
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCartLines);
  const note = useAppSelector(selectCartNote).trim() || undefined;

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
  const { requestJob, isRequesting, hasPriceChanged } = useJobRequest(total);

  function submitOrder(): void {
    if (!request) return;
    requestJob({ ...request, food: { ...food, note } }, () => dispatch(cartCleared()));
  }

  return {
    lines,
    unavailableLines: lines.filter((line) => unavailableIds.includes(line.menuItemId)),
    priceChanges: findPriceChanges(lines, quote?.food?.lines ?? []),
    quote,
    total,
    quoteError: error,
    refetchQuote: refetch,
    hasPriceChanged,
    isRequesting,
    submitOrder,
  };
}
