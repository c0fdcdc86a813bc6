import { fromEchoes, type Changes, type SyncResponse, type SyncResult } from '@docflow/domain';
import { answeredError, ApiError, cancelled, isOffline } from '../api/errors';
import type { Account, Surroundings } from './account';
import { isWaiting } from './actions';
import { applyChanges } from './cache';
import { isInconclusive, MAX_BATCH_CHARACTERS, nextBatch, outcomesOf } from './outcomes';
import { withinBounds } from './relevance';
import { backoff, childOf, coalesce, ignore } from './timing';

const CHECK_PAUSE_MS = 10_000;

interface Round {
  /** There is more to send or to fetch right away. */
  again: boolean;
  /** Why the action at the front of the queue did not go through. */
  stall?: ApiError | undefined;
}

/** Replays the queue and pulls the changes, in one request a round, and tries again until that works. */
export class Engine {
  /** A fresh sync is owed. */
  startAfresh = false;
  private failures = 0;
  private timeouts = 0;
  private nextTry: AbortController | undefined;
  private batchCharacters = MAX_BATCH_CHARACTERS;
  private listeners: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly account: Account,
    private readonly around: Surroundings,
  ) {}

  /** Resolves when the device is up to date. */
  async sync(): Promise<void> {
    while ((await this.round()).again);
  }

  syncQuietly(): Promise<void> {
    return this.sync().catch(ignore);
  }

  /** For a call that got no answer. A sync that works has such a call made again, so the next check waits. */
  readonly checkSignal = coalesce(async (): Promise<void> => {
    await this.syncQuietly();
    await this.account.clock.sleep(CHECK_PAUSE_MS, this.account.signal);
  });

  /** Resolves after one round, so that a long first sync holds nobody up. */
  async pullOnce(): Promise<void> {
    await this.step().catch(ignore);
  }

  /** Resolves when nothing is waiting on this document or task, and rejects if that cannot be had now. */
  async drain(subjectId: string): Promise<void> {
    const waits = (): boolean =>
      this.account.queue.actions.some((action) => isWaiting(action) && action.subject.id === subjectId);
    while (waits()) {
      const { stall } = await this.step();
      if (stall && waits()) throw stall;
    }
  }

  /** Fetches everything again; what is on the device stays readable meanwhile. */
  refetch(): Promise<void> {
    this.startAfresh = true;
    return this.sync();
  }

  /** Resolves when what follows from the last sync is done, before the system suspends the app. */
  async finish(): Promise<void> {
    await this.account.saveCache();
    await this.listeners;
  }

  /** One round, with any further ones left to run by themselves. */
  async step(): Promise<Round> {
    const round = await this.round();
    if (round.again) void this.syncQuietly();
    return round;
  }

  private readonly round = coalesce(async (): Promise<Round> => {
    const { account } = this;
    this.nextTry?.abort();
    try {
      await account.loadRest();
      const round = await this.around.ports.tabs.exclusive('send', () => this.exchange());
      this.report({ online: true, failing: Boolean(round.stall) });
      return round;
    } catch (error) {
      account.show();
      this.report({ online: !isOffline(error), failing: !isOffline(error) });
      throw error;
    }
  });

  private report(status: { online: boolean; failing: boolean }): void {
    const { signal, clock, stores } = this.account;
    if (signal.aborted) return;
    stores.status.setState(status);
    if (status.online && !status.failing) return void (this.failures = 0);
    const nextTry = (this.nextTry = childOf(signal));
    void clock.sleep(backoff(this.failures++), nextTry.signal).then(() => {
      if (!nextTry.signal.aborted) void this.syncQuietly();
    });
  }

  private async exchange(): Promise<Round> {
    const { account } = this;
    const { queue, stores } = account;
    if (account.signal.aborted) throw cancelled();
    await queue.reload();
    const { results, ...changes } = await this.request();
    const outcomes = outcomesOf(queue.actions, results);
    const cache = withinBounds(applyChanges(stores.cache.getState(), changes, this.around.ports.newKey));
    queue.settle(outcomes);
    account.show(changes.more ? cache : { ...cache, lastSyncAt: account.clock.now().toISOString() });

    // An action leaves storage only after its effect is there, so that a kill in between hides nothing.
    const saved = account.saveCache();
    if (outcomes.size > 0) await saved;
    await account.withRoom(() => queue.save()).catch(ignore);
    account.show();
    const hadNews = Object.keys(changes).some((part) => part !== 'cursor' && part !== 'more');
    if (outcomes.size > 0 || (hadNews && this.around.leads())) this.around.ports.tabs.announce('changes');
    if (!changes.more && !account.signal.aborted)
      this.listeners = this.around.events.emit('synced').catch(ignore);

    const failed = results.find(isInconclusive);
    const stall = failed && answeredError(failed.status, failed.error);
    return { again: changes.more || (!stall && queue.actions.some(isWaiting)), stall };
  }

  private async request(): Promise<Changes & { results: SyncResult[] }> {
    const { account } = this;
    const { actions, characters } = nextBatch(account.queue.actions, this.batchCharacters);
    const afresh = this.startAfresh;
    const cursor = afresh ? null : account.stores.cache.getState().cursor;
    // A slow link gets time to carry the batch, and longer after each time-out.
    const timeout = Math.min(120_000, 20_000 * (1 + this.timeouts) + characters / 8);
    const began = account.clock.now().getTime();
    try {
      const { data } = await this.around.api.post<SyncResponse>(
        '/sync',
        { cursor, tight: true, ...(actions.length > 0 && { actions }) },
        { account, signal: account.signal, timeout },
      );
      if (afresh) this.startAfresh = false;
      if (!data.more) this.timeouts = 0;
      const { comments, ...rest } = data;
      return { ...rest, ...(comments && { comments: fromEchoes(comments, actions) }) };
    } catch (error) {
      if (account.clock.now().getTime() - began > timeout * 0.9) this.timeouts++;
      // A proxy may take less than the server does.
      if (error instanceof ApiError && error.status === 413) this.batchCharacters = characters / 2;
      throw error;
    }
  }
}
