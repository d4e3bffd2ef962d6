import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import type { ApiError } from '../../services/http/apiError';
import type { HttpRequest, HttpResult } from '../../services/http/httpClient';
import { sendRequest } from './sendRequest';

/** `Live` and `LiveOrders` mark the entries that the periodic refetch covers. */
export const TAG_TYPES = [
  'Config',
  'Driver',
  'Earnings',
  'Fleet',
  'FleetDriver',
  'Geo',
  'Invite',
  'Job',
  'JobList',
  'Live',
  'LiveOrders',
  'Menu',
  'Message',
  'Notification',
  'Offer',
  'Profile',
  'Quote',
  'Restaurant',
  'SavedAddress',
  'Vehicle',
] as const;

type TagType = (typeof TAG_TYPES)[number];

export type CacheTag = TagType | { type: TagType; id: string };

const baseQuery: BaseQueryFn<HttpRequest, unknown, ApiError> = (request, { dispatch }) =>
  dispatch<Promise<HttpResult<unknown>>>(sendRequest(request));

export type ApiState = CombinedState<Record<never, never>, TagType, 'api'>;

export const emptyApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // The default waits for every pending request, so one slow request would delay a new offer.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: ({ type, payload }) =>
    type === REHYDRATE ? (payload as { api?: ApiState } | undefined)?.api : undefined,
  endpoints: () => ({}),
});
