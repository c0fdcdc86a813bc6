// A fresh sync: the waiting documents in Inbox order, then the recent ones, then the tasks.
import { limits, workingSet, type Changes } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { loadBundles } from '../documents/bundles';
import { isOwnTask, isUnfinished } from '../tasks/list-tasks';
import { loadTaskBundles } from '../tasks/load';
import type { FreshProgress } from './cursor';

const DOCUMENTS_A_PAGE = 1_000;

export const freshStart: FreshProgress = { waiting: { count: 0, after: '' }, recentAfter: '' };

const keptTasks = ({ actor }: Context): ReturnType<typeof sql> => sql`
  (select t.* from tasks t where ${isOwnTask(actor)} and ${isUnfinished} order by due_date, id limit ${workingSet.waiting})
  union all
  (select t.* from tasks t where ${isOwnTask(actor)} and not ${isUnfinished}
    order by coalesce(completed_at, created_at) desc, id limit ${workingSet.finishedTasks})`;

export async function countWaiting({ db, actor }: Context): Promise<Pick<Changes, 'total' | 'partial'>> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (select from inbox where user_id = ${actor.id} limit ${workingSet.waiting + 1}) i`.execute(
    db,
  );
  const count = rows[0]?.count ?? 0;
  return count > workingSet.waiting ? { total: workingSet.waiting, partial: true } : { total: count };
}

async function nextWaiting(
  { db, actor }: Context,
  after: string,
  limit: number,
): Promise<{ id: string; rank: string }[]> {
  const { rows } = await sql<{ id: string; rank: string }>`
    select document_id as id, rank from inbox where user_id = ${actor.id} and rank > ${after}
    order by rank limit ${limit}`.execute(db);
  return rows;
}

async function nextRecent(context: Context, after: string, limit: number): Promise<string[]> {
  const { db, actor } = context;
  const { rows } = await sql<{ id: string }>`
    select document_id as id from (
      (select document_id from sent where user_id = ${actor.id} order by rank limit ${workingSet.sent})
      union (select document_id from reads where user_id = ${actor.id} order by at desc limit ${workingSet.opened})
      union select document_id from (${keptTasks(context)}) t where assignee_id = ${actor.id}
      except (select document_id from inbox where user_id = ${actor.id} order by rank limit ${workingSet.waiting})
    ) recent where document_id > ${after} order by 1 limit ${limit}`.execute(db);
  return rows.map((row) => row.id);
}

/** The next page, and how far that leads; null once all is sent. What changes meanwhile is in the feed. */
export async function pullFresh(
  context: Context,
  progress: FreshProgress,
): Promise<{ changes: Pick<Changes, 'documents' | 'tasks'>; next: FreshProgress | null }> {
  // The first page is one screen of the Inbox, so that it is usable at once on a slow link.
  let room = progress === freshStart ? limits.page : DOCUMENTS_A_PAGE;
  const ids: string[] = [];
  let next: FreshProgress | null = { ...progress };

  if (progress.waiting) {
    const { count, after } = progress.waiting;
    const rows = await nextWaiting(context, after, Math.min(room + 1, workingSet.waiting - count));
    const last = rows.length > room ? rows[room - 1] : undefined;
    next.waiting = last ? { count: count + room, after: last.rank } : null;
    ids.push(...rows.slice(0, room).map((row) => row.id));
    room -= ids.length;
  }
  if (!next.waiting) {
    const recent = await nextRecent(context, progress.recentAfter, room + 1);
    ids.push(...recent.slice(0, room));
    next =
      recent.length > room ? { waiting: null, recentAfter: recent[room - 1] ?? progress.recentAfter } : null;
  }

  const documents = (await loadBundles(context, ids)).filter(({ kept }) => kept).map(({ bundle }) => bundle);
  if (next) return { changes: { documents }, next };
  const { rows } = await sql<{ id: string }>`select id from (${keptTasks(context)}) t`.execute(context.db);
  const tasks = await loadTaskBundles(
    context,
    rows.map((row) => row.id),
  );
  return { changes: { documents, tasks }, next };
}
