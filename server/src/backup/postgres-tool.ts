import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { OperatorError } from '../operator-error';
import { findInstallations } from '../postgres/binaries';

/** Runs one of PostgreSQL's own programs against the database, in the version nearest to the server's. */
export async function runPostgresTool(
  { db, databaseUrl }: { db: Db; databaseUrl: string },
  tool: 'pg_dump' | 'psql',
  args: string[],
): Promise<void> {
  const { rows } = await sql<{
    major: number;
  }>`select current_setting('server_version_num')::int / 10000 as major`.execute(db);
  const needed = rows[0]?.major ?? 0;
  const installation = findInstallations('pg_dump').findLast(({ major }) => major >= needed);
  if (!installation) {
    throw new OperatorError(
      `${tool} ${needed} or later is not installed (apt install postgresql-client-${needed}).`,
    );
  }

  // Other users of the machine can read a command line, so the password goes in the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)(
      join(installation.binDir, tool),
      ['--no-password', '--dbname', url.href, ...args],
      { env },
    );
  } catch (error) {
    const { stderr = '' } = error as { stderr?: string };
    throw new OperatorError(
      `${tool} failed: ${/(?:error|fatal): +(.*)/i.exec(stderr)?.[1] ?? 'it was interrupted'}`,
    );
  }
}
