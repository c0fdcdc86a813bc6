// The cache's entries, spread over a fixed number of storage values by a hash of their ids.
import { type Entries, type Entry } from '../sync/cache';
import { mostRelevant, sizeOf } from '../sync/relevance';

const SHARDS = 64;

// Android cannot read back a value past 2 MB, and a character takes up to three bytes.
const SHARD_CHARACTERS = 640_000;

export type Shards = Entry[][];

export const emptyShards = (): Shards => Array.from({ length: SHARDS }, () => []);

function shardOf(id: string): number {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 33 + id.charCodeAt(at)) % 1_000_003;
  return hash % SHARDS;
}

function spread(entries: Entries): Shards {
  const shards = emptyShards();
  for (const [id, entry] of entries) shards[shardOf(id)]?.push(entry);
  return shards;
}

/** As many of the entries as fit in this much room, the least relevant left out. */
export function packShards(entries: Entries, room: number): Shards {
  const whole = spread(entries);
  if (sizeOf(entries.values()) <= room && whole.every((shard) => sizeOf(shard) <= SHARD_CHARACTERS))
    return whole;
  const filled = whole.map(() => 0);
  let used = 0;
  return spread(
    mostRelevant(entries, ({ size }, id) => {
      const shard = shardOf(id);
      const shardSize = (filled[shard] ?? 0) + size;
      if (shardSize > SHARD_CHARACTERS) return false;
      filled[shard] = shardSize;
      return (used += size) <= room;
    }),
  );
}

export function sameEntries(a: Entry[], b: Entry[]): boolean {
  const inA = new Set(a);
  return a.length === b.length && b.every((entry) => inA.has(entry));
}
