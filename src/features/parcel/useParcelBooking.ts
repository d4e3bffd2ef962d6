import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useGetQuoteQuery, type Quote } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { tripDraftsCleared } from '../../redux/slices/addressDraftsSlice';
import { parcelDraftCleared, type ParcelDraft } from '../../redux/slices/parcelDraftSlice';
import type { TripAddresses } from '../address/useTripAddresses';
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
  { pickup, drop }: TripAddresses,
  { control, handleSubmit }: UseFormReturn<ParcelDraft>,
): ParcelBooking {
  const dispatch = useAppDispatch();
  const size = useWatch({ control, name: 'size' });
  const route = pickup && drop && toRouteFields(pickup, drop);
  const query = useGetQuoteQuery(
    route ? { ...route, type: 'parcel', parcel: { size } } : skipToken,
  );
  const total = query.currentData?.options[0]?.total;
  const { requestJob, isRequesting, hasPriceChanged } = useJobRequest(total);

  function clearDrafts(): void {
    dispatch(parcelDraftCleared());
    dispatch(tripDraftsCleared('parcel'));
  }

  function submitParcel(draft: ParcelDraft): void {
    if (route) requestJob({ ...route, type: 'parcel', parcel: toParcelInput(draft) }, clearDrafts);
  }

  return {
    quote: query.isError ? query.currentData : query.data,
    total,
    quoteError: query.error,
    refetchQuote: query.refetch,
    hasPriceChanged,
    isRequesting,
    requestParcel: () => void handleSubmit(submitParcel)(),
  };
}
