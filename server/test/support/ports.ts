import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** A loopback port, held until `release` so that no other test takes it meanwhile. */
export async function reservePort() {
  const holder = createServer().unref();
  await once(holder.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (holder.address() as AddressInfo).port,
    release: async () => void (await once(holder.close(), 'close')),
  };
}

export async function freePort() {
  const { port, release } = await reservePort();
  await release();
  return port;
}
