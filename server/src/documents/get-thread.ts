import { documentRowSchema, limits, pageOf } from '@docflow/domain';
import { sql } from 'kysely';
import { query } from '../api/endpoint';
import { documentPage, type StoredRow } from '../inbox/rows';
import { canRead, showDocument } from './load';

export const getThread = query({
  method: 'GET',
  path: '/documents/:id/thread',
  summary:
    'List the documents that this one answers or is answered by, oldest first, as far as the caller may read',
  reply: pageOf(documentRowSchema),
  async run(call) {
    const { db, actor, id } = call;
    await showDocument(call, id);
    const { rows } = await sql<StoredRow>`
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
      select c.summary, c.state, coalesce(i.rank, c.rank) as rank, i.rank is not null as waiting, s.at as "sentAt", '' as key
      from thread t join documents d using (id)
      join custodies c on c.document_id = t.id and c.org_id = ${actor.orgId}
      left join inbox i on i.document_id = t.id and i.user_id = ${actor.id}
      left join sent s on s.document_id = t.id and s.user_id = ${actor.id}
      order by d.facts ->> 'createdAt', d.ref_no limit ${limits.pageMax}`.execute(db);
    return documentPage(rows, limits.pageMax, call.today);
  },
});
