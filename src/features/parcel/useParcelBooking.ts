import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useGetQuoteQuery, type Quote } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { addressDraftCleared } from '../../redux/slices/addressDraftsSlice';
import { parcelDraftCleared, type ParcelDraft } from '../../redux/slices/parcelDraftSlice';
import type { TripAddresses } from '../address/useTripAddresses';
import { runAction } from '../connection/runAction';
import { toRouteFields } from '../job/jobStops';
import { useJobRequest } from '../job/useJobRequest';
import { toParcelInput } from './parcelDraft';

export type ParcelBooking = {
  /** The latest quote, which remains while another size or route is being priced. */
  quote: Quote | undefined;
  /** The price of the current size and route. */
  total: number | undefined;
  quoteError: unknown;
  refetchQuote: () => unknown;
  hasPriceChanged: boolean;
  isRequesting: boolean;
  requestParcel: () => void;
};

export function useParcelBooking(
  { pickup, drop, dropField }: TripAddresses,
  { control, handleSubmit }: UseFormReturn<ParcelDraft>,
): ParcelBooking {
  const dispatch = useAppDispatch();
  const { requestJob, isRequesting } = useJobRequest();
  const [changedTotal, setChangedTotal] = useState<number>();
  const size = useWatch({ control, name: 'size' });
  const route = pickup && drop && toRouteFields(pickup, drop);
  const query = useGetQuoteQuery(
    route ? { ...route, type: 'parcel', parcel: { size } } : skipToken,
  );
  const total = query.currentData?.options[0]?.total;

  async function submitParcel(draft: ParcelDraft): Promise<void> {
    if (!route) return;
    await requestJob({
      ...route,
      type: 'parcel',
      parcel: toParcelInput(draft),
      expectedTotal: total,
    });
    dispatch(parcelDraftCleared());
    dispatch(addressDraftCleared(dropField));
  }

  return {
    quote: query.isError ? query.currentData : query.data,
    total,
    quoteError: query.error,
    refetchQuote: query.refetch,
    hasPriceChanged: total !== undefined && total === changedTotal,
    isRequesting,
    requestParcel: () =>
      void runAction(handleSubmit(submitParcel), {
        total_changed: ({ details }) => setChangedTotal(details?.total),
      }),
  };
}
