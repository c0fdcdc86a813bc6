import type { Page } from '@docflow/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '@/lib/api/client';
import { PAGES, remote } from '@/lib/sync/remote';
import { useSettled } from './use-settled';

interface Request {
  path: string;
  params: object;
  enabled: boolean;
  /** A list that is out of view keeps its rows, and asks for nothing. */
  hidden?: boolean;
  /** Whether the device has this row anyway. */
  isLocal(id: string): boolean;
}

interface ServerPages<Row> {
  /** Those that the device does not have. */
  rows: Row[];
  waiting: boolean;
  failed: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** The part of a list that only the server has. */
export function useServerPages<Row extends { id: string }>({
  path,
  params,
  enabled,
  hidden,
  isLocal,
}: Request): ServerPages<Row> {
  const wanted = JSON.stringify(params);
  const asked = useSettled(wanted);

  const settled = enabled && asked === wanted;
  const asks = settled && !hidden;
  const { data, isError, isFetching, isPlaceholderData, isFetchingNextPage, hasNextPage, fetchNextPage } =
    useInfiniteQuery(
      {
        queryKey: [PAGES, path, asked],
        queryFn: async ({ pageParam, signal }) => {
          const query = { ...(JSON.parse(asked) as object), cursor: pageParam };
          return (await api.get<Page<Row>>(path, { params: query, signal })).data;
        },
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.next ?? undefined,
        placeholderData: keepPreviousData,
        enabled: asks,
      },
      remote,
    );
  const canLoad = asks && hasNextPage && !isFetching;

  // A page that adds no row leaves the list's end where it is, so nothing else would ask for the next.
  const [seeking, setSeeking] = useState<string>();
  const nothingNew = data?.pages.at(-1)?.items.every(({ id }) => isLocal(id));
  const seekOn = seeking === wanted && canLoad && !isError && nothingNew;
  const pageCount = data?.pages.length;
  useEffect(() => {
    if (seekOn) void fetchNextPage();
  }, [seekOn, pageCount, fetchNextPage]);

  const rows = useMemo(() => {
    const all = enabled ? (data?.pages.flatMap((page) => page.items) ?? []) : [];
    return [...new Map(all.filter(({ id }) => !isLocal(id)).map((row) => [row.id, row])).values()];
  }, [enabled, data, isLocal]);
  return {
    rows,
    waiting: enabled && (!settled || isPlaceholderData || (!data && !isError)),
    failed: enabled && isError,
    loadingMore: isFetchingNextPage,
    loadMore: () => {
      setSeeking(wanted);
      if (canLoad) void fetchNextPage();
    },
  };
}
