import { useCallback } from 'react';
import { useStore } from 'zustand';
import { device } from '@/lib/sync/device';

/** A small value of this user's that outlives a restart. Keeping undefined removes it. */
export function useKeptValue<Value>(
  name: string,
): [value: Value | undefined, keep: (value: Value | undefined) => Promise<void>] {
  const value = useStore(device.stores.kept, (kept) => kept[name] as Value | undefined);
  return [value, useCallback((next) => device.kept.set(name, next), [name])];
}
