import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { withPipeline, type Pipeline } from '../db/pipeline';
import type { Statement } from '../db/statements';
import { Outbox } from './outbox';
import type { Services } from './services';

/**
 * Ordinary writes share one lock, and a change to people takes it alone. So a write always sees the staff
 * as it is, and a deactivation never misses a document that was being routed to that person.
 */
export type Lock = 'shared' | 'people';

/** A transaction that is still taking its locks. */
export interface Opening extends Pick<Pipeline, 'db' | 'send'> {
  outbox: Outbox;
  /** What follows waits for other writes that have taken one of these names, such as a document's. */
  takeTurns(names: string[]): void;
}

export interface Transaction extends Opening {
  now: Date;
}

export interface Write extends Transaction {
  /** This write's place in the order of deliveries and changes to people. */
  tick: number;
}

export const nextTick = sql<number>`nextval('ticks')`;

const lockOf = (name: string): number => createHash('sha256').update(name).digest().readIntBE(0, 6);

/** In the order of their names, so that two transactions never wait for each other. */
const takingTurns = (names: string[]): Statement => sql`
  select count(pg_advisory_xact_lock(lock)) from unnest(${names.toSorted().map(lockOf)}::bigint[]) lock`;

interface Beginning<First> {
  lock?: Lock | undefined;
  turns?: string[];
  /** A read to make behind the locks, in the round trip that takes them. */
  first?: (opening: Opening) => Promise<First>;
}

/** Runs one transaction. */
export async function transact<Result, First = undefined>(
  services: Services,
  { lock, turns = [], first }: Beginning<First>,
  work: (transaction: Transaction, first: First) => Promise<Result>,
): Promise<Result> {
  const outbox = new Outbox();
  const taken = new Set<string>();
  const result = await withPipeline(services.db, async ({ db, send, settled }) => {
    const takeTurns = (names: string[]): void => {
      const needed = [...new Set(names)].filter((name) => !taken.has(name));
      for (const name of needed) taken.add(name);
      if (lock !== 'people' && needed.length > 0) send(takingTurns(needed));
    };
    try {
      send(
        `begin isolation level read committed; select pg_advisory_xact_lock${lock === 'people' ? '' : '_shared'}(1, 1)`,
      );
      takeTurns(turns);
      const [read] = await Promise.all([first?.({ db, outbox, send, takeTurns }), settled()]);
      const now = services.clock();
      const value = await work({ db, outbox, now, send, takeTurns }, read as First);
      outbox.statementsAt(now).forEach(send);
      // After a failure PostgreSQL takes this as a rollback, and `settled` throws that failure.
      send('commit');
      await settled();
      return value;
    } catch (error) {
      // A connection too broken to roll back is dropped by the pool, and the first error says why.
      await sql`rollback`.execute(db).catch(() => {});
      await settled();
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
