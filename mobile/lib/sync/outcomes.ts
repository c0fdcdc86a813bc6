// What the server's results mean for the queue.
import { limits, MOVED_ON, type SyncAction, type SyncResult } from '@docflow/domain';
import { isShown, isWaiting, type QueuedAction } from './actions';

const MAX_FAILURES = 5;

/** By key: the action as it now stands, or null when it has left the queue. */
export type Outcomes = Map<string, QueuedAction | null>;

/** A result that says nothing about the action itself, so that it is sent again. */
export const isInconclusive = ({ status }: SyncResult): boolean =>
  status >= 500 || status === 401 || status === 408 || status === 429;

export function outcomesOf(queue: readonly QueuedAction[], results: SyncResult[]): Outcomes {
  const waiting = new Map(queue.filter(isWaiting).map((action) => [action.key, action]));
  const outcomes: Outcomes = new Map();
  for (const result of results) {
    const action = waiting.get(result.key);
    if (!action) continue;
    const { key, subject } = action;
    const reason = result.error?.message ?? '';
    const failures = (action.failures ?? 0) + 1;
    if (!isInconclusive(result)) {
      const said = result.status === 409 && subject.type === 'document' ? MOVED_ON : reason;
      const refused = result.status >= 400 && isShown(action);
      outcomes.set(key, refused ? { ...action, notSent: { reason: said, retriable: false } } : null);
    } else if (result.status !== 500) continue;
    else if (failures < MAX_FAILURES) outcomes.set(key, { ...action, failures });
    else if (!isShown(action)) outcomes.set(key, null);
    else {
      // What follows it on the same subject may depend on it, and so is set aside too.
      for (const other of waiting.values())
        if (other.subject.id === subject.id && isShown(other) && !outcomes.has(other.key))
          outcomes.set(other.key, { ...other, failures: 0, notSent: { reason, retriable: true } });
    }
  }
  return outcomes;
}

// A character of JSON takes at most three bytes; the rest is left for the cursor.
export const MAX_BATCH_CHARACTERS = Math.floor(limits.syncBytes / 3) - 100_000;

/** As many waiting actions, from the front, as one request may carry; at least one. */
export function nextBatch(
  queue: readonly QueuedAction[],
  maxCharacters: number,
): { actions: SyncAction[]; characters: number } {
  const actions: SyncAction[] = [];
  let characters = 0;
  for (const { key, call } of queue.filter(isWaiting).slice(0, limits.syncActions)) {
    const action = { key, ...call };
    const size = JSON.stringify(action).length + 1;
    if (actions.length > 0 && characters + size > maxCharacters) break;
    actions.push(action);
    characters += size;
  }
  return { actions, characters };
}
