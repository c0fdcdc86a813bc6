import {
  conflict,
  forbidden,
  positionOf,
  requireNotPast,
  taskChangeInput,
  taskSchema,
  type TaskAction,
  type TaskChangeInput,
  type TaskRow,
} from '@docflow/domain';
import { sql, type Updateable } from 'kysely';
import type { Member } from '../accounts/account';
import { command, type CommandCall } from '../api/endpoint';
import type { Tables } from '../db/tables';
import { lockDocument } from '../documents/load';
import { beginChange } from '../documents/save';
import { announceAssignment, requireAssignee, saveTaskReaders } from './assignment';
import { beginTaskAction, selectTasks, showTask } from './load';
import { publishTask } from './publish';
import { remindOf } from './reminders';

/** What a body asks for, read before it is validated, since a refusal of the action comes first. */
function actionsIn(body: unknown): TaskAction[] {
  const { state, assigneeId, dueDate } = (body ?? {}) as Record<string, unknown>;
  const asked: [TaskAction, boolean][] = [
    ['in_progress', state === 'in_progress'],
    ['done', state === 'done'],
    ['cancel', state === 'cancelled'],
    ['reassign', assigneeId !== undefined],
    ['reschedule', dueDate !== undefined],
  ];
  return asked.filter(([, isAsked]) => isAsked).map(([action]) => action);
}

async function changesFor(
  call: CommandCall<Member, TaskChangeInput>,
  task: TaskRow,
): Promise<Updateable<Tables['tasks']>> {
  const { state, assigneeId = task.assigneeId, dueDate = task.dueDate } = call.input();
  const reassigned = assigneeId !== task.assigneeId;
  if (state === 'open' && !reassigned && task.state !== 'open')
    throw conflict('wrong_state', 'A task becomes open again only by being reassigned');
  const department_id = reassigned ? await requireAssignee(call, assigneeId) : task.departmentId;
  requireNotPast(dueDate, { field: 'dueDate', today: call.today, saved: task.dueDate });
  const next = reassigned && state !== 'cancelled' ? 'open' : (state ?? task.state);
  const finishing = next === 'done' && task.state !== 'done';
  return {
    state: next,
    assignee_id: assigneeId,
    department_id,
    due_date: dueDate,
    completed_at: finishing ? call.now.toISOString() : task.completedAt,
  };
}

/** Moves the reading of a linked document along with its task. */
async function relink(call: CommandCall, documentId: string, after: TaskRow): Promise<void> {
  const loaded = await lockDocument(call, documentId);
  // Otherwise an admin could read any linked document by taking over its task.
  if (
    after.assigneeId === call.actor.id &&
    after.state !== 'cancelled' &&
    !positionOf(loaded.record, call.actor)
  )
    throw forbidden('You cannot take over a task whose document you may not read');
  await saveTaskReaders(call, beginChange(call, loaded));
}

export const changeTask = command({
  method: 'PATCH',
  path: '/tasks/:id',
  summary: 'Start, finish, cancel, reassign or reschedule a task',
  input: taskChangeInput,
  reply: taskSchema,
  queueable: (body) => !actionsIn(body).some((action) => action === 'reassign' || action === 'reschedule'),
  async run(call) {
    const { db, actor, outbox, id } = call;
    const before = await beginTaskAction(call, actionsIn(call.raw), id);
    const changes = await changesFor(call, before);
    const reassigned = changes.assignee_id !== before.assigneeId;
    await db
      .updateTable('tasks')
      .set(changes)
      .$if(reassigned, (qb) => qb.set({ former_assignee_ids: sql`former_assignee_ids || assignee_id::text` }))
      .where('id', '=', id)
      .execute();

    const [after = before] = await selectTasks(call, sql`where t.id = ${id}`);
    if (after.documentId && (reassigned || after.state === 'cancelled'))
      await relink(call, after.documentId, after);
    publishTask(outbox, before);
    publishTask(outbox, after);
    if (reassigned) announceAssignment(call, after);
    await remindOf(call, [{ ...after, timeZone: actor.org.timeZone }]);
    return { ...after, attachments: before.attachments };
  },
  show: showTask,
});
