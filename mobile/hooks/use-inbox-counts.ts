import { listTasks } from '@docflow/domain';
import { useMemo } from 'react';
import { orderedDocuments } from '@/lib/documents/ordered';
import { queuedReads } from '@/lib/sync/actions';
import { emptyCache, tasksIn } from '@/lib/sync/cache';
import { withRead } from '@/lib/sync/reading';
import { useCache } from '@/stores/cache-store';
import { useQueue } from '@/stores/queue-store';
import { useMe } from '@/stores/session-store';
import { useToday } from './use-today';

/** Zero until the whole cache has been read. */
export function useInboxCounts(): { unreadDocuments: number; openTasks: number } {
  const { id: userId } = useMe();
  const today = useToday();
  const reads = useQueue(queuedReads);
  const entries = useCache((cache) => (cache.opening ? emptyCache : cache).entries);
  return useMemo(
    () => ({
      unreadDocuments: orderedDocuments(entries).filter((row) => row.waiting && withRead(row, reads).unread)
        .length,
      openTasks: listTasks(tasksIn(entries), userId, {}, today).length,
    }),
    [entries, reads, userId, today],
  );
}
