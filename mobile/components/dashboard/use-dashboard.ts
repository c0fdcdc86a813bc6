import type { Dashboard } from '@docflow/domain';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useKeptValue } from '@/hooks/use-kept-value';
import { api } from '@/lib/api/client';
import { atPaths, queryClient } from '@/lib/query-client';
import { device } from '@/lib/sync/device';
import { ignore } from '@/lib/sync/timing';

interface Reading {
  counts: Dashboard;
  at: string;
}

interface LiveDashboard {
  /** The newest that this device has had. */
  reading: Reading | undefined;
  error: Error | null;
  refresh(): Promise<unknown>;
}

/** Most of what is counted never syncs to this user, so the numbers are also asked for on a timer. */
const REFRESH_MS = 60_000;

const refresh = (): Promise<void> => queryClient.invalidateQueries(atPaths(/^\/(dashboard|tasks)/));

export function useDashboard(): LiveDashboard {
  const [kept, keep] = useKeptValue<Reading>('dashboard');
  const { data, error } = useQuery({
    queryKey: ['/dashboard'],
    queryFn: async ({ signal }): Promise<Reading> => ({
      counts: (await api.get<Dashboard>('/dashboard', { signal })).data,
      at: new Date().toISOString(),
    }),
  });
  useEffect(() => {
    if (data) keep(data).catch(ignore);
  }, [data, keep]);

  useFocusEffect(
    useCallback(() => {
      const again = (): void => void refresh();
      again();
      const timer = setInterval(again, REFRESH_MS);
      const stopListening = device.events.on('synced', again);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    }, []),
  );
  return { reading: data ?? kept, error, refresh };
}
