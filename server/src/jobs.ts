import { sql } from 'kysely';
import { pruneExpired } from './accounts/prune-expired';
import type { Services } from './api/services';
import { addUpCounts } from './dashboard/add-up-counts';
import { sweepFiles } from './files/sweep-files';
import { FEED_DAYS } from './sync/feed';
import { sendReminders } from './tasks/reminders';

const MINUTE = 60_000;
const KEY_DAYS = 400;

async function prune({ db, clock }: Services): Promise<void> {
  await sql`delete from feed where at < now() - make_interval(days => ${FEED_DAYS})`.execute(db);
  const now = clock().toISOString();
  await sql`delete from idempotency_keys where at < ${now}::timestamptz - make_interval(days => ${KEY_DAYS})`.execute(
    db,
  );
}

/** Each is safe to run in several processes at once. */
const jobs: { name: string; everyMs: number; run: (services: Services) => Promise<unknown> }[] = [
  { name: 'reminders', everyMs: MINUTE / 2, run: sendReminders },
  { name: 'add up counts', everyMs: MINUTE, run: addUpCounts },
  { name: 'prune', everyMs: 6 * 60 * MINUTE, run: prune },
  { name: 'prune expired', everyMs: 60 * MINUTE, run: pruneExpired },
  { name: 'sweep files', everyMs: 6 * 60 * MINUTE, run: ({ db, files }) => sweepFiles(db, files) },
];

/** Runs each job now and then at its interval. Returns the function that stops them. */
export function startJobs(services: Services): () => Promise<void> {
  const running = new Map<string, Promise<unknown>>();
  const timers = jobs.map(({ name, everyMs, run }) => {
    const start = (): void => {
      if (running.has(name)) return;
      const done = run(services)
        .catch((err: unknown) => services.log.error({ err, job: name }, 'job failed'))
        .finally(() => running.delete(name));
      running.set(name, done);
    };
    start();
    return setInterval(start, everyMs).unref();
  });
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
