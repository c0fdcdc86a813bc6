import { limits, type Notification } from '@docflow/domain';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { queuedReads } from '@/lib/sync/actions';
import { device } from '@/lib/sync/device';
import { currentReads, markNotificationRead, withNotificationRead } from '@/lib/sync/reading';
import { useCache } from '@/stores/cache-store';
import { useQueue } from '@/stores/queue-store';
import { useInFront } from './use-in-front';
import { useAddressLags } from './use-open-in-place';
import { useServerPages } from './use-server-pages';

interface Notifications {
  items: Notification[];
  unread: number;
  loadingMore: boolean;
  loadMore(): void;
}

/** The first page of the list, for code outside React. */
export function currentNotifications(): Notification[] {
  const reads = currentReads();
  return device.cache.getState().notifications.items.map((item) => withNotificationRead(item, reads));
}

export function useNotifications(): Notifications {
  const first = useCache((cache) => cache.notifications);
  const reads = useQueue(queuedReads);
  const [endReached, setEndReached] = useState(false);
  const { rows, loadingMore, loadMore } = useServerPages<Notification>({
    path: '/notifications',
    params: { limit: limits.pageMax },
    enabled: endReached && first.next !== null,
    isLocal: useCallback((id: string) => first.items.some((item) => item.id === id), [first]),
  });
  const { items, unread } = useMemo(() => {
    const confirmed = [...first.items, ...rows];
    const marked = confirmed.filter(({ id, read }) => !read && reads.has(id)).length;
    return {
      items: confirmed.map((item) => withNotificationRead(item, reads)),
      unread: Math.max(0, first.unread - marked),
    };
  }, [first, rows, reads]);
  return {
    items,
    unread,
    loadingMore,
    loadMore: () => {
      setEndReached(true);
      loadMore();
    },
  };
}

/** Reads the notifications about a document or task while it is on screen. Returns whether it is. */
export function useReadNotificationsOf(subjectId: string | undefined): boolean {
  const inFront = useInFront();
  // A row keeps its place through a read mark only once it is in the address.
  const lags = useAddressLags();
  const seen = useIsFocused() && inFront && !lags;
  const items = useCache((cache) => cache.notifications.items);
  useEffect(() => {
    if (seen) items.filter(({ refId }) => refId === subjectId).forEach(markNotificationRead);
  }, [seen, items, subjectId]);
  return seen;
}
