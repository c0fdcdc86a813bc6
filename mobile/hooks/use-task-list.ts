import { coversEverything, listTasks, type InboxFilters, type TaskRow } from '@docflow/domain';
import { useMemo } from 'react';
import { tasksIn } from '@/lib/sync/cache';
import { useCache } from '@/stores/cache-store';
import { useMe } from '@/stores/session-store';
import { useServerPart, type InboxList } from './use-inbox-list';
import { useToday } from './use-today';

export function useTaskList(filters: InboxFilters): InboxList<TaskRow> {
  const { state, priority, overdue, q } = filters;
  const { id: userId } = useMe();
  const today = useToday();
  const entries = useCache((cache) => cache.entries);
  const { extra, describe } = useServerPart<TaskRow>(
    'tasks',
    filters,
    coversEverything(filters) ? 'any' : 'nothing',
  );
  const rows = useMemo(
    () => listTasks([...tasksIn(entries), ...extra], userId, { state, priority, overdue, q }, today),
    [entries, extra, userId, state, priority, overdue, q, today],
  );
  return describe(rows);
}
