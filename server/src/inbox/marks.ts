// A list skips most of what cannot match without leaving its index: each entry carries a row of bits, its marks.
// They are stored, so a change here needs a migration that rewrites them.
import { documentStates, pendingStates, priorities } from '@docflow/domain';
import { sql } from 'kysely';
import type { Statement } from '../db/statements';

const BITS = 512;
const LONGEST_RUN = 3;
/** Each has a bit of its own. No document has the first, which stands for any other filter value. */
const TRAITS: string[] = ['', 'pending', ...priorities, ...documentStates];

/** Sets a bit for each trait, and one by hash for each run of one to three characters of the folded text. */
function marksOf(traits: string[], folded: string): string {
  const bytes = Buffer.alloc(BITS / 8);
  const set = (bit: number): void => void (bytes[bit >> 3]! |= 1 << (bit & 7));
  for (const trait of traits) set(Math.max(0, TRAITS.indexOf(trait)));
  for (let start = 0; start < folded.length; start++) {
    let hash = 0;
    for (let at = start; at < Math.min(start + LONGEST_RUN, folded.length); at++) {
      hash = Math.imul(hash + folded.charCodeAt(at), 0x9e3779b1);
      hash ^= hash >>> 15;
      set(TRAITS.length + ((hash >>> 0) % (BITS - TRAITS.length)));
    }
  }
  return `x${bytes.toString('hex')}`;
}

const isPending = (state: string): boolean => pendingStates.some((one) => one === state);

export const documentMarks = (state: string, priority: string, searchText: string): string =>
  marksOf([state, priority, ...(isPending(state) ? ['pending'] : [])], searchText);

export interface Sought {
  state?: string | undefined;
  priority?: string | undefined;
  overdue?: boolean | undefined;
  /** The folded search. */
  needle: string;
}

/** On a row with `marks`: true for every document that is sought, and for few others. */
export function mayMatch({ state, priority, overdue, needle }: Sought): Statement {
  if (overdue && state && !isPending(state)) return sql`false`;
  const traits = [state, priority, overdue && 'pending'].filter((trait) => typeof trait === 'string');
  if (traits.length === 0 && !needle) return sql`true`;
  const wanted = marksOf(traits, needle);
  return sql`marks & ${wanted} = ${wanted}`;
}
