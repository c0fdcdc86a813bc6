// Most of a small write's cost is its round trips and its commit, so writes that are waiting share a transaction.
import { compareText } from '@docflow/domain';
import type { Job } from './endpoint';
import { documentOf, keyTurn, replyOf, runCommands, type Outcome } from './run-commands';
import type { Services } from './services';

/** How many shared transactions run at once. Whatever comes meanwhile waits, and goes together. */
const LANES = 3;
/** A transaction that is slow, or waits for a lock, keeps later ones from starting for no longer than this. */
const PATIENCE_MS = 50;
/** Each takes two locks, and PostgreSQL has room for 64 a connection on average. */
const JOBS_A_TRANSACTION = 50;

interface Waiting {
  jobs: Job[];
  /** Null when the shared transaction failed. */
  settle(outcomes: Outcome[] | null): void;
}

/** With a key, a job can safely be run again when nobody knows whether the shared commit went through. */
const canShare = (job: Job): boolean => job.key !== undefined && documentOf(job) !== undefined;

/** As many jobs from the front as can go in one transaction; none if the first cannot share. */
function sharable(jobs: Job[]): Job[] {
  const front = new Map<string | undefined, Job>();
  for (const job of jobs.slice(0, JOBS_A_TRANSACTION)) {
    if (!canShare(job) || front.has(job.key)) break;
    front.set(job.key, job);
  }
  return [...front.values()];
}

export class Writes {
  private waiting: Waiting[] = [];
  private busyLanes = 0;

  constructor(private readonly services: () => Services) {}

  /** Resolves with the reply, or rejects with the refusal. */
  async run(job: Job): Promise<unknown> {
    return replyOf((await this.inOrder([job]).next()).value as Outcome);
  }

  /** Yields the outcome of each of one caller's jobs, in order. A failure that is no refusal ends it. */
  async *inOrder(jobs: Job[]): AsyncGenerator<Outcome> {
    for (let done = 0; done < jobs.length;) {
      const shared = sharable(jobs.slice(done));
      const next = shared.length > 0 ? shared : jobs.slice(done, done + 1);
      const outcomes = shared.length > 0 && (await this.share(shared));
      if (outcomes) yield* outcomes;
      // One by one, so that a failure is that of its own job and of no other.
      else for (const job of next) yield* await runCommands(this.services(), [job]);
      done += next.length;
    }
  }

  private share(jobs: Job[]): Promise<Outcome[] | null> {
    return new Promise((settle) => {
      this.waiting.push({ jobs, settle });
      this.start();
    });
  }

  private start(): void {
    while (this.busyLanes < LANES && this.waiting.length > 0) void this.commit(this.takeWaiting());
  }

  /** As many callers from the front as fit in one transaction, with no key twice. */
  private takeWaiting(): Waiting[] {
    const keys = new Set<string>();
    let count = 0;
    for (const { jobs } of this.waiting) {
      const own = jobs.flatMap(keyTurn);
      if (keys.size + own.length > JOBS_A_TRANSACTION || own.some((key) => keys.has(key))) break;
      for (const key of own) keys.add(key);
      count++;
    }
    const orgOf = ({ jobs }: Waiting): string => jobs[0]?.caller.orgId ?? '';
    // In one order everywhere, since each may lock its organization's counter of incoming numbers.
    return this.waiting.splice(0, count).sort((a, b) => compareText(orgOf(a), orgOf(b)));
  }

  private async commit(group: Waiting[]): Promise<void> {
    this.busyLanes++;
    const services = this.services();
    const committed = runCommands(
      services,
      group.flatMap(({ jobs }) => jobs),
    ).catch((err: unknown) => {
      services.log.warn({ err }, 'shared transaction failed; its writes are run one by one');
      return null;
    });
    let timer: NodeJS.Timeout | undefined;
    await Promise.race([committed, new Promise((tired) => (timer = setTimeout(tired, PATIENCE_MS)))]);
    clearTimeout(timer);
    this.busyLanes--;
    this.start();
    const outcomes = await committed;
    for (const { jobs, settle } of group) settle(outcomes && outcomes.splice(0, jobs.length));
  }
}
