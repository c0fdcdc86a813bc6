import { parseStored, prefixOf } from '../storage/layout';
import { isWaiting, type QueuedAction } from './actions';
import type { Outcomes } from './outcomes';
import type { KeyValue, Tabs } from './ports';

const FORMAT = 1;

/** A record that cannot be read is never thrown away: its owner can still copy the text out of it. */
function decode(key: string, text: string): QueuedAction {
  const record = parseStored<{ format: number; action: QueuedAction }>(text);
  const action = record?.format === FORMAT ? record.action : undefined;
  if (action?.key === key && action.subject?.id && action.call?.path) return action;
  return {
    key,
    kind: 'comment',
    subject: { type: 'document', id: key },
    label: '',
    text,
    madeAt: '',
    call: { method: '', path: '' },
    notSent: { reason: '', retriable: false },
  };
}

/**
 * One user's actions in the order they were made, one storage key each: `<position>/<idempotency key>`.
 * Storage is the truth, since other tabs write there too.
 */
export class Queue {
  private readonly prefix: string;
  private records = new Map<string, QueuedAction>();
  /** Results that storage does not know yet. */
  private readonly unsaved: Outcomes = new Map();

  constructor(
    owner: string,
    private readonly storage: KeyValue,
    private readonly tabs: Tabs,
  ) {
    this.prefix = prefixOf(owner, 'queue');
  }

  get actions(): QueuedAction[] {
    return [...this.records.values()].flatMap((action) => {
      const outcome = this.unsaved.get(action.key);
      // Later actions may overtake one that is set aside only once no restart or other tab can send it again.
      return outcome === undefined || outcome?.notSent?.retriable ? action : (outcome ?? []);
    });
  }

  reload(): Promise<void> {
    return this.tabs.exclusive('queue', () => this.read());
  }

  add(action: QueuedAction): Promise<void> {
    return this.tabs.exclusive('queue', async () => {
      // The position counts on from what is stored, since a device's clock can go backwards.
      const last = (await this.places()).at(-1)?.slice(this.prefix.length) ?? '0';
      const position = String(parseInt(last, 10) + 1).padStart(10, '0');
      await this.put(`${this.prefix}${position}/${action.key}`, action);
    });
  }

  /** Takes effect in `actions` at once; `save` makes it last. */
  settle(outcomes: Outcomes): void {
    for (const [key, outcome] of outcomes) this.unsaved.set(key, outcome);
  }

  async save(): Promise<void> {
    if (this.unsaved.size === 0) return;
    await this.tabs.exclusive('queue', async () => {
      await this.read();
      const settled = [...this.records].filter(([, { key }]) => this.unsaved.has(key));
      await this.remove(settled.filter(([, { key }]) => !this.unsaved.get(key)).map(([place]) => place));
      // Last first: a kill midway must not leave an action waiting behind one that was set aside.
      for (const [place, { key }] of settled.reverse()) {
        const outcome = this.unsaved.get(key);
        if (outcome) await this.put(place, outcome);
      }
      this.unsaved.clear();
    });
  }

  /** Puts what was set aside on this subject back in its old place in line. */
  retry(subjectId: string): Promise<void> {
    return this.change(async (place, { notSent, ...action }) => {
      if (!notSent?.retriable || action.subject.id !== subjectId) return;
      await this.put(place, action);
      this.unsaved.delete(action.key);
    });
  }

  dismiss(key: string): Promise<void> {
    return this.change(async (place, action) => {
      if (action.key === key && !isWaiting(action)) await this.remove([place]);
    });
  }

  private change(visit: (place: string, action: QueuedAction) => Promise<void>): Promise<void> {
    return this.tabs.exclusive('queue', async () => {
      await this.read();
      for (const [place, action] of [...this.records])
        await visit(place, this.unsaved.get(action.key) ?? action);
    });
  }

  private async places(): Promise<string[]> {
    return (await this.storage.keys()).filter((key) => key.startsWith(this.prefix)).sort();
  }

  private async read(): Promise<void> {
    const places = await this.places();
    const texts = await this.storage.read(places);
    const keyAt = (place: string): string => place.slice(place.lastIndexOf('/') + 1);
    this.records = new Map(places.map((place, at) => [place, decode(keyAt(place), texts[at] ?? '')]));
  }

  private async put(place: string, action: QueuedAction): Promise<void> {
    await this.storage.write(place, JSON.stringify({ format: FORMAT, action }));
    this.records.set(place, action);
  }

  private async remove(places: string[]): Promise<void> {
    if (places.length > 0) await this.storage.remove(places);
    for (const place of places) this.records.delete(place);
  }
}
