import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/connect';
import { isMember, loadAccounts, requireActive, type Account } from './account';

export interface AccountFinder {
  /** The active account behind a session. Calls that arrive in one turn of the event loop share a query. */
  current(sessionId: string): Promise<Account>;
  /** A member as they were last found. Only their ids are sure to be the same now. */
  lastSeen(sessionId: string): Account | undefined;
}

export function createAccountFinder(db: Db): AccountFinder {
  const seen = new LRUCache<string, Account>({ max: 10_000 });
  const loader = new DataLoader((ids: readonly string[]) => loadAccounts(db, ids), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: setImmediate,
  });
  return {
    async current(sessionId) {
      const found = await loader.load(sessionId);
      if (found?.active && isMember(found)) seen.set(sessionId, found);
      else seen.delete(sessionId);
      return requireActive(found);
    },
    lastSeen: (sessionId) => seen.get(sessionId),
  };
}
