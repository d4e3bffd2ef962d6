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
import { taggedApi } from './taggedApi';

/** Null requests the first page. */
type Cursor = string | null;

type Filter<Arguments> = Omit<Arguments, 'cursor'>;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }): Cursor => lastPage.nextCursor,
};

/** The endpoints that the generator cannot derive: infinite queries and a caller-supplied key. */
export const api = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listJobPages: build.infiniteQuery<JobList, Filter<ListJobsApiArg>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/jobs',
        params: { ...queryArg, cursor },
      }),
      providesTags: (data, _error, filter) => getJobListTags(data?.pages[0], filter),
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
  useListFleetDriverPagesInfiniteQuery,
  useListFleetTripPagesInfiniteQuery,
  useListJobPagesInfiniteQuery,
  useListMessagePagesInfiniteQuery,
  useListNotificationPagesInfiniteQuery,
  useListOwnTripPagesInfiniteQuery,
  useListRestaurantPagesInfiniteQuery,
  useListVehiclePagesInfiniteQuery,
} = api;
