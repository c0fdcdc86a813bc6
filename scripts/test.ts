import { attempt, progress, stop } from './lib/run';
import { ensureChromium, ensurePostgres } from './lib/system-packages';

const SUITES: Record<string, [string, ...string[]]> = {
  'rules and server': ['npx', 'vitest', 'run'],
  'app, as Android and iOS': ['npm', 'test', '--workspace', 'mobile'],
  browser: ['npx', 'playwright', 'test'],
};

await ensurePostgres();
await ensureChromium();
await import('./build');
process.env.TEST_BUNDLE = '1';

const failed: string[] = [];
for (const [name, command] of Object.entries(SUITES)) {
  progress(`\nTests: ${name}`);
  if (!(await attempt(command))) failed.push(name);
}
if (failed.length > 0) stop(`\nFailed: ${failed.join('; ')}.`);
progress('\nAll tests passed.');
