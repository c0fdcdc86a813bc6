import type { AccessTokens } from '../accounts/access-tokens';
import type { AccountFinder } from '../accounts/account-finder';
import type { Secrets } from '../accounts/secrets';
import type { Db } from '../db/connect';
import type { FileStore } from '../files/file-store';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { WakeUps } from '../sync/wake-ups';
import type { Writes } from './writes';

/** What one server process shares between its calls. */
export interface Services {
  /** The pool. Inside a transaction, use the transaction's own `db`. */
  db: Db;
  files: FileStore;
  settings: Settings;
  log: Log;
  clock: () => Date;
  secrets: Secrets;
  accessTokens: AccessTokens;
  accounts: AccountFinder;
  wakeUps: WakeUps;
  writes: Writes;
}
