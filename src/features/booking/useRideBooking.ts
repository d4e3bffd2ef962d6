import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useGetQuoteQuery, type Quote, type QuoteOption, type RideClass } from '../../redux/api';
import type { TripAddresses } from '../address/useTripAddresses';
import { runAction } from '../connection/runAction';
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
  /** True while `option` shows the new total for which the server refused a request. */
  hasPriceChanged: boolean;
  isRequesting: boolean;
  requestRide: () => void;
};

export function useRideBooking(
  { pickup, drop }: TripAddresses,
  initialRideClass: RideClass = 'economy',
): RideBooking {
  const [rideClass, selectRideClass] = useState(initialRideClass);
  const [changedTotal, setChangedTotal] = useState<number>();
  const { requestJob, isRequesting } = useJobRequest();

  const trip = pickup && drop && { type: 'ride' as const, ...toRouteFields(pickup, drop) };
  const {
    currentData: quote,
    error,
    refetch,
  } = useGetQuoteQuery(trip ?? skipToken, { pollingInterval: QUOTE_POLLING_INTERVAL_MS });
  const option = quote?.options.find((candidate) => candidate.rideClass === rideClass);

  function requestRide(): void {
    if (!trip || !option) return;
    void runAction(() => requestJob({ ...trip, rideClass, expectedTotal: option.total }), {
      total_changed: ({ details }) => setChangedTotal(details?.total),
    });
  }

  return {
    quote,
    quoteError: error,
    refetchQuote: refetch,
    rideClass,
    selectRideClass,
    option,
    hasPriceChanged: option !== undefined && option.total === changedTotal,
    isRequesting,
    requestRide,
  };
}
