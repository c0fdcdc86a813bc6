import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { webApp } from '../../src/http/web-app';
import { tempDir } from '../support/temp-dir';

const BUNDLE = `entry-${'0a'.repeat(16)}.js`;

async function serveBuild() {
  const webDir = join(tempDir(), 'web');
  mkdirSync(webDir);
  const files = { 'index.html': 'page', 'sw.js': 'worker', [BUNDLE]: 'code', '../outside.txt': 'private' };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(webDir, name), text);
  writeFileSync(join(webDir, `${BUNDLE}.br`), brotliCompressSync('code'));
  const app = fastify();
  await webApp(app, { webDir });
  return (url: string, headers = {}) => app.inject({ url, headers });
}

test("the root leads to the app, and any screen's address gets the page under its security policy", async () => {
  const get = await serveBuild();
  expect((await get('/')).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/documents/abc?tab=sent']) {
    const { body, headers } = await get(url);
    expect(body).toBe('page');
    expect(headers['content-security-policy']).toMatch(
      /default-src 'none'; script-src 'self' 'wasm-unsafe-eval';/,
    );
  }
});

test('only files named by their content are cached for good', async () => {
  const get = await serveBuild();
  const { headers } = await get(`/app/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const url of ['/app/', '/app/sw.js'])
    expect((await get(url)).headers['cache-control']).toBe('no-cache');

  const gone = await get(`/app/entry-${'ff'.repeat(16)}.js`);
  expect(gone.statusCode).toBe(404);
  expect(gone.headers['cache-control']).not.toContain('immutable');
});

test.each(['/app/..%2Foutside.txt', '/app/%00.js', `/app/${'a'.repeat(5000)}.js`])(
  'a path that names no file of the build is refused (%#)',
  async (url) => {
    const get = await serveBuild();
    expect((await get(url)).statusCode).toBeOneOf([400, 403, 404]);
  },
);
