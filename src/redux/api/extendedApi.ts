import { getJobListTags } from './cacheTags';
import type {
  FleetInviteList,
  JobList,
  ListFleetDriversApiArg,
  ListFleetTripsApiArg,
  ListJobsApiArg,
  ListMessagesApiArg,
  ListNotificationsApiArg,
  ListOwnTripsApiArg,
  ListRestaurantsApiArg,
  ListVehiclesApiArg,
  Message,
  MessageList,
  NotificationList,
  RestaurantList,
  VehicleList,
} from './generated';
import { isRestoredEntry } from './offlineCache';
import { taggedApi } from './taggedApi';

/** Null requests the first page. */
type Cursor = string | null;

type Filter<Arguments> = Omit<Arguments, 'cursor'>;

const ACTIVE_ORDER_FILTER: ListJobsApiArg = { role: 'restaurant', status: 'active', limit: 100 };

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }): Cursor => lastPage.nextCursor,
};

/** The endpoints that the generator cannot derive: paged queries and a caller-supplied key. */
export const api = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listJobPages: build.infiniteQuery<JobList, Filter<ListJobsApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/jobs',
        params: { ...queryArg, cursor },
      }),
      providesTags: (data, error, filter) => getJobListTags(data?.pages[0], error, filter),
    }),
    // The console groups orders by stage and rings for any new one, so it needs every page.
    listActiveOrders: build.query<JobList, void>({
      queryFn: async (_arguments, _queryApi, _options, baseQuery) => {
        const list: JobList = { items: [], nextCursor: null };
        do {
          const params = { ...ACTIVE_ORDER_FILTER, cursor: list.nextCursor };
          const { data, error } = await baseQuery({ url: '/jobs', params });
          if (error) return { error };
          const page = data as JobList;
          list.items.push(...page.items);
          list.nextCursor = page.nextCursor;
        } while (list.nextCursor);
        return { data: list };
      },
      providesTags: (list, error) => getJobListTags(list, error, ACTIVE_ORDER_FILTER),
      forceRefetch: isRestoredEntry,
    }),
    listNotificationPages: build.infiniteQuery<
      NotificationList,
      Filter<ListNotificationsApiArg> | void,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/me/notifications',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Notification'],
    }),
    listOwnTripPages: build.infiniteQuery<JobList, Filter<ListOwnTripsApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/me/driver/trips',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Earnings'],
    }),
    listMessagePages: build.infiniteQuery<MessageList, Filter<ListMessagesApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...filter }, pageParam: cursor }) => ({
        url: `/jobs/${encodeURIComponent(id)}/messages`,
        params: { ...filter, cursor },
      }),
      providesTags: (_data, _error, { id }) => [{ type: 'Message', id }, 'Live'],
    }),
    listRestaurantPages: build.infiniteQuery<RestaurantList, Filter<ListRestaurantsApiArg>, Cursor>(
      {
        infiniteQueryOptions,
        query: ({ queryArg, pageParam: cursor }) => ({
          url: '/restaurants',
          params: { ...queryArg, cursor },
        }),
        providesTags: ['Restaurant'],
      },
    ),
    listVehiclePages: build.infiniteQuery<VehicleList, Filter<ListVehiclesApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...filter }, pageParam: cursor }) => ({
        url: `/fleets/${id}/vehicles`,
        params: { ...filter, cursor },
      }),
      providesTags: ['Vehicle'],
    }),
    listFleetDriverPages: build.infiniteQuery<
      FleetInviteList,
      Filter<ListFleetDriversApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...filter }, pageParam: cursor }) => ({
        url: `/fleets/${id}/drivers`,
        params: { ...filter, cursor },
      }),
      providesTags: ['FleetDriver'],
    }),
    listFleetTripPages: build.infiniteQuery<JobList, Filter<ListFleetTripsApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...filter }, pageParam: cursor }) => ({
        url: `/fleets/${id}/trips`,
        params: { ...filter, cursor },
      }),
      providesTags: ['Earnings'],
    }),

    // Two messages can have the same text, so only the caller can tell a retry from a new message.
    createKeyedMessage: build.mutation<
      Message,
      { id: string; text: string; idempotencyKey: string }
    >({
      query: ({ id, text, idempotencyKey }) => ({
        url: `/jobs/${encodeURIComponent(id)}/messages`,
        method: 'POST',
        body: { text },
        idempotencyKey,
      }),
      invalidatesTags: (_message, error, { id }) => (error ? [] : [{ type: 'Message', id }]),
    }),
  }),
});

export const {
  useCreateKeyedMessageMutation: useCreateMessageMutation,
  useListActiveOrdersQuery,
  useListFleetDriverPagesInfiniteQuery,
  useListFleetTripPagesInfiniteQuery,
  useListJobPagesInfiniteQuery,
  useListMessagePagesInfiniteQuery,
  useListNotificationPagesInfiniteQuery,
  useListOwnTripPagesInfiniteQuery,
  useListRestaurantPagesInfiniteQuery,
  useListVehiclePagesInfiniteQuery,
} = api;
