// The actions that a device may queue, each as the very call that the server will replay.
import {
  actionInput,
  commentInput,
  parseInput,
  previewAction,
  type DocumentView,
  type StateAction,
  type SyncAction,
  type TaskRow,
  type TaskView,
} from '@docflow/domain';

export interface Subject {
  type: 'document' | 'task';
  id: string;
}

export type TaskProgress = 'in_progress' | 'done';
export type ActionKind = 'comment' | StateAction | TaskProgress | 'read';

export interface NotSent {
  /** The server's words; empty for a record that the device itself cannot read. */
  reason: string;
  /** The server failed rather than refused, so that sending it again may work. */
  retriable: boolean;
}

export interface QueuedAction {
  key: string;
  kind: ActionKind;
  subject: Subject | { type: 'notification'; id: string };
  /** The subject's title, kept here since the subject itself may leave the device. */
  label: string;
  text: string | null;
  madeAt: string;
  call: Omit<SyncAction, 'key'>;
  /** How often a working server has failed on it. */
  failures?: number;
  notSent?: NotSent;
}

export type NewAction = Omit<QueuedAction, 'key' | 'madeAt' | 'failures' | 'notSent'>;

export const isWaiting = (action: QueuedAction): boolean => !action.notSent;

/** Read marks are queued like the rest, but nobody asked for them, so they are never shown. */
export const isShown = (action: QueuedAction): boolean => action.kind !== 'read';

export function commentAction(subject: Subject, label: string, typed: string): NewAction {
  const body = parseInput(commentInput, { parentType: subject.type, parentId: subject.id, text: typed });
  return {
    kind: 'comment',
    subject,
    label,
    text: body.text,
    call: { method: 'POST', path: '/comments', body },
  };
}

export function documentAction(document: DocumentView, kind: StateAction, note?: string | null): NewAction {
  const body = parseInput(actionInput, { note, revision: document.revision });
  return {
    kind,
    subject: { type: 'document', id: document.id },
    label: document.title,
    text: body.note ?? null,
    call: { method: 'POST', path: `/documents/${document.id}/${kind}`, body },
  };
}

export const taskAction = (task: TaskRow, state: TaskProgress): NewAction => ({
  kind: state,
  subject: { type: 'task', id: task.id },
  label: task.title,
  text: null,
  call: { method: 'PATCH', path: `/tasks/${task.id}`, body: { state } },
});

export const documentRead = ({ id, revision }: DocumentView): NewAction => ({
  kind: 'read',
  subject: { type: 'document', id },
  label: '',
  text: null,
  call: { method: 'POST', path: `/documents/${id}/read`, body: { revision } },
});

export const notificationRead = (id: string): NewAction => ({
  kind: 'read',
  subject: { type: 'notification', id },
  label: '',
  text: null,
  call: { method: 'POST', path: `/notifications/${id}/read` },
});

/** Adds the device's time, which the Timeline shows beside the server's. */
export const madeOffline = (action: NewAction, actedAt: string): NewAction =>
  action.kind === 'read'
    ? action
    : { ...action, call: { ...action.call, body: { ...(action.call.body as object), actedAt } } };

/** By document or notification id: the latest revision that a queued read mark covers. */
export function queuedReads(actions: readonly QueuedAction[]): Map<string, number> {
  const marks = actions.filter((action) => action.kind === 'read');
  return new Map(
    marks.map(({ subject, call }) => [
      subject.id,
      (call.body as { revision: number } | undefined)?.revision ?? 0,
    ]),
  );
}

const isTaskProgress = (kind: ActionKind): kind is TaskProgress => kind === 'in_progress' || kind === 'done';

export const previewDocument = (document: DocumentView, pending: readonly QueuedAction[]): DocumentView =>
  pending.reduce(
    (shown, { kind }) => (kind === 'read' || isTaskProgress(kind) ? shown : previewAction(shown, kind)),
    document,
  );

export const previewTask = (task: TaskView, pending: readonly QueuedAction[]): TaskView =>
  pending.reduce((shown, { kind }) => (isTaskProgress(kind) ? { ...shown, state: kind } : shown), task);
