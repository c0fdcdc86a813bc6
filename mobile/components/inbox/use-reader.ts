import type { UserProfile } from '@docflow/domain';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { useMe } from '@/stores/session-store';

export interface Reader {
  me: UserProfile;
  zone: string;
  today: string;
}

/** Followed once for a list, and not by each of its rows. */
export function useReader(): Reader {
  return { me: useMe(), zone: useTimeZone(), today: useToday() };
}
