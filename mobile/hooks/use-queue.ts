import { isShown, isWaiting, type QueuedAction } from '@/lib/sync/actions';
import { useQueue } from '@/stores/queue-store';

const shownOn = (actions: QueuedAction[], subjectId: string | undefined): QueuedAction[] =>
  actions.filter((action) => isShown(action) && (subjectId === undefined || action.subject.id === subjectId));

/** In order; on one document or task, or on all. */
export const waitingOn = (actions: QueuedAction[], subjectId?: string): QueuedAction[] =>
  shownOn(actions, subjectId).filter(isWaiting);

export const useWaiting = (subjectId?: string): QueuedAction[] =>
  useQueue((actions) => waitingOn(actions, subjectId));

export const useNotSent = (subjectId?: string): QueuedAction[] =>
  useQueue((actions) => shownOn(actions, subjectId).filter((action) => !isWaiting(action)));

export const useWaitingCount = (): number => useWaiting().length;

export const useNotSentCount = (): number => useNotSent().length;
