import type { TaskRow } from '@docflow/domain';
import { memo, type ReactElement } from 'react';
import { InboxRow } from '@/components/inbox/inbox-row';
import { phrase } from '@/lib/i18n/phrases';
import { useMe } from '@/stores/session-store';
import { TaskBadges, TaskStateBadge } from './task-badges';

interface TaskListRowProps {
  task: TaskRow;
  selected: boolean;
}

export const TaskListRow = memo(function TaskListRow({ task, selected }: TaskListRowProps): ReactElement {
  const mine = useMe().id === task.assigneeId;
  const person = mine
    ? phrase('tasks:row.from', { name: task.assignerName })
    : phrase('tasks:row.to', { name: task.assigneeName });
  return (
    <InboxRow
      href={{ pathname: '/tasks/[id]', params: { id: task.id } }}
      selected={selected}
      title={task.title}
      lines={[person]}
    >
      <TaskStateBadge state={task.state} />
      <TaskBadges task={task} />
    </InboxRow>
  );
});
