import pg from 'pg';
import { SWEEP_LOCK } from '../files/sweep-files';

export interface Snapshot {
  /** Lets pg_dump read the very same moment. */
  id: string;
  attachments: { id: string; sha256: string }[];
  migrations: string[];
}

/** Holds one moment of the database, and keeps that moment's files from being swept, while a job runs. */
export async function withSnapshot<Result>(
  databaseUrl: string,
  job: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  // A lost connection fails the next query.
  client.on('error', () => {});
  await client.connect();
  try {
    await client.query('set statement_timeout = 0; set idle_in_transaction_session_timeout = 0');
    await client.query('select pg_advisory_lock_shared($1)', [SWEEP_LOCK]);
    await client.query('begin isolation level repeatable read read only');
    const exported = await client.query('select pg_export_snapshot() as id');
    const attachments = await client.query('select id, sha256 from attachments order by id');
    const migrations = await client.query('select name from kysely_migration order by name');
    return await job({
      id: exported.rows[0].id,
      attachments: attachments.rows,
      migrations: migrations.rows.map(({ name }) => name),
    });
  } finally {
    await client.end();
  }
}
