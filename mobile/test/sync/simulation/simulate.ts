import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { createTestDatabase } from '../../../../server/test/support/cluster';
import { startTestServer, type TestServer } from '../../../../server/test/support/server';
import { contentOf, freshContent } from '../support/fresh-sync';
import { sound } from '../support/network';
import type { Person } from '../support/offices';
import type { App } from '../support/tablet';
import { Desk } from './desk';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { plantSequenceCursor, withoutKeys, type Planted } from './planted';
import { calmDatabase, installWitness, readWitness } from './witness';
import { foundWorld, officeEvent } from './world';

interface Run {
  seed: number;
  actions: number;
  planted?: Planted;
  /** How long a device may take to catch up once the faults have stopped. */
  patienceMs?: number;
}

const ACTIONS_AN_EVENT = 8;

async function comesTrue(check: () => boolean | Promise<boolean>, patienceMs: number) {
  for (const deadline = Date.now() + patienceMs; !(await check()); await setTimeout(100))
    if (Date.now() > deadline) return false;
  return true;
}

/** Where two values differ, as paths with both sides. */
function differences(has: unknown, should: unknown, path = ''): string[] {
  if (isDeepStrictEqual(has, should)) return [];
  if (!(has instanceof Object && should instanceof Object))
    return [`${path}: ${JSON.stringify(has)?.slice(0, 80)}, not ${JSON.stringify(should)?.slice(0, 80)}`];
  return Object.keys({ ...has, ...should }).flatMap((key) =>
    differences(Reflect.get(has, key), Reflect.get(should, key), `${path}/${key}`),
  );
}

async function storm(server: TestServer, { seed, actions, planted }: Run, ledger: Ledger, desks: Desk[]) {
  const dice = new Dice(seed);
  const world = await foundWorld(server.url);
  const between = planted === 'no idempotency key' ? withoutKeys : sound;
  desks.push(
    ...world.desks.map((desk) => new Desk({ ...desk, dice: dice.fork(), ledger, planted: between })),
  );
  const busy = () => ledger.queued < actions;
  const elsewhere = async () => {
    for (let events = 0, idle = 0; busy(); await setTimeout(5)) {
      // Devices with nothing left to act on would otherwise wait for ever.
      if (events > 10 + ledger.queued / ACTIONS_AN_EVENT && idle++ < 200) continue;
      [events, idle] = [events + 1, 0];
      const expires = dice.chance(0.1);
      if (expires) ledger.count('expired tokens');
      server.clock.advance(expires ? 3_600_000 : 1_000);
      await officeEvent(world, dice);
    }
  };
  const atDesk = async (desk: Desk) => {
    while (busy()) await desk.step();
  };
  await Promise.all([elsewhere(), ...desks.map(atDesk)]);
}

/** Signing in is all that a user does here: the queue must drain and the cache catch up by themselves. */
async function settle(server: TestServer, desks: Desk[], ledger: Ledger, patienceMs: number) {
  const violations: string[] = [];
  const everyone = async (visit: (desk: Desk, person: Person) => Promise<void>) => {
    const atDesk = async (desk: Desk) => {
      for (const person of desk.inTurn()) await visit(desk, person);
    };
    await Promise.all(desks.map(atDesk));
  };
  const holds = (desk: Desk, person: Person, check: (apps: App[]) => boolean | Promise<boolean>) =>
    comesTrue(async () => {
      await desk.sitDown(person).catch(() => undefined);
      const apps = [...desk.tablet.apps];
      return apps.every((app) => app.session.me?.id === person.id && app.status.lastSyncAt) && check(apps);
    }, patienceMs);

  await calmDatabase(server.databaseUrl);
  for (const desk of desks) desk.calm();
  await everyone(async (desk, person) => {
    if (!(await holds(desk, person, (apps) => apps.every((app) => app.waiting.length === 0))))
      violations.push(`queue not drained: ${person.email}`);
  });
  const applied = await readWitness(server.databaseUrl);
  let notSent = 0;
  await everyone(async (desk, person) => {
    let differing: string[] = [];
    const same = await holds(desk, person, async (apps) => {
      const fresh = await freshContent(person);
      differing = apps.flatMap((app) => differences(contentOf(app), fresh));
      return differing.length === 0;
    });
    if (!same)
      violations.push(`differs from a fresh sync: ${person.email} at ${differing.slice(0, 3).join('; ')}`);
    const app = await desk.sitDown(person);
    await app.account.queue.reload();
    const refused = app.account.queue.actions;
    notSent += refused.filter(({ text, subject }) => text ?? subject.type === 'task').length;
    violations.push(...ledger.judge(person.id, refused, applied));
  });
  const made = [...ledger.byUser.values()].flat();
  return {
    violations,
    counts: {
      actions: made.filter(({ key, token }) => key ?? applied.has(token)).length,
      applied: made.filter(({ token }) => applied.has(token)).length,
      'in Not sent': notSent,
      'attempts that were not stored': made.filter(({ key, token }) => !key && !applied.has(token)).length,
    },
  };
}

/** The real engine on several devices against the real server, first in a storm of faults and then in calm. */
export async function simulate(run: Run) {
  const database = await createTestDatabase();
  await installWitness(database.url);
  if (run.planted === 'a sequence cursor') await plantSequenceCursor(database.url);
  const server = await startTestServer({ settings: { databaseUrl: database.url, logLevel: 'silent' } });
  const ledger = new Ledger();
  const desks: Desk[] = [];
  try {
    await storm(server, run, ledger, desks);
    return { ...(await settle(server, desks, ledger, run.patienceMs ?? 600_000)), faults: ledger.faults };
  } finally {
    for (const { tablet } of desks) tablet.powerOff();
    await server.close();
    await database.drop();
  }
}
