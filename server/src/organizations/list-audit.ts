import { auditEntrySchema, pageOf, pageQuery } from '@docflow/domain';
import { query } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import { requireAdmin } from '../api/refusals';

export const listAudit = query({
  method: 'GET',
  path: '/audit',
  summary: "List the organization's audit log, newest first",
  input: pageQuery,
  reply: pageOf(auditEntrySchema),
  async run(call) {
    requireAdmin(call.actor);
    const { limit, cursor } = call.input();
    const after = keyAfter(cursor, /^\w+$/);
    // The cursor is an id, since `seq` would tell how busy other organizations are.
    const rows = await call.db
      .selectFrom('audit_log')
      .select(['id', 'action', 'actor_name as actorName', 'subject', 'detail', 'at'])
      .where('org_id', '=', call.actor.orgId)
      .$if(after !== null, (entries) =>
        entries.where('seq', '<', (eb) => eb.selectFrom('audit_log').select('seq').where('id', '=', after)),
      )
      .orderBy('seq', 'desc')
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      ({ id }) => id,
      (entry) => entry,
    );
  },
});
