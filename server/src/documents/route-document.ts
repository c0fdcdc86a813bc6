import {
  documentSchema,
  exchangePartners,
  route,
  routeInput,
  sliceFor,
  type DocumentFacts,
} from '@docflow/domain';
import { command, type Context } from '../api/endpoint';
import { beginAction } from './authorize';
import { loadSlices, showDocument } from './load';
import { findReachable } from './recipients';
import { saveAndShow } from './save';

async function replyPartners(context: Context, { replyToId }: DocumentFacts): Promise<string[]> {
  const [answered] = replyToId ? await loadSlices(context, [replyToId]) : [];
  const slice = answered && sliceFor(answered.record, context.actor.orgId);
  return slice ? exchangePartners(slice) : [];
}

export const routeDocument = command({
  method: 'POST',
  path: '/documents/:id/route',
  summary: 'Route a document to colleagues, departments and partners, or send it back',
  input: routeInput,
  reply: documentSchema,
  document: ({ id }) => id,
  readAhead: (db, jobs) =>
    findReachable(
      db,
      jobs.map(({ caller, raw }) => ({
        orgId: caller.orgId,
        parties:
          routeInput
            .safeParse(raw)
            .data?.recipients.map(({ toType, toId }) => ({ type: toType, id: toId })) ?? [],
      })),
    ),
  async run(call) {
    const { loaded, position, change } = await beginAction(call, 'route');
    const input = call.input();
    route(change, position, input, {
      today: call.today,
      reachable: call.ahead,
      replyPartners: await replyPartners(call, loaded.record.facts),
    });
    return saveAndShow(call, change, loaded);
  },
  show: showDocument,
});
