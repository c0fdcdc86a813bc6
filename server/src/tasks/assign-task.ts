import { foldText, forbidden, may, requireNotPast, takeUp, taskInput, taskSchema } from '@docflow/domain';
import { command } from '../api/endpoint';
import { newId } from '../db/ids';
import { beginAction } from '../documents/authorize';
import { announceAssignment, requireAssignee, saveTaskReaders } from './assignment';
import { showTask } from './load';
import { publishTask } from './publish';
import { remindOf } from './reminders';

const linkInput = taskInput.pick({ documentId: true });

export const assignTask = command({
  method: 'POST',
  path: '/tasks',
  summary: 'Assign a task, perhaps linked to a document that one holds',
  status: 201,
  input: taskInput,
  reply: taskSchema,
  async run(call) {
    const { db, actor, outbox, now, today } = call;
    const documentId = linkInput.safeParse(call.raw).data?.documentId;
    const linked = documentId ? await beginAction(call, 'assignTask', documentId) : null;
    if (!may.assignTasks(actor)) throw forbidden('Only a manager can assign a task');
    const input = call.input();
    const departmentId = await requireAssignee(call, input.assigneeId);
    requireNotPast(input.dueDate, { field: 'dueDate', today });

    const id = newId();
    await db
      .insertInto('tasks')
      .values({
        id,
        org_id: actor.orgId,
        title: input.title,
        search_text: foldText(input.title),
        description: input.description ?? '',
        assigner_id: actor.id,
        assignee_id: input.assigneeId,
        department_id: departmentId,
        document_id: documentId ?? null,
        priority: input.priority,
        due_date: input.dueDate,
        state: 'open',
        created_at: now.toISOString(),
      })
      .execute();
    if (linked) {
      takeUp(linked.change, linked.position);
      await saveTaskReaders(call, linked.change);
    }
    const task = await showTask(call, id);
    publishTask(outbox, task);
    announceAssignment(call, task);
    await remindOf(call, [{ ...task, timeZone: actor.org.timeZone }]);
    return task;
  },
  show: showTask,
});
