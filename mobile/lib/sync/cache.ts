// What the server has confirmed. Queued actions are never written into it, so a refusal needs no undo.
import {
  pulledDocuments,
  workingSet,
  type Changes,
  type DocumentBundle,
  type NotificationPage,
  type Organization,
  type TaskBundle,
  type UserProfile,
} from '@docflow/domain';

export type Bundle = DocumentBundle | TaskBundle;

/** Never changed in place, so that identity tells what needs saving or drawing again. */
export interface Entry {
  bundle: Bundle;
  /** In characters of JSON. */
  size: number;
  /** The fresh sync in or after which it arrived. */
  mark: string;
}

export type Entries = ReadonlyMap<string, Entry>;

export interface Cache {
  cursor: string | null;
  mark: string;
  /** The progress of a fresh sync that is under way. */
  fresh: { done: number; total: number } | null;
  /** Some of the user's documents or tasks are not here. */
  partial: boolean;
  lastSyncAt: string | null;
  me: UserProfile | null;
  organization: Organization | null;
  notifications: NotificationPage;
  entries: Entries;
  /** Only the top of the Inbox has been read from storage so far. Such a cache is never synced or stored. */
  opening?: true;
}

export const emptyCache: Cache = {
  cursor: null,
  mark: '',
  fresh: null,
  partial: false,
  lastSyncAt: null,
  me: null,
  organization: null,
  notifications: { items: [], next: null, unread: 0 },
  entries: new Map(),
};

export const subjectOf = (bundle: Bundle): { id: string; title: string } =>
  'document' in bundle ? bundle.document : bundle.task;

export const documentsIn = (entries: Entries): DocumentBundle['document'][] =>
  [...entries.values()].flatMap(({ bundle }) => ('document' in bundle ? bundle.document : []));

export const tasksIn = (entries: Entries): TaskBundle['task'][] =>
  [...entries.values()].flatMap(({ bundle }) => ('task' in bundle ? bundle.task : []));

function changedEntries(before: Entries, changes: Changes, mark: string, sweep: boolean): Entries {
  const { documents = [], tasks = [], comments = [], dropDocuments = [], dropTasks = [] } = changes;
  if (!sweep && ![documents, tasks, comments, dropDocuments, dropTasks].some(({ length }) => length))
    return before;
  const entries = new Map(before);
  const put = (bundle: Bundle, arrived: string): unknown =>
    entries.set(subjectOf(bundle).id, { bundle, size: JSON.stringify(bundle).length, mark: arrived });

  for (const bundle of [...documents, ...tasks]) put(bundle, mark);
  for (const comment of comments) {
    const entry = entries.get(comment.parentId);
    if (!entry || entry.bundle.comments.some(({ id }) => id === comment.id)) continue;
    const thread = [...entry.bundle.comments, comment];
    const older = thread.length > workingSet.comments && { olderComments: true as const };
    put({ ...entry.bundle, comments: thread.slice(-workingSet.comments), ...older }, entry.mark);
  }
  for (const id of [...dropDocuments, ...dropTasks]) entries.delete(id);
  if (sweep) for (const [id, entry] of entries) if (entry.mark !== mark) entries.delete(id);
  return entries;
}

/** The old documents stay readable during a fresh sync; those that it did not send go when it ends. */
export function applyChanges(cache: Cache, changes: Changes, newMark: () => string): Cache {
  const mark = changes.reset ? newMark() : cache.mark;
  const fresh = changes.reset ? { done: 0, total: changes.total ?? 0 } : cache.fresh;
  const documents = pulledDocuments(changes);
  return {
    cursor: changes.cursor,
    mark,
    fresh:
      fresh && changes.more ? { ...fresh, done: Math.min(fresh.total, fresh.done + documents.length) } : null,
    partial: changes.reset ? Boolean(changes.partial) : cache.partial,
    lastSyncAt: cache.lastSyncAt,
    me: changes.me ?? cache.me,
    organization: changes.organization ?? cache.organization,
    notifications: changes.notifications ?? cache.notifications,
    entries: changedEntries(cache.entries, { ...changes, documents }, mark, fresh !== null && !changes.more),
  };
}
