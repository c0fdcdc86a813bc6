import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { makePrivateDir } from '../data-dir';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import { lockDataDir } from './data-dir-lock';
import { Postmaster, SUPERUSER } from './postmaster';

export interface Cluster {
  url: string;
  stop(): Promise<void>;
}

interface ClusterOptions {
  dataDir: string;
  log: Log;
  /** Use the database of a server that is running on this folder, instead of refusing. */
  share?: boolean;
  /** PostgreSQL settings that replace the usual ones. */
  configuration?: Record<string, string>;
}

const WATCH_MS = 500;
// A socket's path holds 103 bytes on macOS, and ours add 23 to the folder's.
const LONGEST_DATA_DIR = 80;

/** Runs PostgreSQL in `dataDir`, on a Unix socket only, and starts it again whenever it dies. */
export async function startPrivateCluster({
  dataDir,
  log,
  share,
  configuration,
}: ClusterOptions): Promise<Cluster> {
  await makePrivateDir(dataDir);
  const short = await shortPathTo(dataDir);
  const url = `postgresql:///postgres?user=${SUPERUSER}&host=${encodeURIComponent(join(short.path, 'postgres'))}`;

  const unlock = await lockDataDir(short.path);
  if (!unlock) {
    if (share) return { url, stop: short.remove };
    await short.remove();
    throw new OperatorError(
      `Another docflow is running on ${dataDir}. Stop it first, or set another DATA_DIR.`,
    );
  }

  const postmaster = new Postmaster(join(dataDir, 'postgres'), configuration);
  const release = async () => {
    await postmaster.stop();
    await unlock();
    await short.remove();
  };
  try {
    await postmaster.start();
  } catch (error) {
    await release();
    throw error;
  }

  const stopping = new AbortController();
  const watching = keepRunning(postmaster, log, stopping.signal);
  const stop = async () => {
    stopping.abort();
    await watching;
    await release();
  };
  return { url, stop };
}

async function keepRunning(postmaster: Postmaster, log: Log, signal: AbortSignal): Promise<void> {
  while (await pause(WATCH_MS, true, { signal, ref: false }).catch(() => false)) {
    if (postmaster.status()) continue;
    log.error('PostgreSQL has stopped; starting it again');
    await postmaster.start().catch((err: unknown) => log.error({ err }, 'PostgreSQL did not start'));
  }
}

async function shortPathTo(dataDir: string): Promise<{ path: string; remove(): Promise<void> }> {
  // PostgreSQL's own tools read a comma as the start of another host.
  if (Buffer.byteLength(dataDir) <= LONGEST_DATA_DIR && !dataDir.includes(',')) {
    return { path: dataDir, remove: async () => {} };
  }
  const holder = await mkdtemp(join(tmpdir(), 'docflow-'));
  await symlink(dataDir, join(holder, 'data'));
  return { path: join(holder, 'data'), remove: () => rm(holder, { recursive: true, force: true }) };
}
