// A list is read in one of two ways: a few candidates are looked up and sorted, or an index is walked in order
// until the page is full. Which is right depends on the user and the search, so it is chosen here, not by the planner.
import { coversEverything, limits, pendingStates, type InboxFilters } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { idsTable, type Statement } from '../db/statements';
import { canRead, reaches } from '../documents/load';
import { mayMatch } from './marks';
import { dueInRank, firstRankDue, idInRecencyRank, idInWatchedRank, isUnread } from './ranks';
import { custodyOf, fromSent, isOverdue, listedRows } from './rows';
import type { Matches } from './search';

const FEW_READABLE = 2_500;

export interface Listing extends InboxFilters, Matches {
  /** The key of the last row before this page. */
  after: string;
  limit: number;
}

/** At least the rows asked for. PostgreSQL keeps a plan only for a written-out limit, so there are two. */
const enough = ({ limit }: Listing): Statement =>
  sql.lit(1 + (limit > limits.page ? limits.pageMax : limits.page));

/** The filters, on `listedRows`. */
function passes({ today }: Context, { condition, state, priority, overdue }: Listing): Statement {
  const conditions = [
    condition,
    state && sql`state = ${state}`,
    priority && sql`priority = ${priority}`,
    overdue && isOverdue(today),
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/** Those of some `listedRows` that pass the filters, in the order in which they come. */
const passing = (context: Context, listing: Listing, rows: Statement): Statement =>
  sql`select summary, state, rank, waiting, sent_at, key from (${rows}) listed where ${passes(context, listing)}`;

const firstOf = (context: Context, listing: Listing, rows: Statement): Statement =>
  sql`${passing(context, listing, rows)} limit ${enough(listing)}`;

const readableOf = ({ actor }: Context, entries: Statement): Statement =>
  sql`(select * from ${entries} entry where ${canRead(actor, 'entry.id')} offset 0)`;

/** The Documents tab among a few candidates. They are sorted from indexes alone, and read until the page is full. */
function among(context: Context, listing: Listing, ids: Statement): Statement {
  const { actor } = context;
  const entries = sql`(
    select * from (
      select id, coalesce((select rank from inbox where document_id = id and user_id = ${actor.id}), c.rank) as rank
      from ${ids} candidate cross join lateral (
        select rank from custodies where document_id = id and org_id = ${actor.orgId} and ${mayMatch(listing)} offset 0) c
      offset 0) ranked
    where rank > ${listing.after} order by rank offset 0)`;
  return firstOf(context, listing, listedRows(actor, readableOf(context, entries), sql`listed.rank`));
}

/**
 * An index's entries in order, from the cursor on, less those that the index alone rules out. Lateral joins keep that
 * order. Asked for it again, the planner may read every entry and sort them.
 */
const walk = (listing: Listing, columns: Statement, entries: Statement, mayBeOverdue: Statement): Statement =>
  sql`(select ${columns} from ${entries} and rank > ${listing.after} and ${mayMatch(listing)}
    and ${listing.overdue ? mayBeOverdue : sql`true`} order by rank offset 0)`;

function walkWaiting(context: Context, listing: Listing): Statement {
  const { actor } = context;
  const entries = walk(
    listing,
    sql`${idInWatchedRank} as id, rank, sent_at`,
    sql`inbox where user_id = ${actor.id}`,
    sql`${dueInRank} < ${context.today}`,
  );
  return firstOf(
    context,
    listing,
    sql`select summary, state, priority, search_text, i.rank, true as waiting, sent_at, i.rank as key
      from ${entries} i cross join lateral ${custodyOf(actor, 'i.id')} c`,
  );
}

/** What is unread sorts before all that is not waiting, so the second walk has only the rest of the page to fill. */
function walkEverything(context: Context, listing: Listing): Statement {
  const { actor } = context;
  const inState = listing.state ? sql`and state = ${listing.state}` : sql``;
  const entries = walk(
    listing,
    sql`${idInWatchedRank} as id, rank`,
    sql`custodies where org_id = ${actor.orgId} ${inState}`,
    sql`rank < ${firstRankDue(context.today)}`,
  );
  const others = passing(context, listing, listedRows(actor, readableOf(context, entries), sql`listed.rank`));
  return sql`with held as (${walkWaiting(context, listing)})
    select * from held union all
    (${others} and not waiting limit (select ${enough(listing)} - count(*) from held where ${isUnread}))
    order by key limit ${enough(listing)}`;
}

/** The Documents tab: what is waiting or, under a search or state filter, all that the user may read. */
export async function waitingRows(context: Context, listing: Listing): Promise<Statement> {
  const { db, actor } = context;
  if (!coversEverything(listing)) return walkWaiting(context, listing);

  if (listing.ids) return among(context, listing, idsTable(listing.ids));
  const readable = sql`select document_id as id from access where ${reaches(actor)}`;
  const { rows: many } = await sql`${readable} offset ${sql.lit(FEW_READABLE)} limit 1`.execute(db);
  if (many.length === 0) return among(context, listing, sql`(select distinct id from (${readable}) r)`);
  return walkEverything(context, listing);
}

/** The ids of the documents that are overdue for anyone: a custody's deadline is the earliest of its holders'. */
const pastDue = ({ actor, today }: Context): Statement => sql`
  select ${idInWatchedRank} from custodies
  where org_id = ${actor.orgId} and state = any(${pendingStates}) and rank < ${firstRankDue(today)}`;

export function sentRows(context: Context, listing: Listing): Statement {
  const { actor } = context;
  // What was sent last is rarely overdue. `is true` keeps this one hashed set, and so the walk's order.
  const late = sql`(${idInRecencyRank} in (${pastDue(context)})) is true`;
  const entries = listing.ids
    ? sql`(select * from (select id, ${fromSent(actor, 'rank')} as rank from ${idsTable(listing.ids)} listed offset 0) found
        where rank > ${listing.after} order by rank offset 0)`
    : walk(listing, sql`${idInRecencyRank} as id, rank`, sql`sent where user_id = ${actor.id}`, late);
  return firstOf(context, listing, listedRows(actor, entries, sql`listed.rank`));
}
