// Faults that the simulation must catch. They are planted around the product, never in it.
import { randomUUID } from 'node:crypto';
import type { SyncAction, SyncResult } from '@docflow/domain';
import { runSql } from '../../../../server/test/support/cluster';
import type { Network } from '../support/network';

export type Planted = 'no idempotency key' | 'a sequence cursor';

/** The server sees a new key at each attempt, which is as good as none. */
export const withoutKeys: Network = async (call, send) => {
  const body = JSON.parse(call.data ?? '{}') as { actions?: SyncAction[] };
  const { actions } = body;
  if (!actions) return send(call);
  const data = JSON.stringify({
    ...body,
    actions: actions.map((action) => ({ ...action, key: randomUUID() })),
  });
  const response = await send({ ...call, data });
  const reply = JSON.parse(response.data) as { results: SyncResult[] };
  const results = reply.results.map((result, at) => ({ ...result, key: actions[at]?.key }));
  return { ...response, data: JSON.stringify({ ...reply, results }) };
};

/** A snapshot that forgets the transactions still open is only a number. Plant it before the server connects. */
export const plantSequenceCursor = (databaseUrl: string) =>
  runSql(
    databaseUrl,
    `create function public.pg_current_snapshot() returns pg_snapshot stable language sql as $$
       select concat(next, ':', next, ':')::pg_snapshot from pg_snapshot_xmax(pg_catalog.pg_current_snapshot()) next $$;
     do $$ begin
       execute format('alter database %I set search_path = public, pg_catalog', current_database());
     end $$`,
  );
