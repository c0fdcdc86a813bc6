// What assigning and reassigning share.
import { forbidden, invalid, overseesDepartment, type Change, type TaskRow } from '@docflow/domain';
import type { CommandCall } from '../api/endpoint';
import { saveChange } from '../documents/save';

/** The assignee's department, if the actor may give this person work. */
export async function requireAssignee(
  { db, actor }: CommandCall,
  assigneeId: string,
): Promise<string | null> {
  const assignee = await db
    .selectFrom('users')
    .select('department_id')
    .where('id', '=', assigneeId)
    .where('org_id', '=', actor.orgId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!assignee) throw invalid('assigneeId', 'The assignee is not an active user of your organization');
  if (!overseesDepartment(actor, assignee.department_id))
    throw forbidden('A manager assigns tasks only within their own department');
  return assignee.department_id;
}

export function announceAssignment({ actor, outbox }: CommandCall, task: TaskRow): void {
  const { assigneeId: audience, id: refId, title } = task;
  outbox.notify({
    audience,
    kind: 'task_assigned',
    refId,
    title,
    fromName: actor.displayName,
    except: actor.id,
  });
}

/** Lets the assignees of a locked document's tasks read it, and nobody who has ceased to be one. */
export async function saveTaskReaders(call: CommandCall, change: Change): Promise<void> {
  const readers = await call.db
    .selectFrom('tasks')
    .select('assignee_id')
    .distinct()
    .where('document_id', '=', change.record.facts.id)
    .where('org_id', '=', call.actor.orgId)
    .where('state', '!=', 'cancelled')
    .execute();
  change.editCustody({ taskReaders: readers.map((task) => task.assignee_id) });
  await saveChange(call, change);
}
