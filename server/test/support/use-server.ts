import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for a test file. The object is filled in before the first test. */
export function useServer() {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterAll(() => server.close());
  return server;
}
