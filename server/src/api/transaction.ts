import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { Outbox } from './outbox';
import type { Services } from './services';

/**
 * Ordinary writes share one lock, and a change to people takes it alone. So a write always sees the staff
 * as it is, and a deactivation never misses a document that was being routed to that person.
 */
export type Lock = 'shared' | 'people';

export interface Transaction {
  db: Db;
  outbox: Outbox;
  now: Date;
}

export interface Write extends Transaction {
  /** This write's place in the order of deliveries and changes to people. */
  tick: number;
}

export const nextTick = sql<number>`nextval('ticks')`;

/** Runs one write. `turn` names something that concurrent calls must take turns on, such as a key. */
export async function transact<Result>(
  services: Services,
  options: { lock?: Lock | undefined; turn?: string | undefined },
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const outbox = new Outbox();
  const result = await services.db.transaction().execute(async (db) => {
    const lock = sql.raw(
      options.lock === 'people' ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared',
    );
    await sql`select ${lock}(1, 1), pg_advisory_xact_lock(hashtextextended(${options.turn ?? null}, 0))`.execute(
      db,
    );
    const now = services.clock();
    const value = await work({ db, outbox, now });
    await outbox.flush(db, now);
    return value;
  });
  services.wakeUps.announce(outbox.audiences());
  for (const step of outbox.afterCommit) await step();
  return result;
}

/** For a write that is not a `command`, such as an activation, and that changes who belongs where. */
export const changePeople = <Result>(
  services: Services,
  work: (write: Write) => Promise<Result>,
): Promise<Result> =>
  transact(services, { lock: 'people' }, async (transaction) => {
    const { rows } = await sql<{ tick: number }>`select ${nextTick} as tick`.execute(transaction.db);
    return work({ ...transaction, tick: rows[0]?.tick ?? 0 });
  });
