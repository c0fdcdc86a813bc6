// Plain JavaScript, because it runs before anything is installed. Usage: node scripts/bootstrap.js <script>
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const { npm_lifecycle_event: event, npm_command: command, INIT_CWD: calledFrom } = process.env;

// "prepare" is for packing and for installs from a git URL. A plain install in the checkout needs no build.
if (event === 'prepare' && ['ci', 'install'].includes(command) && `${calledFrom}/`.startsWith(root))
  process.exit(0);

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Node.js 20.19 or later is needed, and this is ${process.versions.node}.`);
  process.exit(1);
}

function isInstalled() {
  const packagesIn = (lockfile) => JSON.parse(readFileSync(root + lockfile, 'utf8')).packages;
  if (!existsSync(`${root}node_modules/.package-lock.json`)) return false;
  const present = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, wanted]) =>
      !path || wanted.optional || wanted.devOptional || present[path]?.version === wanted.version,
  );
}

if (!isInstalled()) {
  console.error('Installing packages (a minute or two, the first time)…');
  const verb = existsSync(`${root}node_modules`) ? 'install' : 'ci';
  const options = ['--include=dev', '--no-global', '--no-audit', '--no-fund', '--loglevel=error'];
  const { status } = spawnSync('npm', [verb, ...options], { cwd: root, stdio: ['inherit', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

process.chdir(root);
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
const { register } = await import('tsx/esm/api');
register();
await import(`./${process.argv[2]}.ts`);
