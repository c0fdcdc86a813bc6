import { expect, test } from 'vitest';
import type { Planted } from './simulation/planted';
import { simulate } from './simulation/simulate';

test(
  'once the faults stop, queues drain, each action is applied once or is in Not sent, and devices agree',
  { timeout: 900_000 },
  async () => {
    const { violations, counts } = await simulate({ seed: 1, actions: 600 });
    expect(violations).toEqual([]);
    expect(counts.applied).toBeGreaterThan(300);
  },
);

// A seed fixes the choices but not how requests interleave, so a fault gets a few worlds in which to show.
test.each<[Planted, RegExp]>([
  ['no idempotency key', /^applied twice/],
  ['a sequence cursor', /^differs from a fresh sync/],
])('the simulation catches a planted fault: %s', { timeout: 600_000 }, async (planted, symptom) => {
  let caught = false;
  for (let seed = 1; seed <= 8 && !caught; seed++) {
    const { violations } = await simulate({ seed, actions: 300, planted, patienceMs: 10_000 });
    caught =
      violations.some((violation) => symptom.test(violation)) && !violations.join().includes('not drained');
  }
  expect(caught).toBe(true);
});
