// The long simulation: `npm run simulate -- [--actions 100000] [--seed 1] [--jobs 4]`.
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { shareTestCluster } from '../../../../server/test/support/cluster';
import { simulate } from './simulate';

// Small enough that a fresh sync still brings all that a device has gathered.
const ACTIONS_A_WORLD = 1_000;

type Run = Parameters<typeof simulate>[0];
type Outcome = Awaited<ReturnType<typeof simulate>>;

function wholeNumbers() {
  const { values } = parseArgs({
    options: {
      actions: { type: 'string', default: '100000' },
      seed: { type: 'string', default: '1' },
      jobs: { type: 'string', default: String(availableParallelism()) },
    },
  });
  const numbers = { actions: Number(values.actions), seed: Number(values.seed), jobs: Number(values.jobs) };
  for (const [name, value] of Object.entries(numbers))
    if (!Number.isInteger(value) || value < 1) throw new Error(`--${name} takes a whole number from 1`);
  return numbers;
}

async function main() {
  const { actions, seed, jobs } = wholeNumbers();
  const runs: Run[] = Array.from({ length: Math.ceil(actions / ACTIONS_A_WORLD) }, (_, index) => ({
    seed: seed + index,
    actions: Math.min(ACTIONS_A_WORLD, actions - index * ACTIONS_A_WORLD),
  }));
  const totals: Record<string, number> = {};
  const job = () =>
    new Promise<void>((resolve, reject) => {
      const worker = fork(process.argv[1]!);
      let run: Run | undefined;
      const next = () => {
        run = runs.shift();
        if (run) worker.send(run);
        else worker.disconnect();
      };
      worker.on('message', ({ violations, counts, faults }: Outcome) => {
        for (const [name, count] of Object.entries({ ...counts, violations: violations.length, ...faults }))
          totals[name] = (totals[name] ?? 0) + count;
        console.log(
          [`Seed ${run?.seed}: ${totals.actions} actions so far`, ...violations.slice(0, 10)].join('\n  '),
        );
        next();
      });
      worker.on('exit', () => (run ? reject(new Error(`Seed ${run.seed} did not finish`)) : resolve()));
      next();
    });

  const stopCluster = await shareTestCluster();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => {
      console.table(totals);
      void stopCluster().finally(() => process.exit(1));
    });
  await Promise.all(Array.from({ length: jobs }, job)).finally(stopCluster);
  console.table(totals);
  process.exitCode = totals.violations ? 1 : 0;
}

if (process.send) {
  process.on('message', async (run: Run) => process.send?.(await simulate(run)));
  process.on('disconnect', () => process.exit());
} else void main();
