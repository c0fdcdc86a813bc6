import {
  isDocumentOverdue,
  type DocumentRow,
  type DocumentState,
  type DocumentSummary,
  type Page,
} from '@docflow/domain';
import { sql } from 'kysely';
import type { Member } from '../accounts/account';
import { JsonText } from '../api/endpoint';
import { pageFrom } from '../api/paging';
import type { Statement } from '../db/statements';
import { readRank } from './refresh';

export interface StoredRow {
  /** The domain's summary for the organization, as JSON text. */
  summary: string;
  state: DocumentState;
  rank: string;
  waiting: boolean;
  sentAt: string | null;
  key: string;
}

/** The organization's custody of a document, for a lateral join. `offset 0` keeps it one look-up by key. */
export const custodyOf = ({ orgId }: Member, documentId: string): Statement =>
  sql`(select * from custodies where document_id = ${sql.ref(documentId)} and org_id = ${orgId} offset 0)`;

/** Selects a `StoredRow` for each `id` in `listed`, with its custody `c` and the user's `inbox` and `sent` rows `i` and `s`. */
export const storedRows = (actor: Member, listed: Statement, key: Statement): Statement => sql`
  select c.summary, c.state, coalesce(i.rank, c.rank) as rank, i.rank is not null as waiting, s.at as "sentAt", ${key} as key
  from ${listed} listed cross join lateral ${custodyOf(actor, 'listed.id')} c
  left join lateral (select rank from inbox where document_id = c.document_id and user_id = ${actor.id} offset 0) i on true
  left join lateral (select rank, at from sent where document_id = c.document_id and user_id = ${actor.id} offset 0) s on true`;

/** Joins each stored summary to the viewer's own fields as text; parsing it only to print it again is most of the cost. */
export function documentPage(rows: StoredRow[], limit: number, today: string): JsonText<Page<DocumentRow>> {
  const { items, next } = pageFrom(
    rows,
    limit,
    (row) => row.key,
    ({ summary, state, rank, waiting, sentAt }) => {
      const { unread, dueOn } = readRank(rank);
      const overdue = isDocumentOverdue({ state, dueOn }, today);
      const own: Omit<DocumentRow, keyof DocumentSummary> = { waiting, unread, dueOn, overdue, sentAt };
      return `${summary.slice(0, -1)},${JSON.stringify(own).slice(1)}`;
    },
  );
  return new JsonText(`{"items":[${items.join()}],"next":${JSON.stringify(next)}}`);
}
