import { coversEverything, pendingStates, type InboxFilters } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import type { Statement } from '../db/statements';
import { canRead } from '../documents/load';
import type { StoredRow } from './rows';
import type { Matches } from './search';

export interface Listing extends InboxFilters {
  /** The key of the last row before this page. */
  after: string;
  limit: number;
  matches: Matches;
}

/** The filters, on a `custodies` row `c` whose rank for this user is `rank`. */
function matching({ state, priority, overdue, matches }: Listing, rank: Statement, today: string): Statement {
  const conditions = [
    matches.condition,
    state && sql`c.state = ${state}`,
    priority && sql`c.priority = ${priority}`,
    overdue && sql`c.state = any(${pendingStates}) and substr(${rank}, 2, 10) < ${today}`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/** The Documents tab: what is waiting or, under a search or state filter, all that the user may read. */
export async function listWaiting({ db, actor, today }: Context, listing: Listing): Promise<StoredRow[]> {
  const { after, limit } = listing;
  const { custodies } = listing.matches;
  const waiting = sql`
    select i.document_id, c.summary, c.state, i.rank, true as waiting
    from inbox i join ${custodies} c on c.document_id = i.document_id and c.org_id = ${actor.orgId}
    where i.user_id = ${actor.id} and i.rank > ${after} and ${matching(listing, sql`i.rank`, today)}
    order by i.rank limit ${limit}`;
  const watched = sql`
    select c.document_id, c.summary, c.state, c.rank, false from ${custodies} c
    where c.org_id = ${actor.orgId} and c.rank > ${after} and ${matching(listing, sql`c.rank`, today)}
      and ${canRead(actor, 'c.document_id')}
      and not exists (select from inbox where document_id = c.document_id and user_id = ${actor.id})
    order by c.rank limit ${limit}`;
  const { rows } = await sql<StoredRow>`
    select summary, state, rank, rank as key, waiting,
      (select at from sent where document_id = listed.document_id and user_id = ${actor.id}) as "sentAt"
    from (${coversEverything(listing) ? sql`(${waiting}) union all (${watched})` : waiting}) listed
    order by rank limit ${limit}`.execute(db);
  return rows;
}

export async function listSent({ db, actor, today }: Context, listing: Listing): Promise<StoredRow[]> {
  const rank = sql`coalesce(i.rank, c.rank)`;
  const { rows } = await sql<StoredRow>`
    select c.summary, c.state, ${rank} as rank, s.rank as key, i.rank is not null as waiting, s.at as "sentAt"
    from sent s join ${listing.matches.custodies} c on c.document_id = s.document_id and c.org_id = ${actor.orgId}
    left join inbox i on i.document_id = s.document_id and i.user_id = s.user_id
    where s.user_id = ${actor.id} and s.rank > ${listing.after} and ${matching(listing, rank, today)}
    order by s.rank limit ${listing.limit}`.execute(db);
  return rows;
}
