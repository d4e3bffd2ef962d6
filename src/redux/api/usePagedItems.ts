import { useMemo } from 'react';

type InfiniteQuery<Item> = {
  data?: { pages: { items: Item[] }[] };
  currentData?: { pages: { items: Item[] }[] };
  isError: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
};

type PagedItems<Item> = {
  items: Item[] | undefined;
  isError: boolean;
  isLoadingMore: boolean;
  isLoadMoreError: boolean;
  onLoadMore: () => void;
  onRefresh: () => Promise<unknown>;
};

/**
 * Converts an infinite query to the props of `PagedList`. After the arguments change, the previous
 * items, if any, remain until the new request ends.
 */
export function usePagedItems<Item>(query: InfiniteQuery<Item>): PagedItems<Item> {
  const showsPreviousItems = !query.isError && Boolean(query.data?.pages[0]?.items.length);
  const data = showsPreviousItems ? query.data : query.currentData;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    items,
    isError: query.isError,
    isLoadingMore: query.isFetchingNextPage,
    isLoadMoreError: query.isFetchNextPageError,
    onRefresh: query.refetch,
    onLoadMore: () => {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
