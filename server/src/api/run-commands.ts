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

/** Its name sorts before a document's, since some commands come to their document only later. */
export const keyTurn = ({ caller, key }: Job): string[] =>
  key === undefined ? [] : [`call ${caller.id} ${key}`];

function turnsOf(job: Job): string[] {
  const document = documentOf(job);
  const subject = document === undefined ? job.id && `record ${job.id}` : documentTurn(document);
  return subject ? [...keyTurn(job), subject] : keyTurn(job);
}

/** What is read for a job before it runs. */
interface Prepared {
  job: Job;
  /** Read again behind the locks: a deactivation or a move may have committed since the token was checked. */
  account: Account | undefined;
  kept: Kept | null | undefined;
  tick: number;
  ahead: unknown;
}

function documentsWanted(jobs: Job[]): { id: string; users: string[] }[] {
  const readers = new Map<string, Set<string>>();
  for (const job of jobs) {
    const id = documentOf(job);
    if (id !== undefined) readers.set(id, (readers.get(id) ?? new Set<string>()).add(job.caller.id));
  }
  return [...readers].map(([id, users]) => ({ id, users: [...users] }));
}

async function prepare(opening: Opening, jobs: Job[]): Promise<Prepared[]> {
  const { db } = opening;
  const sessionIds = [...new Set(jobs.map(({ caller }) => caller.sessionId))];
  const aheads = new Map<Job, unknown>();
  const [{ rows }] = await Promise.all([
    sql<{ tick: number; accounts: Account[]; kept: (Kept | null)[] }>`
      select ${nextTick} as tick, ${accountsJson(sessionIds)} as accounts, ${keptFor(jobs)} as kept`.execute(
      db,
    ),
    lockAhead(opening, documentsWanted(jobs)),
    ...[...new Set(jobs.map(({ endpoint }) => endpoint))].map(async (endpoint) => {
      const own = jobs.filter((job) => job.endpoint === endpoint);
      const values = await endpoint.readAhead?.(db, own);
      own.forEach((job, index) => aheads.set(job, values?.[index]));
    }),
  ]);
  return rows.flatMap(({ tick, accounts, kept }) =>
    jobs.map((job, index) => ({
      job,
      account: accounts.find(({ sessionId }) => sessionId === job.caller.sessionId),
      kept: kept[index],
      tick,
      ahead: aheads.get(job),
    })),
  );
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
  { job, account, kept, tick, ahead }: Prepared,
): Promise<unknown> {
  const { endpoint, caller, key } = job;
  const { db, outbox, now } = transaction;
  const call = callOf(endpoint, contextOf(services, db, requireActive(account), now), job);
  const fingerprint = key === undefined ? undefined : fingerprintOf(job);
  if (kept) {
    if (kept.fingerprint !== fingerprint)
      throw new Refusal(422, 'key_reused', 'This Idempotency-Key was already used for a different call');
    return repeat(endpoint, call, kept.recordId);
  }

  const reply = await endpoint.run(Object.assign(call, transaction, { tick, ahead }));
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
    first: (opening: Opening) => prepare(opening, jobs),
  };
  try {
    return await transact(services, beginning, async (transaction, prepared) => {
      const { outbox } = transaction;
      const outcomes: Outcome[] = [];
      for (const next of prepared) {
        const { additions } = outbox;
        try {
          outcomes.push({ reply: await runOne(services, transaction, next) });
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
