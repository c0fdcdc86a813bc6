import {
  coversEverything,
  listDocuments,
  workingSet,
  type DocumentRow,
  type InboxFilters,
} from '@docflow/domain';
import { useMemo } from 'react';
import { orderedDocuments } from '@/lib/documents/ordered';
import { queuedReads } from '@/lib/sync/actions';
import { withReads } from '@/lib/sync/reading';
import { useCache } from '@/stores/cache-store';
import { useQueue } from '@/stores/queue-store';
import { useServerPart, type InboxList } from './use-inbox-list';
import { useToday } from './use-today';

export type { InboxList };

/** The device's rows at once, in the server's order, with the server's own merged in when there are any. */
export function useDocumentList(tab: 'documents' | 'sent', filters: InboxFilters): InboxList<DocumentRow> {
  const { state, priority, overdue, q } = filters;
  const today = useToday();
  const reads = useQueue(queuedReads);
  const local = useCache(({ entries }) => orderedDocuments(entries));
  const sentIsCut = useMemo(() => local.filter((row) => row.sentAt).length >= workingSet.sent, [local]);
  const searching = coversEverything(filters);
  const sentLacks = !sentIsCut ? 'nothing' : priority || overdue ? 'any' : 'older';
  const { extra, describe } = useServerPart<DocumentRow>(
    tab,
    filters,
    searching ? 'any' : tab === 'sent' ? sentLacks : 'nothing',
  );
  const marked = useMemo(() => withReads(local, reads), [local, reads]);
  const rows = useMemo(() => {
    const all = marked.concat(withReads(extra, reads));
    return listDocuments(all, tab, { state, priority, overdue, q }, today);
  }, [marked, extra, reads, tab, state, priority, overdue, q, today]);
  return describe(rows);
}
