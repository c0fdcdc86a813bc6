// Writes sw.js into a web export: the worker's source, and the list of files that it keeps.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import ts from 'typescript';

const exported = process.argv[2] ?? 'dist';
const hashOf = (content: Buffer | string): string => createHash('sha256').update(content).digest('base64');

const files = Object.fromEntries(
  readdirSync(exported, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(exported, path)).isFile())
    .filter((path) => !/^(sw\.js|metadata\.json)$|\.(map|br|gz)$|(^|[\\/])\./.test(path))
    .sort()
    .map((path) => [path.replaceAll(sep, '/'), `sha256-${hashOf(readFileSync(join(exported, path)))}`]),
);
const build = { version: hashOf(JSON.stringify(files)).slice(0, 12), files };

const source = readFileSync(new URL('../service-worker/sw.ts', import.meta.url), 'utf8');
// The empty export is only there to give the source a scope of its own for the type checker.
const worker = ts.transpile(source.replace('export {};', ''), { target: ts.ScriptTarget.ES2022 });
writeFileSync(join(exported, 'sw.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
