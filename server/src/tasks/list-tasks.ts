import {
  coversEverything,
  filter,
  foldText,
  forbidden,
  idField,
  may,
  pageOf,
  pageQuery,
  taskRowSchema,
  unfinishedTaskStates,
  type InboxQuery,
  type Page,
  type TaskRow,
} from '@docflow/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Member } from '../accounts/account';
import { query, type Context } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import { containing, type Statement } from '../db/statements';
import { selectTasks } from './load';

// Written out, so that PostgreSQL can use the index of unfinished tasks.
export const isUnfinished = sql`t.state in (${sql.join(unfinishedTaskStates.map((state) => sql.lit(state)))})`;

export const isOwnTask = (actor: Member): Statement =>
  sql`(t.assignee_id = ${actor.id} or t.assigner_id = ${actor.id})`;

/** The domain's `overseesDepartment`, for someone who may assign tasks. */
export const isOverseen = (actor: Member): Statement =>
  may.administer(actor)
    ? sql`t.org_id = ${actor.orgId}`
    : sql`t.org_id = ${actor.orgId} and t.department_id = ${actor.departmentId}`;

async function listTasks(
  context: Context,
  { limit, cursor }: Pick<InboxQuery, 'limit' | 'cursor'>,
  conditions: (Statement | false | '' | undefined)[],
): Promise<Page<TaskRow>> {
  const key = sql`(to_char(t.due_date, 'YYYY-MM-DD') || t.id)`;
  const after = keyAfter(cursor, /^\d{4}-[\w-]+$/);
  const where = sql.join([...conditions, after && sql`${key} > ${after}`].filter(Boolean), sql` and `);
  const rows = await selectTasks(context, sql`where ${where} order by t.due_date, t.id limit ${limit + 1}`);
  return pageFrom(
    rows,
    limit,
    (task) => task.dueDate + task.id,
    (task) => task,
  );
}

/** The Inbox's Tasks tab. */
export function listOwnTasks(context: Context, input: InboxQuery): Promise<Page<TaskRow>> {
  const { state, priority, overdue } = input;
  const needle = foldText(input.q ?? '');
  return listTasks(context, input, [
    isOwnTask(context.actor),
    (overdue || !coversEverything(input)) && isUnfinished,
    state && sql`t.state = ${state}`,
    priority && sql`t.priority = ${priority}`,
    overdue && sql`t.due_date < ${context.today}`,
    needle && sql`t.search_text like ${containing(needle)}`,
  ]);
}

export const listOverseenTasks = query({
  method: 'GET',
  path: '/tasks',
  summary:
    "List the unfinished tasks of a manager's department, or for an admin of every one; soonest due first",
  input: pageQuery.extend({
    assigneeId: filter(idField()),
    overdue: filter(z.stringbool()),
    needsReassignment: filter(z.stringbool()),
  }),
  reply: pageOf(taskRowSchema),
  async run(call) {
    if (!may.assignTasks(call.actor)) throw forbidden("Only a manager can list a department's tasks");
    const input = call.input();
    return listTasks(call, input, [
      isOverseen(call.actor),
      isUnfinished,
      input.assigneeId && sql`t.assignee_id = ${input.assigneeId}`,
      input.overdue && sql`t.due_date < ${call.today}`,
      input.needsReassignment && sql`not u.active`,
    ]);
  },
});
