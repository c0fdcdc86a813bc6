import type { Tabs, Topic } from '../sync/ports';
import { ignore } from '../sync/timing';
import { onlyTab } from './only-tab';

// Longer than any request, so only a tab that the browser has suspended loses its lock.
const PATIENCE_MS = 150_000;

async function exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  let started: Promise<Result> | undefined;
  const start = (): Promise<Result> => (started = work());
  await navigator.locks
    .request(`docflow/${name}`, { signal: AbortSignal.timeout(PATIENCE_MS) }, start)
    .catch(ignore);
  return started ?? navigator.locks.request(`docflow/${name}`, { steal: true }, start);
}

function elect(lead: (turn: AbortSignal) => void): void {
  let candidacy = new AbortController();
  let leading = false;
  // The tab in front takes the lead, since a browser slows down or suspends the others.
  const stand = (steal: boolean): void => {
    candidacy.abort();
    const mine = (candidacy = new AbortController());
    const serve = (): Promise<never> => {
      leading = true;
      lead(mine.signal);
      return new Promise(ignore);
    };
    navigator.locks.request('docflow/lead', steal ? { steal } : { signal: mine.signal }, serve).catch(() => {
      if (mine !== candidacy) return;
      leading = false;
      stand(false);
    });
  };
  stand(!document.hidden);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && !leading) stand(true);
  });
}

function browserTabs(): Tabs {
  const channel = new BroadcastChannel('docflow');
  return {
    exclusive,
    elect,
    announce: (topic) => channel.postMessage(topic),
    listen: (hear) => channel.addEventListener('message', ({ data }) => hear(data as Topic)),
  };
}

// Plain HTTP from another machine has no locks, and the app must still start in order to say that it needs HTTPS.
export const tabs = window.isSecureContext ? browserTabs() : onlyTab();
