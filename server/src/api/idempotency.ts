import { createHash } from 'node:crypto';
import { compareText } from '@docflow/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { inserting } from '../db/statements';
import type { Job } from './endpoint';

/** What is kept of a call that was made with a key. */
export interface Kept {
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

export const fingerprintOf = ({ endpoint: { method, path }, id, raw, identity }: Job): string =>
  createHash('sha256')
    .update(JSON.stringify([method, path, id, canonical(identity ?? raw ?? {}, BODY_DEPTH)]))
    .digest('base64url')
    .slice(0, 22);

export const storeKeys = inserting(
  'idempotency_keys',
  'user_id text, key text, fingerprint text, record_id text, at timestamptz',
);

/** For each call, what is kept under its key, as a column of JSON. */
export const keptFor = (
  calls: Pick<Job, 'caller' | 'key'>[],
): ReturnType<typeof sql<(Kept | null)[]>> => sql`(
  select json_agg((
    select json_build_object('fingerprint', fingerprint, 'recordId', record_id)
    from idempotency_keys where user_id = t.user_id and key = t.key) order by place)
  from unnest(${calls.map(({ caller }) => caller.id)}::text[], ${calls.map(({ key }) => key ?? null)}::text[])
    with ordinality t(user_id, key, place))`;

export async function isKnownKey(db: Db, call: Pick<Job, 'caller' | 'key'>): Promise<boolean> {
  if (call.key === undefined) return false;
  const { rows } = await sql<{ kept: (Kept | null)[] }>`select ${keptFor([call])} as kept`.execute(db);
  return Boolean(rows[0]?.kept[0]);
}
