import { NO_DEADLINE, pendingStates, type DocumentRow, type Page } from '@docflow/domain';
import { sql } from 'kysely';
import type { Member } from '../accounts/account';
import { JsonText, type Context } from '../api/endpoint';
import { cursorAfter } from '../api/paging';
import type { Statement } from '../db/statements';
import { dueInRank, isUnread } from './ranks';

/** The organization's custody of a document, for a lateral join. `offset 0` keeps it one look-up by key. */
export const custodyOf = ({ orgId }: Member, documentId: string): Statement =>
  sql`(select * from custodies where document_id = ${sql.ref(documentId)} and org_id = ${orgId} offset 0)`;

/** The domain's `isDocumentOverdue`, on a row with a `state` and a Documents `rank`. */
export const isOverdue = (today: string): Statement =>
  sql`(${dueInRank} < ${today} and state = any(${pendingStates}))`;

/** A column of the user's `sent` row for the document `listed.id`. It is looked up only for a row that needs it. */
export const fromSent = (actor: Member, column: 'at' | 'rank'): Statement =>
  sql`(select ${sql.ref(column)} from sent where document_id = listed.id and user_id = ${actor.id})`;

/** The columns that a page is made from, for each `id` in `listed`. `key` may use its custody `c` and `inbox` row `i`. */
export const listedRows = (actor: Member, listed: Statement, key: Statement): Statement => sql`
  select listed.id, c.summary, c.state, c.priority, c.search_text, coalesce(i.rank, c.rank) as rank,
    i.rank is not null as waiting, ${fromSent(actor, 'at')} as sent_at, ${key} as key
  from ${listed} listed cross join lateral ${custodyOf(actor, 'listed.id')} c
  left join lateral (select rank from inbox where document_id = listed.id and user_id = ${actor.id} offset 0) i on true`;

/**
 * The first `limit` of such rows, which are in the order of their keys. PostgreSQL joins each stored summary to the
 * viewer's own fields as text; parsing it only to print it again would be most of the cost.
 */
export async function documentPage(
  { db, today }: Context,
  rows: Statement,
  limit: number,
): Promise<JsonText<Page<DocumentRow>>> {
  const result = await sql<{ items: string | null; last: string | null; count: number }>`
    select count(*), max(key) filter (where place = ${limit}) as last,
      string_agg(concat('{"waiting":', waiting::text, ',"unread":', ${isUnread}::text,
        ',"dueOn":', coalesce('"' || nullif(${dueInRank}, ${NO_DEADLINE}) || '"', 'null'),
        ',"overdue":', ${isOverdue(today)}::text, ',"sentAt":', coalesce('"' || sent_at || '"', 'null'),
        ',', right(summary, -1)), ',') filter (where place <= ${limit}) as items
    from (select *, row_number() over () as place from (${rows}) listed) numbered`.execute(db);
  const { items = null, last = null, count = 0 } = result.rows[0] ?? {};
  const next = last !== null && count > limit ? cursorAfter(last) : null;
  return new JsonText(`{"items":[${items ?? ''}],"next":${JSON.stringify(next)}}`);
}
