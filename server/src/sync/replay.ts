import { Refusal, type SyncAction, type SyncResult } from '@docflow/domain';
import type { Account } from '../accounts/account';
import type { Command, Context, Endpoint } from '../api/endpoint';
import { refusalFor } from '../api/failures';
import { runCommand } from '../api/run-command';

/** Makes the function that runs a device's queue, in order, through the same code as direct calls. */
export function replayer(
  endpoints: Endpoint[],
): (context: Context<Account>, actions: SyncAction[]) => Promise<SyncResult[]> {
  const queueable = endpoints
    .filter(
      (endpoint): endpoint is Command => endpoint.kind === 'command' && endpoint.queueable !== undefined,
    )
    .map((endpoint) => ({ endpoint, pattern: new RegExp(`^${endpoint.path.replace(':id', '([^/]+)')}$`) }));

  async function run(
    { services, actor }: Context<Account>,
    { key, method, path, body }: SyncAction,
  ): Promise<number> {
    for (const { endpoint, pattern } of queueable) {
      const match = endpoint.method === method.toUpperCase() && pattern.exec(path);
      if (!match || !endpoint.queueable?.(body)) continue;
      await runCommand(services, endpoint, {
        sessionId: actor.sessionId,
        userId: actor.id,
        id: match[1],
        raw: body,
        key,
      });
      return endpoint.status ?? 200;
    }
    throw new Refusal(422, 'not_queueable', 'This call needs a connection and cannot be queued');
  }

  return async (context, actions) => {
    const results: SyncResult[] = [];
    for (const action of actions) {
      try {
        results.push({ key: action.key, status: await run(context, action) });
      } catch (error) {
        const { status, code, body } = refusalFor(error, context.services.log);
        // A sign-in that ends halfway says nothing about the action, which must stay queued.
        if (status === 401 || code === 'account_deactivated') throw error;
        results.push({ key: action.key, status, error: body });
        if (status >= 500) break;
      }
    }
    return results;
  };
}
