import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { chownSync, closeSync, openSync, statSync } from 'node:fs';

const isRoot = process.getuid?.() === 0;

/** PostgreSQL refuses to run as root, so root gives a new cluster's folder to an unprivileged account. */
export function giveToUnprivilegedUser(clusterDir: string): void {
  if (!isRoot) return;
  const id = (flag: string, account: string) =>
    Number(execFileSync('id', [flag, account], { encoding: 'utf8', stdio: 'pipe' }));
  try {
    chownSync(clusterDir, id('-u', 'postgres'), id('-g', 'postgres'));
  } catch {
    chownSync(clusterDir, id('-u', 'nobody'), id('-g', 'nobody'));
  }
}

/** Runs `initdb` or `postgres` on a cluster's folder, as the folder's owner, with its output in a log file. */
export function spawnAsOwner(
  program: string,
  args: string[],
  clusterDir: string,
  logFile: string,
): ChildProcess {
  const { uid, gid } = statSync(clusterDir);
  const folder = openSync(clusterDir, 'r');
  const log = openSync(logFile, 'a', 0o600);
  // Through an inherited descriptor the owner reaches the folder without entering those above it, such as /root.
  const path = isRoot && process.platform === 'linux' ? '/proc/self/fd/3' : clusterDir;
  try {
    return spawn(program, ['-D', path, ...args], {
      ...(isRoot && { uid, gid }),
      cwd: '/',
      env: { PATH: process.env.PATH, LC_ALL: 'C', TZ: 'UTC' },
      stdio: ['ignore', log, log, folder],
      // Ctrl-C must reach the server alone, which finishes its requests and then stops the database.
      detached: true,
    });
  } finally {
    closeSync(folder);
    closeSync(log);
  }
}
