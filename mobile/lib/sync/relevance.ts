// What a device keeps first when it cannot keep everything.
import { compareText, unfinishedTaskStates, type Attachment } from '@docflow/domain';
import { orderedDocuments } from '../documents/ordered';
import { tasksIn, type Cache, type Entries, type Entry } from './cache';

/** Unfinished tasks and their documents, then the Inbox in its order, then the rest, latest first. */
function idsByRelevance(entries: Entries): string[] {
  const documents = orderedDocuments(entries);
  const tasks = tasksIn(entries).sort((a, b) => compareText(a.dueDate, b.dueDate));
  const unfinished = tasks.filter(({ state }) => unfinishedTaskStates.includes(state));
  const waiting = documents.filter((document) => document.waiting);
  const others = documents
    .filter((document) => !document.waiting)
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  const ids = [
    ...unfinished.flatMap(({ id, documentId }) =>
      documentId && entries.has(documentId) ? [id, documentId] : id,
    ),
    ...[...waiting, ...others, ...tasks].map(({ id }) => id),
  ];
  return [...new Set(ids)];
}

export function sizeOf(entries: Iterable<Entry>): number {
  let size = 0;
  for (const entry of entries) size += entry.size;
  return size;
}

/** The most relevant entries that `admits` lets in, asked in order. */
export function mostRelevant(entries: Entries, admits: (entry: Entry, id: string) => boolean): Entries {
  const ranked = idsByRelevance(entries).map((id) => [id, entries.get(id) as Entry] as const);
  return new Map(ranked.filter(([id, entry]) => admits(entry, id)));
}

/** About 5,000 ordinary documents. */
const CACHE_CHARACTERS = 24_000_000;

export function withinBounds(cache: Cache): Cache {
  if (sizeOf(cache.entries.values()) <= CACHE_CHARACTERS) return cache;
  let used = 0;
  const entries = mostRelevant(cache.entries, ({ size }) => (used += size) <= CACHE_CHARACTERS);
  return { ...cache, entries, partial: true };
}

/** Every file of what is on the device, the most relevant first. */
export const cachedAttachments = ({ entries }: Cache): Attachment[] =>
  idsByRelevance(entries).flatMap((id) => {
    const { bundle } = entries.get(id) as Entry;
    return ('document' in bundle ? bundle.document : bundle.task).attachments;
  });
