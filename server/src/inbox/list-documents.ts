// A list is read in one of two ways: a few candidates are looked up and sorted, or an index is walked in order
// until the page is full. Which is right depends on the user and the search, so it is chosen here, not by the planner.
import { coversEverything, limits, pendingStates, type InboxFilters } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { idsTable, type Statement } from '../db/statements';
import { canRead, reaches } from '../documents/load';
import { custodyOf, storedRows, type StoredRow } from './rows';
import type { Matches } from './search';

const FEW_READABLE = 2_500;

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

/** At least the rows asked for. PostgreSQL keeps a plan only for a written-out limit, so there are two. */
const enough = ({ limit }: Listing): Statement =>
  sql.lit(1 + (limit > limits.page ? limits.pageMax : limits.page));

const run = async ({ db }: Context, query: Statement): Promise<StoredRow[]> =>
  (await query.execute(db)).rows as StoredRow[];

const ownRank = sql`coalesce(i.rank, c.rank)`;

function pageOver(
  context: Context,
  listing: Listing,
  source: Statement,
  key: Statement,
  condition = sql`true`,
): Promise<StoredRow[]> {
  return run(
    context,
    sql`${storedRows(context.actor, source, key)}
      where ${key} > ${listing.after} and ${matching(listing, ownRank, context.today)} and ${condition}
      order by key limit ${enough(listing)}`,
  );
}

function walkWaiting({ actor, today }: Context, listing: Listing): Statement {
  return sql`
    select i.document_id, c.summary, c.state, i.rank, true as waiting
    from inbox i cross join lateral ${custodyOf(actor, 'i.document_id')} c
    where i.user_id = ${actor.id} and i.rank > ${listing.after} and ${matching(listing, sql`i.rank`, today)}
    order by i.rank limit ${enough(listing)}`;
}

function walkOthers({ actor, today }: Context, listing: Listing): Statement {
  return sql`
    select c.document_id, c.summary, c.state, c.rank, false from custodies c
    where c.org_id = ${actor.orgId} and c.rank > ${listing.after} and ${matching(listing, sql`c.rank`, today)}
      and ${canRead(actor, 'c.document_id')}
      and not exists (select from inbox where document_id = c.document_id and user_id = ${actor.id} offset 0)
    order by c.rank limit ${enough(listing)}`;
}

const withSentAt = ({ actor }: Context, listing: Listing, walks: Statement): Statement => sql`
  select summary, state, rank, rank as key, waiting,
    (select at from sent where document_id = listed.document_id and user_id = ${actor.id}) as "sentAt"
  from (${walks}) listed order by rank limit ${enough(listing)}`;

/** The Documents tab: what is waiting or, under a search or state filter, all that the user may read. */
export async function listWaiting(context: Context, listing: Listing): Promise<StoredRow[]> {
  const { db, actor } = context;
  const waiting = walkWaiting(context, listing);
  if (!coversEverything(listing)) return run(context, withSentAt(context, listing, waiting));

  const { ids } = listing.matches;
  if (ids) return pageOver(context, listing, idsTable(ids), ownRank, canRead(actor, 'c.document_id'));
  const readable = sql`select document_id as id from access where ${reaches(actor)}`;
  const { rows: many } = await sql`${readable} offset ${sql.lit(FEW_READABLE)} limit 1`.execute(db);
  if (many.length === 0)
    return pageOver(context, listing, sql`(select distinct id from (${readable}) r)`, ownRank);
  return run(
    context,
    withSentAt(context, listing, sql`(${waiting}) union all (${walkOthers(context, listing)})`),
  );
}

export function listSent(context: Context, listing: Listing): Promise<StoredRow[]> {
  const { ids } = listing.matches;
  if (ids) return pageOver(context, listing, idsTable(ids), sql`s.rank`);
  const sent = sql`(select document_id as id, rank from sent where user_id = ${context.actor.id})`;
  return pageOver(context, listing, sent, sql`listed.rank`);
}
