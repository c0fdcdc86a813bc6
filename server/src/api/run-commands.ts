import { Refusal } from '@docflow/domain';
import { sql } from 'kysely';
import { accountsJson, requireActive, type Account } from '../accounts/account';
import { documentTurn, lockAhead } from '../documents/load';
import { callOf, contextOf, isId } from './call';
import type { Command, Context, Job } from './endpoint';
import { fingerprintOf, keptFor, storeKeys, type Kept } from './idempotency';
import type { Services } from './services';
import { nextTick, transact, type Opening, type Transaction } from './transaction';

export type Outcome = { reply: unknown } | { refusal: Refusal };

export function replyOf(outcome: Outcome): unknown {
  if ('refusal' in outcome) throw outcome.refusal;
  return outcome.reply;
}

/** The document that a job changes, if the job can share a transaction. */
export function documentOf(job: Job): string | undefined {
  const id = job.endpoint.document?.(job);
  return id !== undefined && isId(id) ? id : undefined;
}

export const keyTurn = ({ caller, key }: Job): string[] => (key === undefined ? [] : [`${caller.id} ${key}`]);

function turnsOf(job: Job): string[] {
  const document = documentOf(job);
  const subject = document === undefined ? job.id : documentTurn(document);
  return subject === undefined ? keyTurn(job) : [...keyTurn(job), subject];
}

interface Callers {
  tick: number;
  accounts: Account[];
  kept: (Kept | null)[];
}

/** Read again behind the locks: a deactivation or a move may have committed since a token was checked. */
async function readAhead(opening: Opening, jobs: Job[]): Promise<Callers> {
  const sessionIds = [...new Set(jobs.map(({ caller }) => caller.sessionId))];
  const readers = new Map<string, Set<string>>();
  for (const job of jobs) {
    const id = documentOf(job);
    if (id !== undefined) readers.set(id, (readers.get(id) ?? new Set<string>()).add(job.caller.id));
  }
  const [{ rows }] = await Promise.all([
    sql<Callers>`select ${nextTick} as tick, ${accountsJson(sessionIds)} as accounts, ${keptFor(jobs)} as kept`.execute(
      opening.db,
    ),
    lockAhead(
      opening,
      [...readers].map(([id, users]) => ({ id, users: [...users] })),
    ),
  ]);
  return rows[0] as Callers;
}

/** A repeat succeeds even if the record has since gone out of the caller's sight; it then gets only the id. */
async function repeat(endpoint: Command, context: Context<Account>, id: string | null): Promise<unknown> {
  if (id === null) return undefined;
  try {
    return (await endpoint.show?.(context, id)) ?? { id };
  } catch (error) {
    if (error instanceof Refusal) return { id };
    throw error;
  }
}

async function runOne(
  services: Services,
  transaction: Transaction,
  job: Job,
  { accounts, tick, kept }: Omit<Callers, 'kept'> & { kept: Kept | null | undefined },
): Promise<unknown> {
  const { endpoint, caller, key } = job;
  const { db, outbox, now } = transaction;
  const account = requireActive(accounts.find(({ sessionId }) => sessionId === caller.sessionId));
  const call = callOf(endpoint, contextOf(services, db, account, now), job);
  const fingerprint = key === undefined ? undefined : fingerprintOf(job);
  if (kept) {
    if (kept.fingerprint !== fingerprint)
      throw new Refusal(422, 'key_reused', 'This Idempotency-Key was already used for a different call');
    return repeat(endpoint, call, kept.recordId);
  }

  const reply = await endpoint.run(Object.assign(call, transaction, { tick }));
  const record_id = (reply as { id?: string } | undefined)?.id;
  if (key !== undefined)
    outbox.defer(storeKeys, { user_id: caller.id, key, fingerprint, record_id, at: now });
  return reply;
}

/**
 * Runs writes in order in one transaction, each exactly once per key. Several must have different keys, and a
 * `documentOf` each. It rejects, with nothing stored, on any failure but a refusal.
 */
export async function runCommands(services: Services, jobs: Job[]): Promise<Outcome[]> {
  const beginning = {
    lock: jobs[0]?.endpoint.lock,
    turns: jobs.flatMap(turnsOf),
    first: (opening: Opening) => readAhead(opening, jobs),
  };
  try {
    return await transact(services, beginning, async (transaction, { accounts, tick, kept }) => {
      const { outbox } = transaction;
      const outcomes: Outcome[] = [];
      for (const [index, job] of jobs.entries()) {
        const { additions } = outbox;
        try {
          outcomes.push({
            reply: await runOne(services, transaction, job, { accounts, tick, kept: kept[index] }),
          });
        } catch (error) {
          // Only a rollback undoes what a command has begun to write.
          if (!(error instanceof Refusal) || jobs.length === 1 || outbox.additions > additions) throw error;
          outcomes.push({ refusal: error });
        }
      }
      return outcomes;
    });
  } catch (error) {
    if (error instanceof Refusal && jobs.length === 1) return [{ refusal: error }];
    throw error;
  }
}
