import { limits, syncInput, syncResponseSchema, toEchoes } from '@docflow/domain';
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
      const input = call.input();
      const [actions, tight] = [input.actions ?? [], input.tight ?? false];
      const results = await replay(call, actions);
      const { comments, ...changes } = await pull(call, input.cursor, tight);
      return {
        results,
        ...changes,
        ...(comments && { comments: tight ? toEchoes(comments, actions) : comments }),
      };
    },
  });
}
