import {
  documentBundleSchema,
  documentSchema,
  forbidden,
  notFound,
  timelineOf,
  timelineSchema,
  type Viewed,
} from '@docflow/domain';
import { query, type Context } from '../api/endpoint';
import { loadBundles } from './bundles';
import { loadSlice, requireView, showDocument } from './load';

/** The view for someone who may read the Timeline and the comments too. */
export async function requireFullView(context: Context, id: string): Promise<Viewed> {
  const viewed = requireView(context, await loadSlice(context, id));
  if (viewed.document.access === 'task') throw forbidden("A task shows only a document's fields and files");
  return viewed;
}

export const getDocument = query({
  method: 'GET',
  path: '/documents/:id',
  summary: 'Read a document; this does not count as opening it',
  reply: documentSchema,
  run: (call) => showDocument(call, call.id),
});

export const getTimeline = query({
  method: 'GET',
  path: '/documents/:id/timeline',
  summary: 'Read every step that the caller may see, and where the document is',
  reply: timelineSchema,
  run: async (call) => timelineOf(await requireFullView(call, call.id)),
});

export const getDocumentBundle = query({
  method: 'GET',
  path: '/documents/:id/bundle',
  summary: 'Read a document with its steps and latest comments, as sync sends it',
  reply: documentBundleSchema,
  async run(call) {
    const [found] = await loadBundles(call, [call.id]);
    if (!found) throw notFound();
    return found.bundle;
  },
});
