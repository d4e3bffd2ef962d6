import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { useGetQuoteQuery, type Quote, type QuoteOption, type RideClass } from '../../redux/api';
import { useAppDispatch } from '../../redux/hooks';
import { tripDraftsCleared } from '../../redux/slices/addressDraftsSlice';
import type { TripAddresses } from '../address/useTripAddresses';
import { toRouteFields } from '../job/jobStops';
import { useJobRequest } from '../job/useJobRequest';

/** Keeps the pickup ETAs current. */
const QUOTE_POLLING_INTERVAL_MS = 15_000;

export type RideBooking = {
  quote: Quote | undefined;
  quoteError: unknown;
  refetchQuote: () => unknown;
  rideClass: RideClass;
  selectRideClass: (rideClass: RideClass) => void;
  option: QuoteOption | undefined;
  hasPriceChanged: boolean;
  isRequesting: boolean;
  requestRide: () => void;
};

export function useRideBooking(
  { pickup, drop }: TripAddresses,
  initialRideClass: RideClass = 'economy',
): RideBooking {
  const [rideClass, selectRideClass] = useState(initialRideClass);
  const dispatch = useAppDispatch();

  useEffect(() => () => void dispatch(tripDraftsCleared('ride')), [dispatch]);

  const trip = pickup && drop && { type: 'ride' as const, ...toRouteFields(pickup, drop) };
  const {
    currentData: quote,
    error,
    refetch,
  } = useGetQuoteQuery(trip ?? skipToken, {
    pollingInterval: QUOTE_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const option = quote?.options.find((candidate) => candidate.rideClass === rideClass);
  const { requestJob, isRequesting, hasPriceChanged } = useJobRequest(option?.total);

  function requestRide(): void {
    if (trip) requestJob({ ...trip, rideClass });
  }

  return {
    quote,
    quoteError: error,
    refetchQuote: refetch,
    rideClass,
    selectRideClass,
    option,
    hasPriceChanged,
    isRequesting,
    requestRide,
  };
}
