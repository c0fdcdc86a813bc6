import {
  isDocumentOverdue,
  type DocumentRow,
  type DocumentState,
  type DocumentSummary,
  type Page,
} from '@docflow/domain';
import { JsonText } from '../api/endpoint';
import { pageFrom } from '../api/paging';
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
