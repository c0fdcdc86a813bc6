import { createHash } from 'node:crypto';
import { compareText, Refusal } from '@docflow/domain';
import { sql } from 'kysely';
import { loadAccount, type Account } from '../accounts/account';
import type { Db } from '../db/connect';
import { callOf, contextOf } from './call';
import type { Command, Context } from './endpoint';
import type { Services } from './services';
import { nextTick, transact } from './transaction';

export interface CommandRequest {
  sessionId: string;
  userId: string;
  id: string | undefined;
  raw: unknown;
  key: string | undefined;
  /** What makes two calls the same, where that is not `raw`. */
  identity?: unknown;
}

interface Kept {
  fingerprint: string;
  recordId: string | null;
}

// No valid body is deeper, and the bound keeps a hostile one from overflowing the stack.
const BODY_DEPTH = 5;

function canonical(value: unknown, depth: number): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth === 0) return null;
  if (Array.isArray(value)) return value.map((item) => canonical(item, depth - 1));
  const entries = Object.entries(value).sort(([a], [b]) => compareText(a, b));
  return Object.fromEntries(entries.map(([name, item]) => [name, canonical(item, depth - 1)]));
}

const fingerprintOf = ({ method, path }: Command, { id, raw, identity }: CommandRequest): string =>
  createHash('sha256')
    .update(JSON.stringify([method, path, id, canonical(identity ?? raw ?? {}, BODY_DEPTH)]))
    .digest('base64url')
    .slice(0, 22);

export async function isKnownKey(db: Db, userId: string, key: string | undefined): Promise<boolean> {
  if (key === undefined) return false;
  const { rows } = await sql`select from idempotency_keys where user_id = ${userId} and key = ${key}`.execute(
    db,
  );
  return rows.length > 0;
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

/** Runs a write exactly once per key, whether it comes directly or through a device's queue. */
export function runCommand(services: Services, endpoint: Command, request: CommandRequest): Promise<unknown> {
  const { userId, key } = request;
  const subject = request.id ?? endpoint.subject?.(request.raw);
  const turns = [key && `${userId} ${key}`, subject].filter((name) => name !== undefined);
  // Read again behind the lock: a deactivation or a move may have committed since the token was checked.
  const first = (db: Db): ReturnType<typeof loadAccount<{ tick: number; kept: Kept | null }>> =>
    loadAccount(
      db,
      request.sessionId,
      sql`json_build_object('tick', ${nextTick}, 'kept', (
        select json_build_object('fingerprint', fingerprint, 'recordId', record_id)
        from idempotency_keys where user_id = u.id and key = ${key ?? null}))`,
    );
  return transact(
    services,
    { lock: endpoint.lock, turns, first },
    async (transaction, { account, extra }) => {
      const { db, outbox, now } = transaction;
      const call = callOf(endpoint, contextOf(services, db, account, now), request);
      const fingerprint = key === undefined ? undefined : fingerprintOf(endpoint, request);
      if (extra.kept) {
        if (extra.kept.fingerprint !== fingerprint)
          throw new Refusal(422, 'key_reused', 'This Idempotency-Key was already used for a different call');
        return repeat(endpoint, call, extra.kept.recordId);
      }

      const reply = await endpoint.run({ ...call, ...transaction, tick: extra.tick });
      if (key !== undefined) {
        const recordId = (reply as { id?: string } | undefined)?.id ?? null;
        outbox.defer(sql`insert into idempotency_keys (user_id, key, fingerprint, record_id, at)
        values (${userId}, ${key}, ${fingerprint}, ${recordId}, ${now.toISOString()})`);
      }
      return reply;
    },
  );
}
