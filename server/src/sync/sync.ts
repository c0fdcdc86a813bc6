import { limits, syncInput, syncResponseSchema } from '@docflow/domain';
import { query, type Endpoint, type Query } from '../api/endpoint';
import { pull } from './pull';
import { replayer } from './replay';

/** The sync call, which can replay the queueable ones among these endpoints. */
export function syncWith(endpoints: Endpoint[]): Query {
  const replay = replayer(endpoints);
  return query({
    method: 'POST',
    path: '/sync',
    summary: "Replay a device's queue, then bring the device up to date",
    access: 'account',
    bodyLimit: limits.syncBytes,
    input: syncInput,
    reply: syncResponseSchema,
    async run(call) {
      const { cursor, actions } = call.input();
      const results = await replay(call, actions ?? []);
      return { results, ...(await pull(call, cursor)) };
    },
  });
}
