// A large cache takes a slow tablet most of a second to read, so the top of its Inbox is stored apart as well.
import { orderedDocuments } from '../documents/ordered';
import type { Entries, Entry } from '../sync/cache';

/** More than a screen shows. */
const ROWS = 20;
const CHARACTERS = 200_000;
/** A cache of fewer entries is read whole as quickly. */
const LARGE = 200;

export function frontOf(entries: Entries): Entry[] {
  if (entries.size < LARGE) return [];
  let size = 0;
  return orderedDocuments(entries)
    .filter(({ waiting }) => waiting)
    .slice(0, ROWS)
    .map(({ id }) => entries.get(id) as Entry)
    .filter((entry) => (size += entry.size) <= CHARACTERS);
}
