import type { TaskRow } from '@docflow/domain';
import type { Outbox } from '../api/outbox';
import type { Transaction } from '../api/transaction';
import { subjects } from '../sync/feed';

/** Tells the devices that keep a task: its assignee's and its assigner's. */
export function publishTask(outbox: Outbox, task: Pick<TaskRow, 'id' | 'assigneeId' | 'assignerId'>): void {
  for (const audience of [task.assigneeId, task.assignerId])
    outbox.publish({ audience, subject: subjects.task(task.id) });
}

/** After a user's name or `active` has changed, since their tasks show both. */
export async function publishTasksOf({ db, outbox }: Transaction, userId: string): Promise<void> {
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'assignee_id as assigneeId', 'assigner_id as assignerId'])
    .where((eb) => eb.or([eb('assignee_id', '=', userId), eb('assigner_id', '=', userId)]))
    .execute();
  for (const task of tasks) publishTask(outbox, task);
}
