import type { TaskBundle, TaskView } from '@docflow/domain';
import { previewTask } from '@/lib/sync/actions';
import { useQueue } from '@/stores/queue-store';
import { useBundle, type Detail } from './use-bundle';
import { useReadNotificationsOf } from './use-notifications';
import { waitingOn } from './use-queue';

interface TaskDetail extends Detail<TaskBundle> {
  /** With the queued state changes laid over it; for choosing the next buttons. */
  preview: TaskView | undefined;
}

export function useTask(id: string): TaskDetail {
  const detail = useBundle<TaskBundle>('task', id);
  const { bundle } = detail;
  const preview = useQueue((actions) => bundle && previewTask(bundle.task, waitingOn(actions, id)));
  return { ...detail, preview };
}

export function useMarkTaskOpened(task: TaskView | undefined): void {
  useReadNotificationsOf(task?.id);
}
