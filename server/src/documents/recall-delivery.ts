import { documentSchema, recall, recallInput, requireReader } from '@docflow/domain';
import { sql } from 'kysely';
import { command } from '../api/endpoint';
import { subjects } from '../sync/feed';
import { lockDocument, showDocument } from './load';
import { beginChange, saveAndShow } from './save';

export const recallDelivery = command({
  method: 'POST',
  path: '/documents/:id/recall',
  summary: 'Withdraw a delivery that nobody has opened or acted on',
  input: recallInput,
  reply: documentSchema,
  async run(call) {
    const { db, outbox, id } = call;
    const loaded = await lockDocument(call, id);
    const position = requireReader(loaded.record, call.actor);
    const { stepId } = call.input();
    const change = beginChange(call, loaded);
    recall(change, position, stepId);

    // Someone told by one route both in person and through a department keeps the notification of the other.
    const { rows } = await sql<{ user_id: string }>`
      with told as (select id, cardinality(step_ids) = 1 as alone from notifications
          where ref_id = ${id} and ${stepId} = any(step_ids)),
        kept as (update notifications set step_ids = array_remove(step_ids, ${stepId})
          where id in (select id from told where not alone))
      delete from notifications where id in (select id from told where alone) returning user_id`.execute(db);
    for (const row of rows) outbox.publish({ audience: row.user_id, subject: subjects.notifications });
    return saveAndShow(call, change, loaded);
  },
  show: showDocument,
});
