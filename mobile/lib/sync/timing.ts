import type { Clock } from './ports';

export const systemClock: Clock = {
  now: () => new Date(),
  sleep: (milliseconds, signal) =>
    new Promise((resolve) => {
      if (signal.aborted) return resolve();
      const wake = (): void => {
        clearTimeout(timer);
        signal.removeEventListener('abort', wake);
        resolve();
      };
      const timer = setTimeout(wake, milliseconds);
      signal.addEventListener('abort', wake);
    }),
};

/** Doubles from a second to half a minute, spread out so that an office does not reconnect in step. */
export const backoff = (failures: number): number =>
  Math.min(30_000, 1_000 * 2 ** failures) * (0.5 + Math.random() / 2);

/** A controller that also aborts with any of its parents. */
export function childOf(...parents: AbortSignal[]): AbortController {
  const child = new AbortController();
  const abort = (): void => child.abort();
  for (const parent of parents) parent.addEventListener('abort', abort);
  child.signal.addEventListener('abort', () => {
    for (const parent of parents) parent.removeEventListener('abort', abort);
  });
  if (parents.some((parent) => parent.aborted)) abort();
  return child;
}

/** Lets many callers share one run of `work` that starts after they asked. Runs never overlap. */
export function coalesce<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let upcoming: Promise<Result> | undefined;
  const begin = (): Promise<Result> => {
    upcoming = undefined;
    return work();
  };
  return () => {
    upcoming ??= running.then(begin, begin);
    running = upcoming;
    return upcoming;
  };
}

/** For a failure whose work is tried again by itself, or needs no second try. */
export const ignore = (): undefined => undefined;
