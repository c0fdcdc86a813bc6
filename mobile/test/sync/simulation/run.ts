// The long simulation: `npm run simulate -- [--actions 100000] [--seed 1]`.
import { parseArgs } from 'node:util';
import { shareTestCluster } from '../../../../server/test/support/cluster';
import { simulate } from './simulate';

// Small enough that a fresh sync still brings all that a device has gathered.
const ACTIONS_A_WORLD = 1_000;

async function main() {
  const { values } = parseArgs({
    options: { actions: { type: 'string', default: '100000' }, seed: { type: 'string', default: '1' } },
  });
  const [wanted, firstSeed] = [Number(values.actions), Number(values.seed)];
  if (!(wanted > 0) || !Number.isInteger(firstSeed))
    throw new Error('--actions and --seed take whole numbers');
  const totals: Record<string, number> = { violations: 0, actions: 0 };
  const stopCluster = await shareTestCluster();
  process.once('SIGINT', () => void stopCluster().finally(() => process.exit(130)));
  try {
    for (let seed = firstSeed; totals.actions! < wanted; seed++) {
      const actions = Math.min(ACTIONS_A_WORLD, wanted - totals.actions!);
      const { violations, counts, faults } = await simulate({ seed, actions });
      for (const [name, count] of Object.entries({ ...counts, violations: violations.length, ...faults }))
        totals[name] = (totals[name] ?? 0) + count;
      console.log([`Seed ${seed}: ${totals.actions} actions so far`, ...violations].join('\n  '));
    }
  } finally {
    await stopCluster();
  }
  console.table(totals);
  process.exitCode = totals.violations ? 1 : 0;
}

void main();
