import { accessList, deleteRefusal, requireReader } from '@docflow/domain';
import { sql } from 'kysely';
import { command } from '../api/endpoint';
import { together } from '../db/statements';
import { subjects } from '../sync/feed';
import { lockDocument } from './load';

export const deleteDraft = command({
  method: 'DELETE',
  path: '/documents/:id',
  summary: "Delete one's own draft; its number is not used again",
  status: 204,
  async run(call) {
    const { send, actor, outbox, id } = call;
    const { slice, standing } = requireReader((await lockDocument(call, id)).record, actor);
    const refusal = deleteRefusal(standing, actor);
    if (refusal) throw refusal;

    together([
      sql`delete from documents where id = ${id}`,
      sql`delete from inbox where document_id = ${id}`,
      sql`delete from comments where parent_id = ${id}`,
      sql`delete from notifications where ref_id = ${id}`,
    ]).forEach(send);
    for (const audience of accessList(slice).keys()) {
      outbox.publish({ audience, subject: subjects.document(id) });
      // Whoever inherited the draft while its creator was away had been told of it.
      if (audience !== actor.id) outbox.publish({ audience, subject: subjects.notifications });
    }
    outbox.audit({
      orgId: actor.orgId,
      action: 'draft_deleted',
      actorName: actor.displayName,
      subject: slice.facts.refNo,
    });
  },
});
