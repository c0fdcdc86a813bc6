import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import axios, { getAdapter } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { compressing } from '../../lib/api/compressing';
import { gzipped } from '../../lib/api/gzip.web';

const queue = { actions: Array(100).fill({ text: 'Đã xem' }) };

/** Posts to a server that answers a gzipped body with this status, and returns what that server read. */
async function post(body: object, packedStatus: number, pack = gzipped) {
  const seen: [encoding: string, body: unknown][] = [];
  const server = createServer(async (request, response) => {
    const encoding = request.headers['content-encoding'] ?? 'plain';
    const bytes = await buffer(request);
    seen.push([encoding, JSON.parse(String(encoding === 'gzip' ? gunzipSync(bytes) : bytes))]);
    response.writeHead(encoding === 'gzip' ? packedStatus : 200).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const adapter = compressing(getAdapter('http'), pack);
  const { config } = await axios
    .post('/sync', body, { baseURL, adapter, proxy: false })
    .catch((error) => error);
  // A call is repeated from this after a refresh of the token.
  expect([config.data, config.headers['Content-Encoding']]).toEqual([JSON.stringify(body), undefined]);
  return seen;
}

test('a long queue goes gzipped, and a short request as it is', async () => {
  expect(await post(queue, 200)).toEqual([['gzip', queue]]);
  expect(await post(queue, 401)).toEqual([['gzip', queue]]);
  expect(await post({ cursor: 'c' }, 200)).toEqual([['plain', { cursor: 'c' }]]);
});

test.each([400, 403, 415])(
  'a gzipped queue that is turned away with %i is sent again as it is',
  async (status) => {
    expect(await post(queue, status)).toEqual([
      ['gzip', queue],
      ['plain', queue],
    ]);
  },
);

test('a browser that cannot compress sends the queue as it is', async () => {
  expect(await post(queue, 200, () => Promise.reject(new ReferenceError()))).toEqual([['plain', queue]]);
});
