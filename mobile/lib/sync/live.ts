import type { Account, Surroundings } from './account';
import { backoff, childOf, ignore } from './timing';

// The server answers after 25 seconds at the latest.
const WAIT_TIMEOUT_MS = 35_000;

/** Resolves once the device is online with a whole pull behind it, or when the signal aborts. */
function caughtUp({ stores }: Account, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      const { cursor, fresh } = stores.cache.getState();
      if (!signal.aborted && !(stores.status.getState().online && cursor && !fresh)) return;
      unsubscribe();
      signal.removeEventListener('abort', check);
      resolve();
    };
    const unsubscribe = stores.status.subscribe(check);
    signal.addEventListener('abort', check);
    check();
  });
}

/** Syncs whenever the server says that something changed, until `turn` ends. */
export async function followChanges(
  account: Account,
  around: Surroundings,
  turn: AbortSignal,
): Promise<void> {
  const { signal } = childOf(account.signal, turn);
  const { stores, engine, clock } = account;
  await engine.syncQuietly();
  for (let failures = 0; ;) {
    await caughtUp(account, signal);
    if (signal.aborted) return;
    const { cursor } = stores.cache.getState();
    const answer = await around.api
      .post<{ changed: boolean }>('/sync/wait', { cursor }, { account, signal, timeout: WAIT_TIMEOUT_MS })
      .catch(ignore);
    if (signal.aborted) return;
    const cache = stores.cache.getState();
    if (answer?.data.changed === false) {
      // "Nothing new" is as good as a sync. The pause is for a server that is shutting down and answers at once.
      if (cache.cursor === cursor) account.show({ ...cache, lastSyncAt: clock.now().toISOString() });
      void account.saveCache();
      await clock.sleep(100, signal);
      continue;
    }
    // The other tabs hold no request of their own by which to notice an outage.
    if (!answer) around.ports.tabs.announce('changes');
    // If the cursor has moved meanwhile, the next wait tells whether that sync brought the change.
    if (!answer || cache.cursor === cursor) await engine.syncQuietly();
    const { online, failing } = stores.status.getState();
    if (online && (!answer || failing)) await clock.sleep(backoff(failures++), signal);
    else failures = 0;
  }
}
