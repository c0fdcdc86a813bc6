import { isReminderDue, type TaskRow } from '@docflow/domain';
import { sql } from 'kysely';
import type { Services } from '../api/services';
import { transact, type Transaction } from '../api/transaction';
import { isUnfinished } from './list-tasks';

type Candidate = Pick<TaskRow, 'id' | 'dueDate'> & { timeZone: string };

const TASKS_A_WRITE = 200;

const pair = sql`(t.assignee_id || ' ' || to_char(t.due_date, 'YYYY-MM-DD'))`;
const awaitsReminder = sql`${isUnfinished} and ${pair} <> all(t.reminded)
  and exists (select from members where audience = t.assignee_id)`;

/** Reminds the assignees of those tasks whose time has come. The row's own mark makes it once only. */
export async function remindOf({ db, outbox, now }: Transaction, candidates: Candidate[]): Promise<void> {
  const due = candidates.filter((task) => isReminderDue(task.dueDate, task.timeZone, now));
  if (due.length === 0) return;
  const { rows } = await sql<{ audience: string; refId: string; title: string }>`
    update tasks t set reminded = reminded || ${pair}
    from unnest(${due.map((task) => task.id)}::text[], ${due.map((task) => task.dueDate)}::date[]) seen(id, due_date)
    where t.id = seen.id and t.due_date = seen.due_date and ${awaitsReminder}
    returning t.assignee_id as audience, t.id as "refId", t.title`.execute(db);
  for (const row of rows) outbox.notify({ ...row, kind: 'task_due' });
}

/** Makes every reminder that is due, those missed during downtime included. */
export async function sendReminders(services: Services): Promise<void> {
  // No zone's tomorrow is later than two days after the date in UTC.
  const { rows } = await sql<Candidate>`
    select t.id, t.due_date as "dueDate", o.time_zone as "timeZone" from tasks t join organizations o on o.id = t.org_id
    where t.due_date <= ${services.clock().toISOString().slice(0, 10)}::date + 2
      and ${awaitsReminder}`.execute(services.db);
  while (rows.length > 0) {
    const batch = rows.splice(0, TASKS_A_WRITE);
    await transact(services, { turns: ['reminders'] }, (transaction) => remindOf(transaction, batch));
  }
}
