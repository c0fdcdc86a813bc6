import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ensurePostgres } from './lib/system-packages';

if (!process.env.DATABASE_URL) await ensurePostgres();

const server = spawn(process.execPath, ['--watch', '--import', 'tsx', 'server/src/cli/docflow.ts', 'serve'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
// Metro keeps the keyboard: "w" opens the web app, and a tablet scans its QR code.
const metro = spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start'], {
  cwd: 'mobile',
  stdio: 'inherit',
});

const both = [server, metro];
const stopBoth = () => both.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
await Promise.race(both.map((child) => once(child, 'exit')));
stopBoth();
