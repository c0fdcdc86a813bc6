import { dateIn } from '@docflow/domain';
import { useSyncExternalStore } from 'react';
import { useSession } from '@/stores/session-store';

// One timer and one date a zone serve every row of a list.
const listeners = new Set<() => void>();
const todays = new Map<string, string>();
let timer: ReturnType<typeof setInterval> | undefined;

function tick(): void {
  todays.clear();
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    todays.clear();
    timer = setInterval(tick, 15_000);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function todayIn(timeZone: string): string {
  const today = todays.get(timeZone) ?? dateIn(timeZone, new Date());
  todays.set(timeZone, today);
  return today;
}

export const useTimeZone = (): string => useSession((session) => session.organization?.timeZone ?? 'UTC');

/** Today's date in the organization's zone, whatever the device's is. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useSyncExternalStore(subscribe, () => todayIn(timeZone));
}
