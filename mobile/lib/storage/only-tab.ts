import { Mutex } from 'async-mutex';
import type { Tabs } from '../sync/ports';

/** For a platform on which one copy of the app runs. */
export function onlyTab(): Tabs {
  const locks = new Map<string, Mutex>();
  return {
    exclusive: (name, work) => {
      const lock = locks.get(name) ?? new Mutex();
      locks.set(name, lock);
      return lock.runExclusive(work);
    },
    announce: () => undefined,
    listen: () => undefined,
    elect: (lead) => lead(new AbortController().signal),
  };
}
