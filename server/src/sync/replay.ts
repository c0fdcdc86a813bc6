import { Refusal, type SyncAction, type SyncResult } from '@docflow/domain';
import type { Account } from '../accounts/account';
import type { Command, Context, Endpoint, Job } from '../api/endpoint';
import { refusalFor } from '../api/failures';
import { replyOf, type Outcome } from '../api/run-commands';

const notQueueable = new Refusal(422, 'not_queueable', 'This call needs a connection and cannot be queued');

/** Makes the function that runs a device's queue, in order, through the same code as direct calls. */
export function replayer(
  endpoints: Endpoint[],
): (context: Context<Account>, actions: SyncAction[]) => Promise<SyncResult[]> {
  const queueable = endpoints
    .filter(
      (endpoint): endpoint is Command => endpoint.kind === 'command' && endpoint.queueable !== undefined,
    )
    .map((endpoint) => ({ endpoint, pattern: new RegExp(`^${endpoint.path.replace(':id', '([^/]+)')}$`) }));

  function jobOf(caller: Account, { key, method, path, body }: SyncAction): Job | null {
    for (const { endpoint, pattern } of queueable) {
      const match = endpoint.method === method.toUpperCase() && pattern.exec(path);
      if (match && endpoint.queueable?.(body)) return { endpoint, caller, id: match[1], raw: body, key };
    }
    return null;
  }

  return async ({ services, actor }, actions) => {
    const jobs = actions.map((action) => jobOf(actor, action));
    const outcomes = services.writes.inOrder(jobs.filter((job) => job !== null));
    const results: SyncResult[] = [];
    for (const [index, { key }] of actions.entries()) {
      try {
        const job = jobs[index];
        if (!job) throw notQueueable;
        replyOf((await outcomes.next()).value as Outcome);
        results.push({ key, status: job.endpoint.status ?? 200 });
      } catch (error) {
        const { status, code, body } = refusalFor(error, services.log);
        // A sign-in that ends halfway says nothing about the action, which must stay queued.
        if (status === 401 || code === 'account_deactivated') throw error;
        results.push({ key, status, error: body });
        if (status >= 500) break;
      }
    }
    return results;
  };
}
