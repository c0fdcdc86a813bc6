import { useStore } from 'zustand';
import { device } from '@/lib/sync/device';
import type { SyncStatus } from '@/lib/sync/stores';

export function useSync<Selected>(selector: (status: SyncStatus) => Selected): Selected {
  return useStore(device.stores.status, selector);
}

export const syncNow = async (): Promise<void> => device.account?.engine.syncQuietly();

// Short, since someone is waiting for a button to answer.
const PROBE_MS = 3_000;

/** Rejects with the offline error unless the server can be reached. */
export async function requireOnline(): Promise<void> {
  if (!device.stores.status.getState().online) await device.api.get('/me', { timeout: PROBE_MS });
}
