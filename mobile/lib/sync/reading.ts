// Unread marks, with the read marks that are still queued laid over them.
import type { DocumentRow, DocumentView, Notification } from '@docflow/domain';
import { documentRead, notificationRead, queuedReads, type NewAction } from './actions';
import { device } from './device';
import { ignore } from './timing';

export type Reads = ReadonlyMap<string, number>;

const readRows = new WeakMap<DocumentRow, DocumentRow>();

/** A mark covers only the revision that the user saw, so a later delivery stays unread. */
export function withRead(row: DocumentRow, reads: Reads): DocumentRow {
  if (!row.unread || (reads.get(row.id) ?? -1) < row.revision) return row;
  const read = readRows.get(row) ?? { ...row, unread: false };
  readRows.set(row, read);
  return read;
}

export const withReads = (rows: readonly DocumentRow[], reads: Reads): readonly DocumentRow[] =>
  reads.size === 0 ? rows : rows.map((row) => withRead(row, reads));

export const withNotificationRead = (notification: Notification, reads: Reads): Notification =>
  !notification.read && reads.has(notification.id) ? { ...notification, read: true } : notification;

export const currentReads = (): Reads => queuedReads(device.stores.queue.getState().actions);

/** When each mark was last asked for, so that one that the server does not take is not sent in a loop. */
const asked = new Map<string, number>();
const ASK_AGAIN_MS = 60_000;

function mark(action: NewAction, version: string): void {
  const name = `${device.owner()} ${action.subject.id} ${version}`;
  if (Math.abs(Date.now() - (asked.get(name) ?? 0)) < ASK_AGAIN_MS) return;
  asked.set(name, Date.now());
  device.account?.enqueue(action).catch(ignore);
}

/** Opening one that came from a search is also what makes sync keep it on the device. */
export function markOpened(document: DocumentView): void {
  const needed = document.unread || !device.cache.getState().entries.has(document.id);
  if (needed && (currentReads().get(document.id) ?? -1) < document.revision)
    mark(documentRead(document), `${document.revision} ${document.updatedAt}`);
}

export function markNotificationRead(notification: Notification): void {
  if (!withNotificationRead(notification, currentReads()).read) mark(notificationRead(notification.id), '');
}
