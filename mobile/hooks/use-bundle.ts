import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { Subject } from '@/lib/sync/actions';
import type { Bundle } from '@/lib/sync/cache';
import { bundleKey, remote } from '@/lib/sync/remote';
import { useCache } from '@/stores/cache-store';
import { useSession } from '@/stores/session-store';
import { useSync } from '@/stores/sync-store';

export type Availability = 'ready' | 'loading' | 'notOnDevice' | 'gone';

export interface Detail<Confirmed> {
  status: Availability;
  /** As the server confirmed it. */
  bundle: Confirmed | undefined;
  retry(): void;
}

/** Null when it does not exist or the user may not see it. */
async function fetchBundle<Confirmed>({ type, id }: Subject, signal: AbortSignal): Promise<Confirmed | null> {
  try {
    return (await api.get<Confirmed>(`/${type}s/${encodeURIComponent(id)}/bundle`, { signal })).data;
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'refused' && [403, 404, 422].includes(error.status))
      return null;
    throw error;
  }
}

/** A document or task from the device if it is there, else from the server. */
export function useBundle<Confirmed extends Bundle>(type: Subject['type'], id: string): Detail<Confirmed> {
  const stored = useCache(({ entries }) => entries.get(id)?.bundle);
  const cached = stored && type in stored ? (stored as Confirmed) : undefined;
  const opening = useCache((cache) => cache.opening);
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const online = useSync((status) => status.online);
  const { data, isError, refetch } = useQuery(
    {
      queryKey: stored ? ['stored'] : bundleKey(id),
      queryFn: ({ signal }) => fetchBundle<Confirmed>({ type, id }, signal),
      enabled: signedIn && Boolean(id) && !stored && !opening,
    },
    remote,
  );
  const bundle = cached ?? data ?? undefined;
  const missing =
    data === null || stored ? 'gone' : !opening && (isError || !online) ? 'notOnDevice' : 'loading';
  return {
    status: bundle ? 'ready' : missing,
    bundle,
    retry: () => void refetch(),
  };
}
