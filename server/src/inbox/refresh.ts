// The `inbox` table repeats the domain's `waiting`, `unread` and `dueOn` in SQL, so that a page costs a page.
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { forRows, rowsOf, type Statement, type Writer } from '../db/statements';
import { ownRank } from './ranks';

/** The rows that should exist, from pairs of an `access` row `a` and a `members` row `m`. */
const wanted = (pairs: Statement): Statement => sql`
  select document_id, user_id,
    ${ownRank(sql`revision > seen`, sql`due`)} as rank,
    c.marks, (select at from sent s where s.document_id = entry.document_id and s.user_id = entry.user_id) as sent_at
  from (
    select a.document_id, a.org_id, m.user_id, bool_or(a.waiting) as waiting, max(a.revision) as revision,
      min(a.due) filter (where a.waiting) as due,
      coalesce((select revision from reads r where r.document_id = a.document_id and r.user_id = m.user_id), 0) as seen
    from ${pairs} where a.waiting or a.revision > 0 group by a.document_id, a.org_id, m.user_id offset 0
  ) entry cross join lateral (
    select rank, marks from custodies where document_id = entry.document_id and org_id = entry.org_id offset 0) c
  where waiting or revision > seen`;

const INBOX = sql`inbox (document_id, user_id, rank, marks, sent_at)`;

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
      select listed.ctid from ${table}
      cross join lateral (select ctid, document_id, user_id from inbox where document_id = t."documentId" offset 0) listed
      where (listed.document_id, listed.user_id) not in (select document_id, user_id from s0) 
        and (select org_id from users where id = listed.user_id) = t."orgId"))`,
    sql`insert into ${INBOX} select * from s0
      on conflict (document_id, user_id) do update set rank = excluded.rank, marks = excluded.marks, sent_at = excluded.sent_at
      where (inbox.rank, inbox.marks, inbox.sent_at) is distinct from (excluded.rank, excluded.marks, excluded.sent_at)`,
  ];
}

/** After a custody's marks have changed. */
export const refreshSent: Writer = (custodies) =>
  forRows(
    custodies,
    'document_id id, org_id id, marks varbit',
    (table) => sql`update sent s set marks = t.marks from ${table}
      where s.document_id = t.document_id and s.marks <> t.marks
        and (select org_id from users where id = s.user_id) = t.org_id`,
  );

/** After their department or rights have changed. */
export async function rebuildInboxesOfUsers(db: Db, userIds: string[]): Promise<void> {
  await sql`delete from inbox where user_id = any(${userIds})`.execute(db);
  const pairs = sql`(select * from members where user_id = any(${userIds})) m join access a using (audience)`;
  await sql`insert into ${INBOX} ${wanted(pairs)}`.execute(db);
}
