// Search by parts of words. pg_trgm would skip every non-ASCII letter in the C locale, so the trigrams are our own.
import { foldText } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { containing, type Statement } from '../db/statements';

const GRAM = 3;
// With more matches than this, walking a list in its order fills a page sooner than sorting them all.
const FEW = 400;

const mix = (hash: number, code: number): number => Math.imul(hash ^ code, 16_777_619);

/** A number for each run of three characters. The organization is mixed in, so its index entries are its own. */
export function gramsOf(orgId: string, folded: string): number[] {
  const salt = [...orgId].reduce((hash, letter) => mix(hash, letter.charCodeAt(0)), 0);
  const grams = new Set<number>();
  for (let start = 0; start + GRAM <= folded.length; start++) {
    let hash = salt;
    for (let offset = 0; offset < GRAM; offset++) hash = mix(hash, folded.charCodeAt(start + offset));
    grams.add(hash);
  }
  return [...grams];
}

export interface Matches {
  /** The matching documents, when they are few; otherwise null. */
  ids: string[] | null;
  /** The search, on a `custodies` row named `c`. */
  condition: Statement;
}

export async function findMatches(
  { db, actor: { orgId } }: Context,
  q: string | undefined,
): Promise<Matches> {
  const needle = foldText(q ?? '');
  if (!needle) return { ids: null, condition: sql`true` };

  const grams = gramsOf(orgId, needle);
  const narrowed = grams.length > 0 ? sql`grams @> ${grams}` : sql`org_id = ${orgId}`;
  const { rows } = await sql<{ id: string }>`
    select document_id as id from (select document_id, org_id, text from searchable where ${narrowed} offset 0) candidate
    where org_id = ${orgId} and text like ${containing(needle)} limit ${sql.lit(FEW + 1)}`.execute(db);
  return {
    ids: rows.length > FEW ? null : rows.map((row) => row.id),
    condition: sql`c.search_text like ${containing(needle)}`,
  };
}
