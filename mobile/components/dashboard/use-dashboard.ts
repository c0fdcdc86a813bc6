import type { Dashboard } from '@docflow/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useKeptValue } from '@/hooks/use-kept-value';
import { api } from '@/lib/api/client';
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

export function useDashboard(): LiveDashboard {
  const client = useQueryClient();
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

  const refresh = useCallback(
    () =>
      client.invalidateQueries({
        predicate: ({ queryKey: [path] }) => /^\/(dashboard|tasks)/.test(String(path)),
      }),
    [client],
  );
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
    }, [refresh]),
  );
  return { reading: data ?? kept, error, refresh };
}
