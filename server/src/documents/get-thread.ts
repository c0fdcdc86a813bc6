import { documentRowSchema, limits, pageOf } from '@docflow/domain';
import { sql } from 'kysely';
import { query } from '../api/endpoint';
import { documentPage, listedRows } from '../inbox/rows';
import { canRead, showDocument } from './load';

export const getThread = query({
  method: 'GET',
  path: '/documents/:id/thread',
  summary:
    'List the documents that this one answers or is answered by, oldest first, as far as the caller may read',
  reply: pageOf(documentRowSchema),
  async run(call) {
    const { actor, id } = call;
    await showDocument(call, id);
    const rows = sql`
      with recursive thread(id) as (
        select ${id}::id
        union
        select link.other from thread t cross join lateral (
          select reply_to_id as other, id as reply from documents where id = t.id and reply_to_id is not null
          union all
          select id, id from documents where reply_to_id = t.id
        ) link
        where ${canRead(actor, 'link.other')} and exists (
          select from custodies
          where document_id = link.reply and org_id = ${actor.orgId} and data ->> 'knowsReplyTo' = 'true')
      )
      ${listedRows(actor, sql`(select id, ref_no, facts from thread join documents using (id))`, sql`''`)}
      order by listed.facts ->> 'createdAt', listed.ref_no limit ${limits.pageMax}`;
    return documentPage(call, rows, limits.pageMax);
  },
});
