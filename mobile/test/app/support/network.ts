// The native half of React Native's networking, over Node's. XMLHttpRequest and FormData stay the real ones.
import { EventEmitter } from 'node:events';
import { File } from 'expo-file-system';

type Part = { uri: string; headers: Record<string, string> };
type Body = string | { getParts(): Part[] } | null;
type Headers = Record<string, string>;

const BOUNDARY = 'native-boundary';
const events = new EventEmitter().setMaxListeners(0);
const running = new Map<number, AbortController>();
let lastId = 0;

export const network = {
  connected: true,
  /** Every request that left the device, as "POST /sync". */
  sent: [] as string[],
  disconnect() {
    this.connected = false;
    running.forEach((request) => request.abort());
  },
};

function multipart(parts: Part[]) {
  const pieces = parts.flatMap(({ uri, headers }) => {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, new File(uri).bytesSync(), '\r\n'];
  });
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

async function exchange(method: string, url: string, headers: Headers, body: Body, signal?: AbortSignal) {
  if (!network.connected) throw new Error('The Internet connection appears to be offline');
  network.sent.push(`${method} ${new URL(url).pathname}`);
  if (typeof body === 'string' || body === null) return fetch(url, { method, headers, body, signal });
  const type = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
  return fetch(url, { method, headers: { ...headers, ...type }, body: multipart(body.getParts()), signal });
}

export async function downloadFile(url: string, destination: unknown, options?: { headers?: Headers }) {
  const response = await exchange('GET', url, options?.headers ?? {}, null);
  if (!response.ok) throw new Error(`UnableToDownload: ${response.status}`);
  const file = destination as File;
  file.write(new Uint8Array(await response.arrayBuffer()));
  return file;
}

export const nativeNetworking = {
  addListener(event: string, listener: (details: unknown[]) => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },

  abortRequest: (id: number) => running.get(id)?.abort(),

  async sendRequest(
    method: string,
    _name: unknown,
    url: string,
    headers: Headers,
    body: Body,
    ...rest: unknown[]
  ) {
    const id = ++lastId;
    const request = new AbortController();
    running.set(id, request);
    (rest[3] as (id: number) => void)(id);
    try {
      const response = await exchange(method, url, headers, body, request.signal);
      const text = await response.text();
      events.emit('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      events.emit('didReceiveNetworkData', [id, text]);
      events.emit('didCompleteNetworkResponse', [id, '', false]);
    } catch (error) {
      events.emit('didCompleteNetworkResponse', [id, String(error), false]);
    } finally {
      running.delete(id);
    }
  },
};
