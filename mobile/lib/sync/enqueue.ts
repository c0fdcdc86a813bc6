import type { DocumentView, Notification, StateAction, TaskRow } from '@docflow/domain';
import { commentAction, documentAction, notificationRead, taskAction } from './actions';
import type { Subject, TaskProgress } from './actions';
import { subjectOf } from './cache';
import { device } from './device';
import { knownBundle } from './remote';

export async function enqueueComment({ type, id }: Subject, text: string): Promise<void> {
  const bundle = knownBundle(id);
  await device.signedIn().enqueue(commentAction({ type, id }, bundle ? subjectOf(bundle).title : '', text));
}

export async function enqueueDocumentAction(
  document: DocumentView,
  action: StateAction,
  note?: string | null,
): Promise<void> {
  await device.signedIn().enqueue(documentAction(document, action, note));
}

export async function enqueueTaskState(task: TaskRow, state: TaskProgress): Promise<void> {
  await device.signedIn().enqueue(taskAction(task, state));
}

export async function enqueueNotificationRead({ id, read }: Notification): Promise<void> {
  const account = device.signedIn();
  if (read || account.queue.actions.some(({ subject }) => subject.id === id)) return;
  await account.enqueue(notificationRead(id));
}
