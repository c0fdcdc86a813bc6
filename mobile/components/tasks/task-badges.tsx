import { isTaskOverdue, unfinishedTaskStates, type TaskRow, type TaskState } from '@docflow/domain';
import type { ReactElement } from 'react';
import { DueBadge } from '@/components/documents/due-badge';
import { PriorityBadge } from '@/components/documents/priority-badge';
import { PendingMark } from '@/components/sync/pending-mark';
import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';
import { phrase } from '@/lib/i18n/phrases';

const tones: Record<TaskState, Tone> = {
  open: 'accent',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export function TaskStateBadge({ state }: { state: TaskState }): ReactElement {
  return <Badge label={phrase(`tasks:state.${state}`)} tone={tones[state]} />;
}

/** Whatever calls for attention, to go inside a wrapping row. */
export function TaskBadges({ task }: { task: TaskRow }): ReactElement {
  const today = useToday();
  return (
    <>
      {task.needsReassignment && (
        <Badge label={phrase('tasks:needsReassignment')} tone="warning" icon="person-off" />
      )}
      {unfinishedTaskStates.includes(task.state) && (
        <DueBadge date={task.dueDate} overdue={isTaskOverdue(task, today)} />
      )}
      <PriorityBadge priority={task.priority} />
      <PendingMark subjectId={task.id} />
    </>
  );
}
