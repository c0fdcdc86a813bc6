// Search by parts of words. pg_trgm would skip every non-ASCII letter in the C locale, so the index is our own.
import { foldText } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { containing, type Statement } from '../db/statements';
import { idInWatchedRank } from './ranks';

// With more matches than this, walking a list in its order fills a page sooner than sorting them all.
const FEW = 150;
// The same goes for a text that this many documents of a sample hold, and the index need not then be asked.
const COMMON = { matches: 5, among: 500 };

export interface Matches {
  /** The folded search, which is empty when there is none. */
  needle: string;
  /** The matching documents, when they are few; otherwise null. */
  ids: string[] | null;
  /** The search, on a row with a custody's `search_text`. */
  condition: Statement;
}

const ifFew = (ids: string[] | undefined): string[] | null => (ids && ids.length <= FEW ? ids : null);

export async function findMatches(
  { db, actor: { orgId } }: Context,
  q: string | undefined,
): Promise<Matches> {
  const needle = foldText(q ?? '');
  if (!needle) return { needle, ids: null, condition: sql`true` };

  const pattern = containing(needle);
  const { rows } = await sql<{ ids: string[] }>`
    select array(
      select document_id::text from (
        select * from searchable where search_keys(org_id, text) @@ (select sought_keys(${orgId}, ${needle})) offset 0
      ) candidate where org_id = ${orgId} and text like ${pattern} limit ${sql.lit(FEW + 1)}) as ids
    where not exists (
      select from (select text from searchable where org_id = ${orgId} limit ${sql.lit(COMMON.among)}) sample
      where text like ${pattern} offset ${sql.lit(COMMON.matches - 1)})`.execute(db);
  return { needle, ids: ifFew(rows[0]?.ids), condition: sql`search_text like ${pattern}` };
}

/** The organization's documents in this state, when they are few; otherwise null. */
export async function fewInState(
  { db, actor }: Context,
  state: string | undefined,
): Promise<string[] | null> {
  if (!state) return null;
  const { rows } = await sql<{ ids: string[] }>`
    select array(select ${idInWatchedRank} from custodies where org_id = ${actor.orgId} and state = ${state}
      limit ${sql.lit(FEW + 1)}) as ids`.execute(db);
  return ifFew(rows[0]?.ids);
}
