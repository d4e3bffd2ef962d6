import { useListNotificationPagesInfiniteQuery } from '../../redux/api';

export function useUnreadCount(): number {
  return useListNotificationPagesInfiniteQuery(
    {},
    {
      selectFromResult: ({ data }) => ({ unreadCount: data?.pages[0]?.unreadCount ?? 0 }),
    },
  ).unreadCount;
}
