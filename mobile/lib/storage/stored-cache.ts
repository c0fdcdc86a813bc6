import { emptyCache, subjectOf, type Cache, type Entries, type Entry } from '../sync/cache';
import type { Ports } from '../sync/ports';
import { sizeOf } from '../sync/relevance';
import { ignore } from '../sync/timing';
import { frontOf } from './front';
import { parseStored, prefixOf } from './layout';
import { decodeShard, encodeShard, isInOnePiece } from './shard-text';
import { emptyShards, packShards, sameEntries, type Shards } from './shards';

/** Raise it whenever a cached shape changes: a cache in another format is fetched again. */
const FORMAT = 1;

/** How long a shortage of room is believed before the whole cache is tried again. */
const SHORTAGE_MS = 10 * 60_000;

/** Written after the shards, so that its cursor never runs ahead of them. */
interface Manifest {
  format: number;
  /** New at each write, so that a tab can tell whether another has written since. */
  stamp: string;
  shards: number[];
  state: Omit<Cache, 'entries'>;
}

/** The values that hold entries: the shards, then the front. */
const PARTS = [...emptyShards().keys(), 'front'];

const byId = (entries: Entry[]): Entries =>
  new Map(entries.map((entry) => [subjectOf(entry.bundle).id, entry]));

/** Mirrors one user's cache in storage. A copy that is not whole has no cursor, so it is fetched again. */
export class StoredCache {
  private readonly prefix: string;
  /** What storage holds under `stamp`; a hole is a part whose content is not known. */
  private written: (Shards[number] | undefined)[] = [];
  private stamp: string | undefined;
  private shortage: { room: number; at: number } | undefined;

  constructor(
    owner: string,
    private readonly ports: Ports,
    private readonly onDamage: () => void,
  ) {
    this.prefix = prefixOf(owner, 'cache');
  }

  /** Undefined unless the cache is a large one. */
  async loadFront(): Promise<Cache | undefined> {
    const { manifest, texts } = await this.read(['front']);
    const front = decodeShard(texts[0], this.onDamage);
    if (!manifest || !front?.length) return undefined;
    return { ...manifest.state, cursor: null, entries: byId(front), opening: true };
  }

  async load(): Promise<Cache> {
    const { manifest, texts } = await this.read(PARTS);
    if (!manifest) return emptyCache;
    this.stamp = manifest.stamp;
    const front = texts.pop();
    const shards = texts.map((text, at) =>
      text === null && !manifest.shards.includes(at) ? [] : decodeShard(text, this.onDamage),
    );
    // The next save writes a shard from the first release again, in the form that opens faster.
    this.written = shards.map((shard, at) => (shard?.length && isInOnePiece(texts[at]) ? undefined : shard));
    // A stored front may be stale or damaged, so the next save writes it again.
    if (front === null) this.written.push([]);
    return {
      ...manifest.state,
      ...(shards.includes(undefined) && { cursor: null, partial: true }),
      entries: byId(shards.flatMap((shard) => shard ?? [])),
    };
  }

  /** Returns how many entries there was no room for. Callers hold the cache lock. */
  async save(cache: Cache): Promise<number> {
    const now = this.ports.clock.now().getTime();
    if (this.shortage && Math.abs(now - this.shortage.at) > SHORTAGE_MS) this.shortage = undefined;
    for (;;) {
      const shards = packShards(cache.entries, this.shortage?.room ?? Infinity);
      const left = cache.entries.size - shards.flat().length;
      try {
        await this.write(cache, shards, left === 0);
        return left;
      } catch (error) {
        if (!this.yieldRoom(cache)) throw error;
      }
    }
  }

  /** Plans for less room from the next save on. False when there is nothing more to give up. */
  yieldRoom(cache: Cache): boolean {
    const held = Math.min(this.shortage?.room ?? Infinity, sizeOf(cache.entries.values()));
    if (held === 0) return false;
    this.shortage = { room: held < 4_000 ? 0 : held * 0.75, at: this.ports.clock.now().getTime() };
    return true;
  }

  async clear(): Promise<void> {
    const { storage } = this.ports;
    await storage.remove([`${this.prefix}manifest`]);
    await storage.remove((await storage.keys()).filter((key) => key.startsWith(this.prefix)));
    this.written = PARTS.map(() => []);
    this.stamp = undefined;
  }

  private async read(parts: typeof PARTS): Promise<{ manifest?: Manifest; texts: (string | null)[] }> {
    const [head, ...texts] = await this.ports.storage.read(
      ['manifest', ...parts].map((name) => this.prefix + name),
    );
    const manifest = parseStored<Manifest>(head);
    const sound = manifest?.format === FORMAT && manifest.state?.notifications && manifest.shards;
    return sound ? { manifest, texts } : { texts };
  }

  private async write({ entries, ...state }: Cache, shards: Shards, whole: boolean): Promise<void> {
    const { storage } = this.ports;
    const stored = parseStored<Manifest>((await storage.read([`${this.prefix}manifest`]).catch(ignore))?.[0]);
    const incomplete = { ...state, cursor: null, partial: true };
    if (stored?.format !== FORMAT) await this.clear();
    else {
      // Shards may run ahead of their cursor, but never lag behind it or belong to another fresh sync.
      const continues = stored.stamp === this.stamp && stored.state?.mark === state.mark;
      if (stored.stamp !== this.stamp) this.written = [];
      if (stored.state?.cursor && !(continues && whole && state.cursor))
        await this.writeManifest({ ...stored.state, cursor: null, partial: true }, []);
    }
    const parts = [...shards, whole ? frontOf(entries) : []];
    const growth = (at: number): number => sizeOf(parts[at] ?? []) - sizeOf(this.written[at] ?? []);
    const changed = [...parts.entries()].filter(([at, shard]) => {
      const before = this.written[at];
      return !before || !sameEntries(before, shard);
    });
    // Those that shrink go first, to free room for the others.
    for (const [at, shard] of changed.sort(([a], [b]) => growth(a) - growth(b))) {
      await storage.write(this.prefix + PARTS[at], encodeShard(shard));
      this.written[at] = shard;
    }
    const filled = [...shards.keys()].filter((at) => shards[at]?.length);
    await this.writeManifest(whole ? state : incomplete, filled);
  }

  private async writeManifest(state: Manifest['state'], shards: number[]): Promise<void> {
    const manifest: Manifest = { format: FORMAT, stamp: this.ports.newKey(), shards, state };
    await this.ports.storage.write(`${this.prefix}manifest`, JSON.stringify(manifest));
    this.stamp = manifest.stamp;
  }
}
