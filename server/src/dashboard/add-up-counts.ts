import { sql } from 'kysely';
import type { Services } from '../api/services';
import { transact } from '../api/transaction';

/** Replaces the rows that writes have added to `document_counts` by their sums, so that the Dashboard reads few. */
export const addUpCounts = (services: Services): Promise<void> =>
  transact(services, { turns: ['counts'] }, async ({ send }) =>
    send(sql`
      with parts as (
        delete from document_counts where ctid = any(array(
          select unnest(array_agg(ctid)) from document_counts group by org_id, state, pending_with having count(*) > 1))
        returning *)
      insert into document_counts select org_id, state, pending_with, sum(count) from parts
      group by org_id, state, pending_with having sum(count) <> 0`),
  );
