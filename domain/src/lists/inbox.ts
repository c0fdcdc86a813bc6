// The Inbox's order and filters. The server repeats them in SQL, and a property test holds the two equal.
import { z } from 'zod';
import { filter, priorities, searchQuery, type Priority } from '../basics/fields';
import { compareText, foldText, searchTextOf } from '../basics/text';
import { documentStates, type DocumentRow, type DocumentState } from '../documents/shapes';
import { taskStates, type TaskRow, type TaskState } from '../tasks/shapes';

export const inboxTabs = ['documents', 'tasks', 'sent'] as const;
export type InboxTab = (typeof inboxTabs)[number];

export const inboxQuery = searchQuery.extend({
  tab: filter(z.enum(inboxTabs)).transform((tab) => tab ?? 'documents'),
  state: filter(z.enum([...documentStates, ...taskStates])),
  priority: filter(z.enum(priorities)),
  overdue: filter(z.stringbool()).describe('True keeps only what is overdue'),
});
export type InboxQuery = z.output<typeof inboxQuery>;

export interface InboxFilters {
  state?: DocumentState | TaskState | undefined;
  priority?: Priority | undefined;
  overdue?: boolean | undefined;
  q?: string | undefined;
}

/** The states in which a document still waits for someone, and so can be late. */
export const pendingStates: readonly DocumentState[] = ['in_circulation', 'returned', 'approved'];
export const unfinishedTaskStates: readonly TaskState[] = ['open', 'in_progress'];

export const isDocumentOverdue = (row: Pick<DocumentRow, 'state' | 'dueOn'>, today: string): boolean =>
  row.dueOn !== null && row.dueOn < today && pendingStates.includes(row.state);

export const isTaskOverdue = (task: Pick<TaskRow, 'state' | 'dueDate'>, today: string): boolean =>
  task.dueDate < today && unfinishedTaskStates.includes(task.state);

type Searched = Pick<DocumentRow, 'title' | 'refNo' | 'senderRef' | 'correspondent' | 'incomingNo'>;

export const documentSearchText = (row: Searched): string =>
  searchTextOf([row.title, row.refNo, row.senderRef, row.correspondent, row.incomingNo]);

/** A search or a state filter looks past what is waiting, at all that the user may read. */
export const coversEverything = ({ q, state }: InboxFilters): boolean => Boolean(state || foldText(q ?? ''));

/** Sorts after every real deadline. */
export const NO_DEADLINE = '9999-99-99';

/** The fields that the Documents and Sent tabs read. */
export type ListedDocument = Searched &
  Pick<DocumentRow, 'id' | 'state' | 'priority' | 'waiting' | 'unread' | 'dueOn' | 'movedAt' | 'sentAt'>;

export const byDocumentOrder = (a: ListedDocument, b: ListedDocument): number =>
  Number(b.unread) - Number(a.unread) ||
  compareText(a.dueOn ?? NO_DEADLINE, b.dueOn ?? NO_DEADLINE) ||
  compareText(b.movedAt, a.movedAt) ||
  compareText(a.id, b.id);

const bySentOrder = (a: ListedDocument, b: ListedDocument): number =>
  compareText(b.sentAt ?? '', a.sentAt ?? '') || compareText(a.id, b.id);

// Folding is the slow part of a search, and rows never change in place.
const foldedRows = new WeakMap<object, string>();

function matcher<Row extends { state: string; priority: Priority }>(
  filters: InboxFilters,
  fold: (row: Row) => string,
  isOverdue: (row: Row) => boolean,
): (row: Row) => boolean {
  const needle = foldText(filters.q ?? '');
  const folded = (row: Row): string => {
    let text = foldedRows.get(row);
    if (text === undefined) foldedRows.set(row, (text = fold(row)));
    return text;
  };
  return (row) =>
    (!filters.state || row.state === filters.state) &&
    (!filters.priority || row.priority === filters.priority) &&
    (!filters.overdue || isOverdue(row)) &&
    (!needle || folded(row).includes(needle));
}

export function listDocuments<Row extends ListedDocument>(
  rows: readonly Row[],
  tab: 'documents' | 'sent',
  filters: InboxFilters,
  today: string,
): Row[] {
  const matches = matcher<Row>(filters, documentSearchText, (row) => isDocumentOverdue(row, today));
  if (tab === 'sent') return rows.filter((row) => row.sentAt !== null && matches(row)).sort(bySentOrder);
  const everything = coversEverything(filters);
  return rows.filter((row) => (everything || row.waiting) && matches(row)).sort(byDocumentOrder);
}

/** Tasks assigned to or by the user, soonest due first; finished ones only under a search or state filter. */
export function listTasks<Row extends TaskRow>(
  rows: readonly Row[],
  userId: string,
  filters: InboxFilters,
  today: string,
): Row[] {
  const matches = matcher<Row>(
    filters,
    (row) => foldText(row.title),
    (row) => isTaskOverdue(row, today),
  );
  const everything = coversEverything(filters);
  return rows
    .filter((row) => row.assigneeId === userId || row.assignerId === userId)
    .filter((row) => (everything || unfinishedTaskStates.includes(row.state)) && matches(row))
    .sort((a, b) => compareText(a.dueDate, b.dueDate) || compareText(a.id, b.id));
}
