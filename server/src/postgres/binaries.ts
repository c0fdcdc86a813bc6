import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { OperatorError } from '../operator-error';

export const OLDEST_MAJOR = 15;
/** Where the project's set-up puts conda-forge's build on a machine with no other way to install one. */
export const CONDA_PREFIX = join(homedir(), '.local/share/docflow/postgresql');

export interface Installation {
  binDir: string;
  major: number;
}

// Debian, Red Hat, Homebrew and Postgres.app keep each major version in a folder that is not on PATH.
const VERSIONED_HOMES = [
  { parent: '/usr/lib/postgresql', prefix: '' },
  { parent: '/usr', prefix: 'pgsql-' },
  { parent: '/opt/homebrew/opt', prefix: 'postgresql' },
  { parent: '/usr/local/opt', prefix: 'postgresql' },
  { parent: '/Applications/Postgres.app/Contents/Versions', prefix: '' },
];

/** Every usable installation that has the given program, newest first. */
export function findInstallations(program: 'postgres' | 'pg_dump'): Installation[] {
  const versioned = VERSIONED_HOMES.filter(({ parent }) => existsSync(parent)).flatMap(({ parent, prefix }) =>
    readdirSync(parent)
      .filter((name) => name.startsWith(prefix))
      .map((name) => join(parent, name, 'bin')),
  );
  const programs = [...versioned, ...(process.env.PATH ?? '').split(delimiter), join(CONDA_PREFIX, 'bin')]
    .map((dir) => join(dir, program))
    .filter((path) => existsSync(path))
    .map((path) => realpathSync(path))
    // Debian's programs on PATH are links to a wrapper, which is no installation.
    .filter((path) => path.endsWith(program));
  return [...new Set(programs)]
    .map((path) => ({ binDir: dirname(path), major: majorOf(path) }))
    .filter(({ major }) => major >= OLDEST_MAJOR)
    .sort((a, b) => b.major - a.major);
}

/** The binaries for a cluster: those of its own major version, or the newest for a new one. */
export function serverBinaries(clusterMajor?: number): Installation {
  const match = findInstallations('postgres').find(({ major }) => major === (clusterMajor ?? major));
  if (match) return match;
  throw new OperatorError(
    clusterMajor === undefined
      ? `PostgreSQL ${OLDEST_MAJOR} or later is not installed. Install it (apt install postgresql, or brew install postgresql@17), or set DATABASE_URL.`
      : `The database in DATA_DIR needs PostgreSQL ${clusterMajor}, which is not installed. Install it; to move to a newer one, run "docflow backup" and restore into an empty DATA_DIR.`,
  );
}

function majorOf(program: string): number {
  try {
    return Number(/\) (\d+)/.exec(execFileSync(program, ['--version'], { encoding: 'utf8' }))?.[1]);
  } catch {
    return 0;
  }
}
