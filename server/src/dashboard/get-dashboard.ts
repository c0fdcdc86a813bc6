import { dashboardSchema, forbidden, may, type Dashboard } from '@docflow/domain';
import { sql } from 'kysely';
import { query } from '../api/endpoint';
import { isOverseen, isUnfinished } from '../tasks/list-tasks';

const noDocuments: Dashboard['documentsByState'] = {
  in_circulation: 0,
  approved: 0,
  returned: 0,
  completed: 0,
  archived: 0,
};

export const getDashboard = query({
  method: 'GET',
  path: '/dashboard',
  summary: "Count the organization's documents, and the overdue tasks that the caller oversees",
  reply: dashboardSchema,
  async run({ db, actor, today }) {
    if (!may.seeDashboard(actor)) throw forbidden('Only managers and admins have the Dashboard');
    const [states, overdue, pending] = await Promise.all([
      sql<{ state: string; count: number }>`
        select state, sum(count) as count from document_counts where org_id = ${actor.orgId} group by state`.execute(
        db,
      ),
      sql<Dashboard['overdueTasks'][number]>`
        select u.id as "userId", u.display_name as name, count(*) from tasks t join users u on u.id = t.assignee_id
        where ${isOverseen(actor)} and ${isUnfinished} and t.due_date < ${today}
        group by u.id order by count desc, u.search_text, u.id`.execute(db),
      // A document is pending in a department that holds it, or one of whose people does.
      sql<Dashboard['pendingByDepartment'][number]>`
        with held as (
          select department_id, sum(count) as count from document_counts, lateral (
            select distinct coalesce((select department_id from users where id = holder), holder) as department_id
            from unnest(pending_with) holder) holders
          where org_id = ${actor.orgId} group by 1)
        select d.id as "departmentId", d.name, coalesce(count, 0) as count
        from departments d left join held on held.department_id = d.id
        where d.org_id = ${actor.orgId} and d.deleted_at is null order by 3 desc, d.search_text, d.id`.execute(
        db,
      ),
    ]);
    return {
      documentsByState: {
        ...noDocuments,
        ...Object.fromEntries(states.rows.map(({ state, count }) => [state, count])),
      },
      overdueTasks: overdue.rows,
      pendingByDepartment: pending.rows,
    };
  },
});
