// What the server gave beyond the synced set: search results, older pages, a document opened from them.
// It is kept in memory only, since sync would not keep a stored copy current.
import type { Page } from '@docflow/domain';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Bundle } from './cache';
import { device } from './device';

export const remote = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
});

/** The start of a list's key. */
export const PAGES = 'pages';

export const bundleKey = (id: string): string[] => ['bundle', id];

export const knownBundle = (id: string): Bundle | undefined =>
  device.cache.getState().entries.get(id)?.bundle ?? remote.getQueryData<Bundle>(bundleKey(id));

device.events.on('synced', () => {
  remote.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void remote.invalidateQueries(undefined, { cancelRefetch: false });
});

// A list's stale copy would otherwise stand in for a recalled document, until the server answers again.
device.events.on('dropped', (ids) => {
  const gone = new Set(ids);
  remote.setQueriesData<InfiniteData<Page<{ id: string }>>>(
    { queryKey: [PAGES] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => !gone.has(id)) })),
      },
  );
});

device.cache.subscribe(({ entries }, before) => {
  if (entries !== before.entries)
    remote.removeQueries({ predicate: ({ queryKey }) => entries.has(queryKey[1] as string) });
});

device.stores.session.subscribe(({ status }, before) => {
  if (status !== before.status) remote.clear();
});
