import { useStore } from 'zustand';
import type { Cache } from '@/lib/sync/cache';
import { device } from '@/lib/sync/device';

export function useCache<Selected>(selector: (cache: Cache) => Selected): Selected {
  return useStore(device.cache, selector);
}
