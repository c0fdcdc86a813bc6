import {
  byDocumentOrder,
  coversEverything,
  listDocuments,
  listTasks,
  workingSet,
  type DocumentRow,
  type InboxFilters,
  type InboxTab,
  type TaskRow,
} from '@docflow/domain';
import { useMemo } from 'react';
import { orderedDocuments } from '@/lib/documents/ordered';
import { queuedReads } from '@/lib/sync/actions';
import { tasksIn } from '@/lib/sync/cache';
import { withReads } from '@/lib/sync/reading';
import { useCache } from '@/stores/cache-store';
import { useQueue } from '@/stores/queue-store';
import { useMe } from '@/stores/session-store';
import { useServerPart, type InboxList, type Lacking } from './use-server-part';
import { useToday } from './use-today';

export type InboxItem = DocumentRow | TaskRow;

export const isTask = (row: InboxItem): row is TaskRow => 'assigneeId' in row;

function lackingFrom(filters: InboxFilters, sentIsCut: boolean): Lacking {
  if (coversEverything(filters)) return 'any';
  if (!sentIsCut) return 'nothing';
  return filters.priority || filters.overdue ? 'any' : 'older';
}

export interface Showing {
  openId?: string;
  hidden?: boolean;
}

/** The device's rows at once, in the server's order, with the server's own merged in when there are any. */
export function useInboxList(tab: 'tasks', filters: InboxFilters): InboxList<TaskRow>;
export function useInboxList(tab: InboxTab, filters: InboxFilters, showing: Showing): InboxList<InboxItem>;
export function useInboxList(
  tab: InboxTab,
  filters: InboxFilters,
  { openId, hidden = false }: Showing = {},
): InboxList<InboxItem> {
  const { state, priority, overdue, q } = filters;
  const { id: userId } = useMe();
  const today = useToday();
  const reads = useQueue(queuedReads);
  const entries = useCache((cache) => cache.entries);
  const opening = useCache((cache) => cache.opening);
  const staying = opening && openId;
  const documents = useMemo(() => {
    const stored = tab === 'tasks' ? [] : orderedDocuments(entries);
    const marked = withReads(stored, reads);
    // A read mark can move a row past the front's last one, where its neighbours are not known yet.
    const last = opening && stored.at(-1);
    return last ? marked.filter((row) => row.id === staying || byDocumentOrder(row, last) <= 0) : marked;
  }, [tab, entries, reads, opening, staying]);
  const tasks = useMemo(() => (tab === 'tasks' ? tasksIn(entries) : []), [tab, entries]);
  const sentIsCut = useMemo(
    () => tab === 'sent' && documents.filter((row) => row.sentAt).length >= workingSet.sent,
    [tab, documents],
  );
  const { extra, describe } = useServerPart<InboxItem>(tab, filters, lackingFrom(filters, sentIsCut), hidden);
  const rows = useMemo(() => {
    const wanted = { state, priority, overdue, q };
    if (tab === 'tasks') return listTasks([...tasks, ...extra.filter(isTask)], userId, wanted, today);
    const found = extra.filter((row): row is DocumentRow => !isTask(row));
    return listDocuments(documents.concat(withReads(found, reads)), tab, wanted, today);
  }, [documents, tasks, extra, reads, userId, tab, state, priority, overdue, q, today]);
  return describe(rows);
}
