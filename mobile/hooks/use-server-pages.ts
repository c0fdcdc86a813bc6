import type { Page } from '@docflow/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '@/lib/api/client';
import { remote, useDrops } from '@/lib/sync/remote';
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
  const list = useInfiniteQuery(
    {
      queryKey: ['pages', path, asked],
      queryFn: async ({ pageParam, signal }) => {
        const query = { ...(JSON.parse(asked) as object), cursor: pageParam };
        const drops = useDrops.getState().count;
        return { ...(await api.get<Page<Row>>(path, { params: query, signal })).data, drops };
      },
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next ?? undefined,
      placeholderData: keepPreviousData,
      enabled: asks,
    },
    remote,
  );
  const { data, isError, isFetching, fetchNextPage, refetch } = list;
  const canAsk = asks && !isFetching;
  const canLoad = canAsk && list.hasNextPage;

  // A page that failed or adds no row leaves the list's end where it is, so nothing else would ask for the next.
  const [seeking, setSeeking] = useState<{ wanted: string; pageCount: number | undefined }>();
  const pageCount = data?.pages.length;
  const nothingNew =
    pageCount === seeking?.pageCount || data?.pages.at(-1)?.items.every(({ id }) => isLocal(id));
  const seekOn = seeking?.wanted === wanted && canLoad && !isError && nothingNew;
  useEffect(() => {
    if (seekOn) void fetchNextPage();
  }, [seekOn, pageCount, fetchNextPage]);

  const droppedAt = useDrops(({ at }) => at);
  const { rows, outdated } = useMemo(() => {
    const pages = enabled ? (data?.pages ?? []) : [];
    // What has left the device since a page was asked for may have been recalled.
    const current = pages.map(({ items, drops }) =>
      items.filter(({ id }) => (droppedAt.get(id) ?? 0) <= drops),
    );
    const lacking = current.flat().filter(({ id }) => !isLocal(id));
    return {
      rows: [...new Map(lacking.map((row) => [row.id, row])).values()],
      outdated: pages.some(({ items }, at) => items.length !== current[at]?.length),
    };
  }, [enabled, data, droppedAt, isLocal]);
  const asksAgain = outdated && canAsk && !isError;
  useEffect(() => {
    if (asksAgain) void refetch();
  }, [asksAgain, refetch]);

  return {
    rows,
    waiting: enabled && (!settled || list.isPlaceholderData || ((!data || outdated) && !isError)),
    failed: enabled && isError,
    loadingMore: list.isFetchingNextPage,
    loadMore: () => {
      setSeeking({ wanted, pageCount });
      // Seeking stops at a failure, so that only the user tries again.
      if (canLoad && isError) void fetchNextPage();
    },
  };
}
