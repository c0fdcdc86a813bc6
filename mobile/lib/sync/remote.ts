// What the server gave beyond the synced set: search results, older pages, a document opened from them.
// It is kept in memory only, since sync would not keep a stored copy current.
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Bundle } from './cache';
import { device } from './device';

export const remote = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
});

export const bundleKey = (id: string): string[] => ['bundle', id];

export const knownBundle = (id: string): Bundle | undefined =>
  device.cache.getState().entries.get(id)?.bundle ?? remote.getQueryData<Bundle>(bundleKey(id));

device.events.on('synced', () => {
  remote.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void remote.invalidateQueries(undefined, { cancelRefetch: false });
});

/** How often documents or tasks have left the device, and at which count each one last did. */
export const useDrops = create(() => ({ count: 0, at: new Map<string, number>() }));

device.events.on('dropped', (ids) => {
  useDrops.setState(({ count, at }) => ({
    count: count + 1,
    at: new Map([...at, ...ids.map((id) => [id, count + 1] as const)]),
  }));
});

device.cache.subscribe(({ entries }, before) => {
  if (entries !== before.entries)
    remote.removeQueries({ predicate: ({ queryKey }) => entries.has(queryKey[1] as string) });
});

device.stores.session.subscribe(({ status }, before) => {
  if (status !== before.status) remote.clear();
});
