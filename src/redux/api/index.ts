export { isApiError, type ApiError } from './isApiError';
export {
  api,
  useCreateMessageMutation,
  useListActiveOrdersQuery,
  useListFleetDriverPagesInfiniteQuery,
  useListFleetTripPagesInfiniteQuery,
  useListJobPagesInfiniteQuery,
  useListMessagePagesInfiniteQuery,
  useListNotificationPagesInfiniteQuery,
  useListOwnTripPagesInfiniteQuery,
  useListRestaurantPagesInfiniteQuery,
  useListVehiclePagesInfiniteQuery,
} from './extendedApi';
export * from './generated';
export { usePagedItems } from './usePagedItems';
export { useReceivedAt } from './useReceivedAt';
