import {
  isTaskOverdue,
  notFound,
  overseesDepartment,
  seesTask,
  taskMovedOn,
  taskRefusal,
  unfinishedTaskStates,
  type Attachment,
  type StoredFile,
  type TaskAction,
  type TaskBundle,
  type TaskRow,
  type TaskView,
} from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { loadThreads } from '../comments/threads';
import type { Statement } from '../db/statements';

/** Reads tasks `t`, with their assignees `u`, under the given clauses. The caller checks who may see them. */
export async function selectTasks({ db, today }: Context, clauses: Statement): Promise<TaskRow[]> {
  const { rows } = await sql<Omit<TaskRow, 'overdue'>>`
    select t.id, t.org_id as "orgId", t.title, t.description, t.assigner_id as "assignerId",
      (select display_name from users where id = t.assigner_id) as "assignerName",
      t.assignee_id as "assigneeId", u.display_name as "assigneeName", t.department_id as "departmentId",
      t.document_id as "documentId", t.priority, t.due_date as "dueDate", t.state, t.created_at as "createdAt",
      t.completed_at as "completedAt", not u.active and t.state = any(${unfinishedTaskStates}) as "needsReassignment"
    from tasks t join users u on u.id = t.assignee_id ${clauses}`.execute(db);
  return rows.map((task) => ({ ...task, overdue: isTaskOverdue(task, today) }));
}

function viewTaskFile(file: StoredFile, task: TaskRow, { actor }: Context): Attachment {
  const { id, fileName, mimeType, sizeBytes, sha256, uploadedBy, uploadedAt } = file;
  return {
    ...{ id, documentId: null, taskId: task.id, fileName, mimeType, sizeBytes, sha256, storagePath: id },
    ...{ uploadedBy, uploadedAt, afterApproval: false, sentByDefault: false },
    removable: uploadedBy === actor.id && unfinishedTaskStates.includes(task.state),
  };
}

/** Those of the tasks that the actor may see. */
export async function loadTasks(context: Context, ids: string[]): Promise<TaskView[]> {
  if (ids.length === 0) return [];
  const tasks = await selectTasks(context, sql`where t.id = any(${ids})`);
  const files = await context.db
    .selectFrom('attachments')
    .select(['task_id', 'data'])
    .where('task_id', '=', sql<string>`any(${ids})`)
    .orderBy('seq')
    .execute();
  const views = new Map<string | null, TaskView>();
  for (const task of tasks)
    if (seesTask(task, context.actor)) views.set(task.id, { ...task, attachments: [] });
  for (const { task_id, data } of files) {
    const task = views.get(task_id);
    task?.attachments.push(viewTaskFile(data, task, context));
  }
  return [...views.values()];
}

export async function showTask(context: Context, id: string): Promise<TaskView> {
  const [task] = await loadTasks(context, [id]);
  if (!task) throw notFound();
  return task;
}

export async function loadTaskBundles(context: Context, ids: string[]): Promise<TaskBundle[]> {
  const tasks = await loadTasks(context, ids);
  if (tasks.length === 0) return [];
  const threadOf = await loadThreads(context, ids);
  return tasks.map((task) => ({ task, ...threadOf(task.id) }));
}

const assigneeActions: TaskAction[] = ['in_progress', 'done'];

/** Locks a task and refuses any of the actions that the actor cannot take. */
export async function beginTaskAction(
  context: Context,
  actions: TaskAction[],
  id: string,
): Promise<TaskView> {
  const { db, actor } = context;
  const locked = await db
    .selectFrom('tasks')
    .select('former_assignee_ids')
    .select(
      sql<(string | null)[]>`array(select department_id::text from users
        where id = any(former_assignee_ids) and org_id = ${actor.orgId})`.as('formerDepartments'),
    )
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const [task] = await loadTasks(context, [id]);
  // What a former assignee or their manager queued before a reassignment is overtaken, which is no secret from them.
  const overtaken = locked?.former_assignee_ids.includes(actor.id) && task?.assigneeId !== actor.id;
  const oversaw = locked?.formerDepartments.some((department) => overseesDepartment(actor, department));
  if (!task) throw overtaken || oversaw ? taskMovedOn() : notFound();
  for (const action of actions) {
    if (overtaken && assigneeActions.includes(action)) throw taskMovedOn();
    const refusal = taskRefusal(action, task, actor);
    if (refusal) throw refusal;
  }
  return task;
}
