import { syncWaitInput } from '@docflow/domain';
import { z } from 'zod';
import { query } from '../api/endpoint';
import { openCursor } from './cursor';
import { feedAudiences } from './feed';
import { hasNews } from './read-feed';

const WAIT_MS = 25_000;

export const waitForChanges = query({
  method: 'POST',
  path: '/sync/wait',
  summary: 'Answer as soon as there is something past the cursor, or after 25 seconds',
  access: 'account',
  input: syncWaitInput,
  reply: z.object({ changed: z.boolean() }),
  async run(call) {
    const { wakeUps } = call.services;
    const cursor = openCursor(call, call.input().cursor);
    if (!cursor) return { changed: true };

    let wake = (): void => {};
    let over = false;
    const end = (): void => {
      over = true;
      wake();
    };
    const unsubscribe = wakeUps.subscribe(feedAudiences(call.actor), () => wake());
    const timer = setTimeout(end, WAIT_MS);
    call.reply.raw.once('close', end);
    try {
      for (;;) {
        // Ready to be woken before looking, so that a commit between the two is not missed.
        const woken = new Promise<void>((resolve) => (wake = resolve));
        if (await hasNews(call, cursor)) return { changed: true };
        if (!over && !wakeUps.closed) await woken;
        if (over || wakeUps.closed) return { changed: false };
      }
    } finally {
      clearTimeout(timer);
      unsubscribe();
    }
  },
});
