// The state that screens read. It lives here, without React, and `stores/` gives it hooks.
import type { Organization, UserProfile } from '@docflow/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ending } from '../api/create-client';
import type { Kept } from '../storage/kept-values';
import type { QueuedAction } from './actions';
import { emptyCache, type Cache } from './cache';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  me: UserProfile | null;
  organization: Organization | null;
  serverUrl: string;
  /** Why Sign-in shows again, if the user did not ask for it. */
  endedBy: Ending | null;
}

export interface SyncStatus {
  /** Whether the API answered the last sync. The device's own idea of its network is only a hint. */
  online: boolean;
  /** The API answers, but the last sync failed all the same. */
  failing: boolean;
  lastSyncAt: string | null;
  firstSync: Cache['fresh'];
  /** How many documents and tasks storage has no room for. */
  unsaved: number;
}

export interface Stores {
  session: StoreApi<SessionState>;
  status: StoreApi<SyncStatus>;
  cache: StoreApi<Cache>;
  queue: StoreApi<{ actions: QueuedAction[] }>;
  kept: StoreApi<Kept>;
}

export interface DeviceEvents {
  /** A sync ended with nothing more to fetch. */
  synced: undefined;
  /** This owner's cache is gone, and so must be their files. */
  wiped: string;
  /** These documents and tasks have left the device. */
  dropped: string[];
}

export const createStores = (serverUrl: string): Stores => ({
  session: createStore<SessionState>(() => ({
    status: 'starting',
    me: null,
    organization: null,
    serverUrl,
    endedBy: null,
  })),
  status: createStore<SyncStatus>(() => ({
    online: true,
    failing: false,
    lastSyncAt: null,
    firstSync: null,
    unsaved: 0,
  })),
  cache: createStore(() => emptyCache),
  queue: createStore(() => ({ actions: [] as QueuedAction[] })),
  kept: createStore<Kept>(() => ({})),
});

export function forgetUser({ status, cache, queue, kept }: Stores): void {
  status.setState(status.getInitialState(), true);
  cache.setState(emptyCache, true);
  queue.setState({ actions: [] });
  kept.setState({}, true);
}
