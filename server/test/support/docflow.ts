import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { Postmaster } from '../../src/postgres/postmaster';
import { freePort } from './ports';
import { tempDir } from './temp-dir';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
// `npm test` has just built the bundle, which is what operators run and starts faster than the source.
const PROGRAM = process.env.TEST_BUNDLE
  ? ['server/dist/docflow.mjs']
  : ['--import', 'tsx', 'server/src/cli/docflow.ts'];

export type Env = Record<string, string>;

/** Settings for a server with a port and a private cluster of its own, which is stopped when the test ends. */
export async function newInstallation(parent = tempDir()) {
  const env = { DATA_DIR: join(parent, 'data'), PORT: String(await freePort()) };
  onTestFinished(() => new Postmaster(join(env.DATA_DIR, 'postgres')).stop());
  return env;
}

export function postmasterPid(dataDir: string) {
  return Number.parseInt(readFileSync(join(dataDir, 'postgres/postmaster.pid'), 'utf8'));
}

function launch(args: string[], env: Env) {
  const child = spawn(process.execPath, [...PROGRAM, ...args], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop()));
  return { child, output, ended, stop };
}

/** Runs a `docflow` command, as a process of its own, to its end. */
export function docflow(args: string[], env: Env = {}) {
  return launch(args, env).ended;
}

/** Starts `docflow serve` as a process of its own, and waits until it says that it is ready. */
export async function startDocflow(env: Env, command = 'serve') {
  const { child, output, ended, stop } = launch([command], env);
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', () => output.stderr.includes('is ready at') && resolve());
    void ended.then(({ stderr }) => reject(new Error(`docflow ${command} ended: ${stderr}`)));
  });
  return { url: `http://127.0.0.1:${env.PORT}`, output, stop };
}
