import type { TaskRow } from '@docflow/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '@/components/inbox/inbox-row';
import { useMe } from '@/stores/session-store';
import { TaskBadges, TaskStateBadge } from './task-badges';

interface TaskListRowProps {
  task: TaskRow;
  selected: boolean;
}

export const TaskListRow = memo(function TaskListRow({ task, selected }: TaskListRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const mine = useMe().id === task.assigneeId;
  const person = mine ? t('row.from', { name: task.assignerName }) : t('row.to', { name: task.assigneeName });
  return (
    <InboxRow href={`/tasks/${task.id}`} selected={selected} title={task.title} lines={[person]}>
      <TaskStateBadge state={task.state} />
      <TaskBadges task={task} />
    </InboxRow>
  );
});
