import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedAction } from '@/lib/sync/actions';
import { device } from '@/lib/sync/device';

/** Draws again only when the selection differs, item by item. */
export function useQueue<Selected>(selector: (actions: QueuedAction[]) => Selected): Selected {
  return useStore(
    device.stores.queue,
    useShallow(({ actions }) => selector(actions)),
  );
}
