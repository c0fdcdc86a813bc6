import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/connect';
import { newId } from '../db/ids';
import type { Log } from '../log';

const CHANNEL = 'docflow_feed';
const COALESCE_MS = 25;
const RECONNECT_MS = 1_000;
// PostgreSQL takes at most 8,000 bytes a notification.
const AUDIENCES_A_MESSAGE = 300;

/** Wakes waiting requests, in this process and in others. A wake-up is a hint to look; the feed is the truth. */
export class WakeUps {
  closed = false;
  private readonly db: Db;
  private readonly log: Log;
  private readonly processId = newId();
  private readonly waiting = new Map<string, Set<() => void>>();
  private readonly unsent = new Set<string>();
  private listener: pg.Client | undefined;
  private sendTimer: NodeJS.Timeout | undefined;

  constructor(db: Db, log: Log) {
    this.db = db;
    this.log = log;
  }

  /** Returns the function that ends the subscription. */
  subscribe(audiences: string[], wake: () => void): () => void {
    for (const audience of audiences)
      this.waiting.set(audience, (this.waiting.get(audience) ?? new Set()).add(wake));
    return () => {
      for (const audience of audiences) {
        const wakers = this.waiting.get(audience);
        wakers?.delete(wake);
        if (wakers?.size === 0) this.waiting.delete(audience);
      }
    };
  }

  /** Call it after the commit: inside a transaction, NOTIFY would make commits queue behind each other. */
  announce(audiences: string[]): void {
    this.wake(audiences);
    if (!this.listener || this.closed || audiences.length === 0) return;
    for (const audience of audiences) this.unsent.add(audience);
    this.sendTimer ??= setTimeout(() => void this.send(), COALESCE_MS);
  }

  async listen(databaseUrl: string): Promise<void> {
    if (this.closed) return;
    const listener = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    this.listener = listener;
    listener.on('notification', ({ payload = '' }) => {
      const [sender, ...audiences] = payload.split(' ');
      if (sender !== this.processId) this.wake(audiences);
    });
    listener.on('error', (err) => this.log.warn({ err }, 'wake-ups interrupted'));
    listener.once('end', () => setTimeout(() => void this.listen(databaseUrl), RECONNECT_MS).unref());
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
      // Whatever was announced while nobody listened is found by looking.
      this.wake([...this.waiting.keys()]);
    } catch {
      await listener.end();
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.wake([...this.waiting.keys()]);
    await this.send();
    await this.listener?.end();
  }

  private wake(audiences: string[]): void {
    for (const audience of audiences) this.waiting.get(audience)?.forEach((wake) => wake());
  }

  private async send(): Promise<void> {
    clearTimeout(this.sendTimer);
    this.sendTimer = undefined;
    const audiences = [...this.unsent];
    this.unsent.clear();
    const messages: string[] = [];
    while (audiences.length > 0)
      messages.push([this.processId, ...audiences.splice(0, AUDIENCES_A_MESSAGE)].join(' '));
    if (messages.length === 0) return;
    await sql`select pg_notify(${CHANNEL}, message) from unnest(${messages}::text[]) message`
      .execute(this.db)
      .catch((err: unknown) => this.log.warn({ err }, 'wake-ups not sent'));
  }
}
