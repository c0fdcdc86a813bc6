// The `inbox` table repeats the domain's `waiting`, `unread` and `dueOn` in SQL, so that a page costs a page.
import { NO_DEADLINE } from '@docflow/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { rowsOf, type Statement } from '../db/statements';

const LAST_INSTANT = 10 ** 14 - 1;

/** Sorts newest first, then by id. */
export const recencyRank = (at: string, documentId: string): string =>
  String(LAST_INSTANT - Date.parse(at)).padStart(14, '0') + documentId;

/** A rank sorts as the Documents tab does: `0` when unread or else `1`, the deadline, then recency. */
export const watchedRank = (dueOn: string | null, movedAt: string, documentId: string): string =>
  `1${dueOn ?? NO_DEADLINE}${recencyRank(movedAt, documentId)}`;

export function readRank(rank: string): { unread: boolean; dueOn: string | null } {
  const due = rank.slice(1, 11);
  return { unread: rank[0] === '0', dueOn: due === NO_DEADLINE ? null : due };
}

/** The rows that should exist, from pairs of an `access` row `a` and a `members` row `m`. */
const wanted = (pairs: Statement): Statement => sql`
  select document_id, user_id,
    case when revision > seen then '0' else '1' end || coalesce(due, substr(watched, 2, 10)) || substr(watched, 12) as rank
  from (
    select a.document_id, m.user_id, bool_or(a.waiting) as waiting, max(a.revision) as revision,
      min(a.due) filter (where a.waiting) as due,
      coalesce((select revision from reads r where r.document_id = a.document_id and r.user_id = m.user_id), 0) as seen,
      (select rank from custodies c where c.document_id = a.document_id and c.org_id = a.org_id) as watched
    from ${pairs} where a.waiting or a.revision > 0 group by a.document_id, a.org_id, m.user_id
  ) entry where waiting or revision > seen`;

/** Statements for the head of `together`, which names the first one `s0`. */
export function refreshInboxesOfDocuments(custodies: { documentId: string; orgId: string }[]): Statement[] {
  if (custodies.length === 0) return [];
  const table = rowsOf(custodies, '"documentId" id, "orgId" id');
  return [
    // `offset 0` keeps each look-up on its index, whatever the planner guesses of the JSON's size.
    wanted(sql`${table}
      cross join lateral (select * from access where document_id = t."documentId" and org_id = t."orgId" offset 0) a
      cross join lateral (select user_id from members where audience = a.audience offset 0) m`),
    sql`delete from inbox where ctid = any(array(
      select i.ctid from ${table}
      cross join lateral (select ctid, document_id, user_id from inbox where document_id = t."documentId" offset 0) i
      where (select org_id from users where id = i.user_id) = t."orgId"
        and (i.document_id, i.user_id) not in (select document_id, user_id from s0)))`,
    sql`insert into inbox select * from s0
      on conflict (document_id, user_id) do update set rank = excluded.rank where inbox.rank <> excluded.rank`,
  ];
}

/** After their department or rights have changed. */
export async function rebuildInboxesOfUsers(db: Db, userIds: string[]): Promise<void> {
  await sql`delete from inbox where user_id = any(${userIds})`.execute(db);
  const pairs = sql`(select * from members where user_id = any(${userIds})) m join access a using (audience)`;
  await sql`insert into inbox ${wanted(pairs)}`.execute(db);
}
