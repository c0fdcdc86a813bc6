import { open, revisionInput } from '@docflow/domain';
import { command } from '../api/endpoint';
import { lockDocument } from './load';
import { beginChange, saveChange } from './save';

export const openDocument = command({
  method: 'POST',
  path: '/documents/:id/read',
  summary: 'Record that the user opened the document, at the revision that they saw',
  status: 204,
  input: revisionInput,
  document: ({ id }) => id,
  queueable: () => true,
  async run(call) {
    const loaded = await lockDocument(call, call.id);
    const change = beginChange(call, loaded);
    open(change, call.actor, revisionInput.safeParse(call.raw).data?.revision);
    call.input();
    // An opening that was made offline may arrive after a later one.
    if (change.readRevision !== null)
      change.readRevision = Math.max(change.readRevision, loaded.readRevision ?? 0);
    await saveChange(call, change);
  },
});
