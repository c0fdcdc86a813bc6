import type { AxiosInstance } from 'axios';
import type Emittery from 'emittery';
import { createBareClient } from '../api/create-client';
import { Credentials, sessionOwner, type StoredSession } from '../api/credentials';
import { cancelled } from '../api/errors';
import { KeptValues } from '../storage/kept-values';
import { StorageFullError } from '../storage/layout';
import { StoredCache } from '../storage/stored-cache';
import { madeOffline, type NewAction } from './actions';
import { emptyCache, type Cache } from './cache';
import { Engine } from './engine';
import type { Clock, Ports } from './ports';
import { Queue } from './queue';
import type { DeviceEvents, Stores } from './stores';
import { coalesce, ignore } from './timing';

export interface Surroundings {
  ports: Ports;
  stores: Stores;
  api: AxiosInstance;
  events: Emittery<DeviceEvents>;
  /** Whether this tab is the one that writes the cache. */
  leads(): boolean;
}

const keptIfSame = <Value>(before: Value, after: Value): Value =>
  JSON.stringify(before) === JSON.stringify(after) ? before : after;

/** Everything of one user on one server, from sign-in until `close`. After that it touches no store. */
export class Account {
  readonly owner: string;
  readonly stores: Stores;
  readonly clock: Clock;
  readonly credentials: Credentials;
  readonly queue: Queue;
  readonly engine: Engine;
  private readonly life = new AbortController();
  readonly signal = this.life.signal;
  private readonly storedCache: StoredCache;
  private readonly kept: KeptValues;
  private rest: Promise<void> | undefined;

  constructor(
    session: StoredSession,
    private readonly around: Surroundings,
  ) {
    const { ports, stores } = around;
    this.owner = sessionOwner(session);
    this.stores = stores;
    this.clock = ports.clock;
    const bare = createBareClient(ports.adapter);
    this.credentials = new Credentials(session, { ...ports, bare, signal: this.signal });
    this.queue = new Queue(this.owner, ports.storage, ports.tabs);
    this.storedCache = new StoredCache(this.owner, ports, () => void this.engine.refetch().catch(ignore));
    this.kept = new KeptValues(this.owner, ports.storage, stores.kept);
    this.engine = new Engine(this, around);
  }

  /** No failed read stops the start: the cache is fetched again, and the queue is read before each sync. */
  async load(frontFirst: boolean): Promise<Cache> {
    const front = frontFirst ? this.storedCache.loadFront().catch(ignore) : Promise.resolve();
    const [cache, kept] = await Promise.all([
      front.then((found) => found ?? this.wholeCache()),
      this.kept.load().catch(() => ({})),
      this.queue.reload().catch(ignore),
    ]);
    this.stores.kept.setState(kept, true);
    return cache;
  }

  /** Resolves once the whole cache is shown, where only its front was. */
  async loadRest(): Promise<void> {
    if (this.signal.aborted || !this.stores.cache.getState().opening) return;
    await (this.rest ??= this.wholeCache().then((cache) => this.show(cache)));
  }

  close(): void {
    this.life.abort();
  }

  /** Shows the cache and the queue together, so that a confirmed action is never missing or there twice. */
  show(cache: Cache = this.stores.cache.getState()): void {
    if (this.signal.aborted) return;
    const { session, status, queue } = this.stores;
    const { entries: before, opening } = this.stores.cache.getState();
    this.stores.cache.setState(cache, true);
    const { actions } = this.queue;
    if (actions.length + queue.getState().actions.length > 0) queue.setState({ actions });
    status.setState({ lastSyncAt: cache.lastSyncAt, firstSync: cache.fresh });
    session.setState(({ me, organization }) => ({
      me: keptIfSame(me, cache.me ?? this.credentials.session.user),
      organization: keptIfSame(organization, cache.organization),
    }));
    // What storage has lost is fetched again, and has not left the device.
    if (opening || before === cache.entries) return;
    const dropped = [...before.keys()].filter((id) => !cache.entries.has(id));
    if (dropped.length > 0) void this.around.events.emit('dropped', dropped).catch(ignore);
  }

  /** Resolves once the action is stored; only then does it show as pending. */
  async enqueue(action: NewAction): Promise<void> {
    const madeAt = this.clock.now().toISOString();
    const made = this.stores.status.getState().online ? action : madeOffline(action, madeAt);
    const queued = { ...made, key: this.around.ports.newKey(), madeAt };
    await this.changeQueue(() => this.queue.add(queued));
  }

  retry(subjectId: string): Promise<void> {
    return this.changeQueue(() => this.queue.retry(subjectId));
  }

  dismiss(key: string): Promise<void> {
    return this.changeQueue(() => this.queue.dismiss(key));
  }

  async keep(name: string, value: unknown): Promise<void> {
    if (!this.signal.aborted) await this.withRoom(() => this.kept.set(name, value));
  }

  readonly saveCache = coalesce(async () => {
    if (this.around.leads()) await this.writingCache((cache) => this.writeCache(cache)).catch(ignore);
  });

  /** The cache gives up its room for what the user made, never the reverse. */
  async withRoom(write: () => Promise<void>): Promise<void> {
    for (let more = true; ;) {
      try {
        return await write();
      } catch (cause) {
        if (!more || this.signal.aborted) throw new StorageFullError('Storage refused a write', { cause });
        more = (await this.writingCache((cache) => this.shrinkCache(cache)).catch(ignore)) ?? false;
      }
    }
  }

  private async changeQueue(change: () => Promise<void>): Promise<void> {
    if (this.signal.aborted) throw cancelled();
    await this.withRoom(change);
    this.show();
    this.around.ports.tabs.announce('queue');
    void this.engine.syncQuietly();
  }

  private wholeCache(): Promise<Cache> {
    return this.storedCache.load().catch(() => emptyCache);
  }

  private async writingCache<Result>(work: (cache: Cache) => Promise<Result>): Promise<Result | undefined> {
    await this.loadRest();
    return this.around.ports.tabs.exclusive('cache', async () =>
      this.signal.aborted ? undefined : work(this.stores.cache.getState()),
    );
  }

  private async writeCache(cache: Cache): Promise<void> {
    // Stored with no cursor, a fresh sync is still owed after a restart.
    const cursor = this.engine.startAfresh ? null : cache.cursor;
    const unsaved = await this.storedCache.save({ ...cache, cursor }).catch(async () => {
      await this.storedCache.clear();
      return cache.entries.size;
    });
    if (!this.signal.aborted) this.stores.status.setState({ unsaved });
  }

  private async shrinkCache(cache: Cache): Promise<boolean> {
    const yielded = this.storedCache.yieldRoom(cache);
    await (yielded ? this.writeCache(cache) : this.storedCache.clear());
    return yielded;
  }
}
