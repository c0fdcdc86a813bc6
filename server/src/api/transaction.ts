import { createHash } from 'node:crypto';
import { CompiledQuery, sql } from 'kysely';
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
  /** Waits for other writes that have taken this name, such as a document's id, and keeps it until the commit. */
  takeTurn(name: string): Promise<void>;
}

export interface Write extends Transaction {
  /** This write's place in the order of deliveries and changes to people. */
  tick: number;
}

export const nextTick = sql<number>`nextval('ticks')`;

const takingTurn = (name: string): string =>
  `pg_advisory_xact_lock(${createHash('sha256').update(name).digest().readIntBE(0, 6)})`;

/** Runs one write. `turns` are taken in the round trip that begins it. */
export async function transact<Result>(
  services: Services,
  { lock, turns = [] }: { lock?: Lock | undefined; turns?: string[] },
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const outbox = new Outbox();
  const taken = new Set(turns);
  const locks = [
    `pg_advisory_xact_lock${lock === 'people' ? '' : '_shared'}(1, 1)`,
    ...turns.map(takingTurn),
  ];
  const result = await services.db.connection().execute(async (db) => {
    const run = (text: string): Promise<unknown> => db.executeQuery(CompiledQuery.raw(text));
    const takeTurn = async (name: string): Promise<void> => {
      if (lock !== 'people' && !taken.has(name)) await run(`select ${takingTurn(name)}`);
      taken.add(name);
    };
    try {
      await run(`begin isolation level read committed; select ${locks.join()}`);
      const now = services.clock();
      const value = await work({ db, outbox, now, takeTurn });
      await outbox.flush(db, now);
      await run('commit');
      return value;
    } catch (error) {
      // A connection too broken to roll back is dropped by the pool, and the first error says why.
      await run('rollback').catch(() => {});
      throw error;
    }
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
