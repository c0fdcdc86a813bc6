import type { TaskRow } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDetail } from '@/components/navigation/split-view';
import { ListRow } from '@/components/ui';
import { useMe } from '@/stores/session-store';
import { TaskBadges } from './task-badges';

export function TaskListRow({ task, selected }: { task: TaskRow; selected: boolean }): ReactElement {
  const { t } = useTranslation('tasks');
  const open = useOpenDetail();
  const mine = useMe().id === task.assigneeId;
  return (
    <ListRow
      title={task.title}
      subtitle={mine ? t('row.from', { name: task.assignerName }) : t('row.to', { name: task.assigneeName })}
      selected={selected}
      onPress={() => open(`/tasks/${task.id}`)}
    >
      <TaskBadges task={task} />
    </ListRow>
  );
}
