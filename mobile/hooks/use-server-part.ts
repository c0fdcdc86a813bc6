import { limits, type InboxFilters, type InboxTab } from '@docflow/domain';
import { useCallback, useState } from 'react';
import { useCache } from '@/stores/cache-store';
import { useSync } from '@/stores/sync-store';
import { useServerPages } from './use-server-pages';

export interface InboxList<Row> {
  rows: Row[];
  /** There is nothing to show yet, and an answer is on its way. */
  loading: boolean;
  /** The server may have more, but cannot be asked. */
  cutOff: boolean;
  /** Some rows are from an earlier answer of the server, and not on the device. */
  hasServerRows: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** What the server may have that the device lacks: nothing, rows past the end, or rows anywhere. */
export type Lacking = 'nothing' | 'older' | 'any';

interface ServerPart<Row> {
  extra: Row[];
  describe(rows: Row[]): InboxList<Row>;
}

/** The server's share of an Inbox tab, asked for only when the device cannot have it all. */
export function useServerPart<Row extends { id: string }>(
  tab: InboxTab,
  { state, priority, overdue, q }: InboxFilters,
  lacking: Lacking,
  hidden: boolean,
): ServerPart<Row> {
  const entries = useCache((cache) => cache.entries);
  const partial = useCache((cache) => cache.partial);
  const filling = useCache((cache) => cache.opening || cache.fresh !== null || cache.lastSyncAt === null);
  const reachable = useSync(({ online, failing }) => online && !(failing && filling));
  const [endReached, setEndReached] = useState(false);
  const incomplete = partial || lacking !== 'nothing';
  const pages = useServerPages<Row>({
    path: '/inbox',
    params: { tab, state, priority, overdue: overdue || undefined, q: q?.trim(), limit: limits.pageMax },
    enabled: partial || lacking === 'any' || (incomplete && endReached),
    hidden,
    isLocal: useCallback((id: string) => entries.has(id), [entries]),
  });
  return {
    extra: pages.rows,
    describe: (rows) => ({
      rows,
      loading: rows.length === 0 && reachable && (filling || pages.waiting),
      cutOff: pages.failed || (!reachable && (incomplete || filling)),
      hasServerRows: pages.rows.length > 0,
      loadingMore: pages.loadingMore,
      loadMore: () => {
        if (!incomplete) return;
        setEndReached(true);
        pages.loadMore();
      },
    }),
  };
}
