import { byDocumentOrder, listDocuments, type DocumentView } from '@docflow/domain';
import { documentsIn, type Entries } from '../sync/cache';

const known = new WeakMap<Entries, readonly DocumentView[]>();

/** Sorted once for each state of the cache, so that every tab and keystroke finds its rows in order. */
export function orderedDocuments(entries: Entries): readonly DocumentView[] {
  const documents = known.get(entries) ?? documentsIn(entries).sort(byDocumentOrder);
  known.set(entries, documents);
  return documents;
}

/** A search keeps each text that it has folded, so one that is thrown away speeds up the first keystroke. */
export function prepareSearch(entries: Entries): void {
  listDocuments(orderedDocuments(entries), 'documents', { q: '?' }, '');
}
