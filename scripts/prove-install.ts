// Installs the package outside the checkout, from its tarball and from a git URL, and runs each copy.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { freePort } from '../server/test/support/ports';
import { progress } from './lib/run';

const COMMANDS = ['serve', 'demo', 'backup', 'restore', 'verify', 'reset-password', 'signup-code'];
const scratch = mkdtempSync(join(tmpdir(), 'docflow-install-'));
// npm hands its settings down to scripts, and the copies must be installed as a stranger would.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(lifecycle|package|config_local)/.test(name)),
);

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, stdio: 'inherit' });
}

async function prove(name: string, source: string): Promise<void> {
  const home = join(scratch, name);
  mkdirSync(home);
  writeFileSync(join(home, 'package.json'), '{ "private": true }');
  npm(home, 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  assert(!existsSync(join(home, 'node_modules/expo')), 'The Expo toolchain must not be installed');

  const docflow = join(home, 'node_modules/.bin/docflow');
  const help = execFileSync(docflow, ['--help'], { encoding: 'utf8' });
  for (const command of COMMANDS) assert.match(help, new RegExp(`^  ${command} `, 'm'));

  const port = await freePort();
  const options = { cwd: home, env: { PATH: env.PATH, PORT: String(port), LOG_LEVEL: 'error' } };
  const server = spawn(docflow, ['serve'], { ...options, stdio: ['ignore', 'inherit', 'pipe'] });
  const exited = once(server, 'exit');
  try {
    const [firstLine] = await Promise.race([once(createInterface(server.stderr), 'line'), exited]);
    assert.match(String(firstLine), /is ready at/);
    await useServer(`http://127.0.0.1:${port}`);
    execFileSync(docflow, ['backup', 'backup'], options);
  } finally {
    server.kill();
    await exited;
  }
  assert.equal(server.exitCode, 0);
  progress(`Installed from the ${name}, it serves the API and the web app.`);
}

async function useServer(url: string): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1];
  assert(script, 'The web app must be served');
  const bundle = await fetch(url + script);
  assert.equal(bundle.status, 200);
  const icons = /"(\/app\/assets\/[^"]+)"/.exec(await bundle.text())?.[1];
  assert.equal((await fetch(url + icons)).status, 200, "The web app's assets must be packed");

  const registered = await fetch(`${url}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'admin@example.org', password: 'a long password', displayName: 'Admin' }),
  });
  assert.equal(registered.status, 201);
}

try {
  npm('.', 'pack', '--pack-destination', scratch);
  await prove('tarball', join(scratch, readdirSync(scratch)[0] ?? ''));
  await prove('git URL', `git+file://${process.cwd()}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
