import { afterAll, afterEach, beforeAll, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../../server/test/support/server';
import type { Disk } from './disk';
import { foundOffice, type Office, type Person } from './offices';
import { Tablet } from './tablet';

/** One real server and one office for a test file. */
export function setting() {
  const made = {} as { server: TestServer } & Office;
  beforeAll(async () => {
    const server = await startTestServer({ settings: { logLevel: 'silent' } });
    Object.assign(made, { server }, await foundOffice(server.url));
  });
  afterEach(() => made.server.clock.reset());
  afterAll(() => made.server?.close());
  return made;
}

export function newTablet(serverUrl: string, disk?: Disk) {
  const tablet = new Tablet(serverUrl, disk);
  onTestFinished(() => tablet.powerOff());
  return tablet;
}

/** A tablet on which this person has signed in and synced. */
export async function tabletOf(person: Person) {
  const tablet = newTablet(person.url);
  const app = await tablet.launch();
  await app.signIn(person);
  await app.sync();
  await app.account.engine.finish();
  return { tablet, app };
}

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 40_000, interval: 20 });
