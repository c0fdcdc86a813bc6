import type { TaskBundle, TaskView } from '@docflow/domain';
import { useMemo } from 'react';
import { previewTask } from '@/lib/sync/actions';
import { useBundle, type Detail } from './use-bundle';
import { useReadNotificationsOf } from './use-notifications';

interface TaskDetail extends Detail<TaskBundle> {
  /** With the queued state changes laid over it; for choosing the next buttons. */
  preview: TaskView | undefined;
}

export function useTask(id: string): TaskDetail {
  const detail = useBundle<TaskBundle>('task', id);
  const { bundle, pending } = detail;
  const preview = useMemo(() => bundle && previewTask(bundle.task, pending), [bundle, pending]);
  return { ...detail, preview };
}

export function useMarkTaskOpened(task: TaskView | undefined): void {
  useReadNotificationsOf(task?.id);
}
