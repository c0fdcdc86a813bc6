import { limits, syncInput, syncResponseSchema } from '@docflow/domain';
import { syncBrotli } from '../api/compression';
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
    transport: {
      // The limit is on the unpacked bytes.
      bodyLimit: limits.syncBytes,
      decompress: { requestEncodings: ['gzip'] },
      compress: { brotliOptions: syncBrotli },
    },
    input: syncInput,
    reply: syncResponseSchema,
    async run(call) {
      const { cursor, actions, tight } = call.input();
      const results = await replay(call, actions ?? []);
      return { results, ...(await pull(call, cursor, tight ?? false)) };
    },
  });
}
