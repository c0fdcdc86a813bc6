import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { progress, run } from './run';

const NOT_SOURCE = /^(\..*|node_modules|dist|test|coverage|android|ios|expo-env\.d\.ts)$/;
const SHARED_INPUTS = ['domain/src', 'package.json', 'package-lock.json'];

export function buildServer(): Promise<void> {
  return buildIfStale('server/dist', ['server/src', 'tsdown.config.ts'], async () => {
    progress('Building the server…');
    await run(['npx', 'tsdown', '--log-level=error']);
  });
}

export function buildWebApp(): Promise<void> {
  return buildIfStale('mobile/dist', ['mobile'], async () => {
    progress('Building the web app (a minute or two, the first time)…');
    await run(['npm', 'run', '--silent', 'export:web', '--workspace', 'mobile']);
    await precompress('mobile/dist');
  });
}

async function buildIfStale(outDir: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap(sourceFiles))
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');

  const stamp = join(outDir, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await build();
  await writeFile(stamp, fingerprint);
}

function sourceFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

async function precompress(dir: string): Promise<void> {
  const names = (await readdir(dir, { recursive: true })).filter((name) =>
    /\.(m?js|css|html|json|svg|ttf|wasm|webmanifest)$/.test(name),
  );
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await Promise.all(
    names.map(async (name) => {
      const path = join(dir, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
