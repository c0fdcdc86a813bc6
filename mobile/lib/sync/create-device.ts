import type { SignedIn } from '@docflow/domain';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import Emittery from 'emittery';
import { createBareClient, createClient, type Ending } from '../api/create-client';
import { readSession, sessionFrom, sessionOwner, type StoredSession } from '../api/credentials';
import { cancelled } from '../api/errors';
import { SERVER_KEY, wipeableOwner } from '../storage/layout';
import { Account, type Surroundings } from './account';
import { followChanges } from './live';
import type { Ports, Topic } from './ports';
import { createStores, forgetUser, type DeviceEvents, type Stores } from './stores';
import { childOf, ignore } from './timing';

/** The app's data layer: who is signed in, and their cache, queue and sync. */
export class Device {
  readonly events = new Emittery<DeviceEvents>();
  readonly stores: Stores;
  readonly cache: Stores['cache'];
  readonly api: AxiosInstance;
  account: Account | undefined;
  private readonly around: Surroundings;
  /** Sign-ins and sign-outs happen one at a time. */
  private readonly door = new Mutex();
  private started: Promise<void> | undefined;
  private turn: AbortSignal | undefined;
  private awake = false;
  private following: AbortController | undefined;

  readonly kept = {
    get: <Value>(name: string): Value | undefined => this.stores.kept.getState()[name] as Value | undefined,
    set: async (name: string, value: unknown): Promise<void> => this.account?.keep(name, value),
  };

  constructor(private readonly ports: Ports) {
    this.stores = createStores(ports.defaultServerUrl);
    this.cache = this.stores.cache;
    this.api = createClient(ports.adapter, {
      serverUrl: () => this.stores.session.getState().serverUrl,
      account: () => this.account,
      newKey: ports.newKey,
      end: (account, reason) => this.end(account, reason),
    });
    const leads = (): boolean => this.turn?.aborted === false;
    this.around = { ports, stores: this.stores, api: this.api, events: this.events, leads };
  }

  owner(): string | null {
    return this.account?.owner ?? null;
  }

  signedIn(): Account {
    if (!this.account) throw cancelled();
    return this.account;
  }

  /** Opens what storage holds, without the network. */
  start(): Promise<void> {
    if (!this.started) {
      this.ports.tabs.listen((topic) => void this.hear(topic).catch(ignore));
      this.ports.tabs.elect((turn) => {
        this.turn = turn;
        this.follow();
      });
    }
    return (this.started ??= this.restore());
  }

  /** Awake, the app syncs at once and then follows the server's changes. */
  setAwake(awake: boolean): void {
    this.awake = awake;
    // The vault may have been locked when a background task started the app.
    if (awake && this.started && !this.account) void this.restore();
    this.follow();
  }

  async setServerUrl(url: string): Promise<void> {
    const serverUrl = url.trim().replace(/\/+$/, '');
    this.stores.session.setState({ serverUrl });
    await this.ports.storage.write(SERVER_KEY, serverUrl).catch(ignore);
  }

  signIn(reply: SignedIn): Promise<void> {
    return this.door.runExclusive(async () => {
      const { serverUrl } = this.stores.session.getState();
      const session = sessionFrom(serverUrl, reply, this.account?.credentials.session);
      await this.store(session);
      await this.open(session, true);
    });
  }

  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) return;
    const { serverUrl, tokens } = account.credentials.session;
    await this.end(account, null);
    const body = { refreshToken: tokens?.refreshToken };
    void createBareClient(this.ports.adapter).post(`${serverUrl}/auth/logout`, body).catch(ignore);
  }

  /** After expiry the cache stays in storage, since the same user is about to sign in again. */
  private end(account: Account, endedBy: Ending | null): Promise<void> {
    return this.door.runExclusive(async () => {
      if (account !== this.account) return;
      const stays = endedBy === 'expired' ? { ...account.credentials.session, tokens: null } : undefined;
      this.close(endedBy);
      // A tab that slept through a change of user must not sign the next one out.
      const stored = await readSession(this.ports.vault).catch(ignore);
      if (stored?.tokens && sessionOwner(stored) !== account.owner) return this.open(stored, false);
      await this.store(stays).catch(() => this.store(undefined));
      await this.wipeAllBut(stays, stays ? [] : [account.owner]);
    });
  }

  private async store(session: StoredSession | undefined): Promise<void> {
    const { tabs, vault } = this.ports;
    await tabs.exclusive('session', () => vault.write(session ? JSON.stringify(session) : null));
    tabs.announce('session');
  }

  private restore(): Promise<void> {
    return this.door.runExclusive(async () => {
      const { vault, storage } = this.ports;
      try {
        const session = await readSession(vault);
        if (session?.tokens) return await this.open(session, false);
        const [serverUrl] = await storage.read([SERVER_KEY]);
        if (serverUrl) this.stores.session.setState({ serverUrl });
        if (this.stores.session.getState().status !== 'signedOut') this.close(session ? 'expired' : null);
        await this.wipeAllBut(session);
      } catch {
        if (!this.account) this.close(null);
      }
    });
  }

  private async open(session: StoredSession, justSignedIn: boolean): Promise<void> {
    if (this.account?.owner === sessionOwner(session))
      return void (this.account.credentials.session = session);
    if (this.account) this.close(null);
    const account = new Account(session, this.around);
    const [cache] = await Promise.all([account.load(!justSignedIn), this.wipeAllBut(session)]);
    this.account = account;
    account.show(justSignedIn ? { ...cache, me: session.user } : cache);
    this.stores.session.setState({ status: 'signedIn', serverUrl: session.serverUrl, endedBy: null });
    this.follow();
  }

  private close(endedBy: Ending | null): void {
    this.account?.close();
    this.account = undefined;
    this.stores.session.setState({ status: 'signedOut', me: null, organization: null, endedBy });
    forgetUser(this.stores);
  }

  /** Also runs at every start, and so finishes a wipe that was cut short. It leaves every queue alone. */
  private async wipeAllBut(session: StoredSession | undefined, known: string[] = []): Promise<void> {
    const { storage, tabs } = this.ports;
    const spared = session && sessionOwner(session);
    const find = async (): Promise<string[]> =>
      (await storage.keys()).filter((key) => ![undefined, spared].includes(wipeableOwner(key)));
    const wipe = async (): Promise<void> => {
      const keys = await find();
      for (const owner of new Set([...known, ...keys.map(wipeableOwner)]))
        await this.events.emit('wiped', owner as string).catch(ignore);
      if (keys.length > 0) await storage.remove(keys);
    };
    await tabs.exclusive('cache', wipe).catch(ignore);
  }

  private follow(): void {
    this.following?.abort();
    const { account, turn } = this;
    if (!account || !this.awake) return;
    if (!turn || turn.aborted) return void account.engine.syncQuietly();
    this.following = childOf(turn);
    void followChanges(account, this.around, this.following.signal);
  }

  private async hear(topic: Topic): Promise<void> {
    if (topic === 'session') return this.restore();
    const { account } = this;
    if (topic === 'queue') {
      await account?.queue.reload();
      account?.show();
    }
    // Every tab offers to send, so that closing the one that queued an action delays nothing.
    await account?.engine.sync();
  }
}
