import type { Page } from '@docflow/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/client';

export interface PagedList<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

/** A list that only the server holds, a page at a time. Its query key starts with `path`. */
export function usePagedList<Item>(path: string, params: object = {}): PagedList<Item> {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [path, 'pages', params],
      queryFn: async ({ pageParam: cursor, signal }) =>
        (await api.get<Page<Item>>(path, { params: { ...params, cursor }, signal })).data,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
    });
  return {
    items: data?.pages.flatMap((page) => page.items),
    error,
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    refresh: () => refetch(),
  };
}
