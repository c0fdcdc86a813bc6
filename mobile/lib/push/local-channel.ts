import type { Notification, Page } from '@docflow/domain';
import { parseStored, prefixOf } from '@/lib/storage/layout';
import type { KeyValue, Tabs } from '@/lib/sync/ports';
import { messageFor } from './messages';
import type { PushChannel, PushEvent, Tray } from './ports';
import { sight, type Sightings } from './sightings';

/** The kept value that says whether this user wants notifications on this device; unset until asked. */
export const WANTED_HERE = 'push wanted';

interface Surroundings {
  tray: Tray;
  storage: KeyValue;
  tabs: Pick<Tabs, 'exclusive'>;
  device: {
    owner(): string | null;
    kept: { get(name: string): unknown; set(name: string, value: unknown): Promise<void> };
  };
}

/** Raises device notifications from the server's list, with no vendor in between. */
export class LocalPushChannel implements PushChannel {
  private readonly handlers = new Set<(event: PushEvent) => void>();

  constructor(private readonly around: Surroundings) {}

  async register(): Promise<string | null> {
    const { tray, device } = this.around;
    const allowed = await tray.ask();
    await device.kept.set(WANTED_HERE, true);
    return allowed ? device.owner() : null;
  }

  onMessage(handler: (event: PushEvent) => void): () => void {
    this.handlers.add(handler);
    const stopListening = this.around.tray.onOpen((href) => handler({ type: 'opened', href }));
    return () => {
      this.handlers.delete(handler);
      stopListening();
    };
  }

  async unregister(): Promise<void> {
    await this.around.device.kept.set(WANTED_HERE, false);
    await this.around.tray.clear();
  }

  /** Takes the list's first page. It is noted while notifications are off too, so turning them on is quiet. */
  async feed(page: Page<Notification>, pushEnabled: boolean): Promise<void> {
    const { tray, device } = this.around;
    const owner = device.owner();
    const message = owner && messageFor(await this.takeFresh(owner, page));
    if (!message || !pushEnabled || device.kept.get(WANTED_HERE) === false) return;
    if (!(await tray.isAllowed()) || device.owner() !== owner) return;
    await tray.show(message);
    for (const handler of this.handlers) handler({ type: 'raised', message });
  }

  /** Reads storage itself, under a lock, since each browser tab syncs and only one may raise a notification. */
  private takeFresh(owner: string, page: Page<Notification>): Promise<Notification[]> {
    const { storage, tabs, device } = this.around;
    const key = `${prefixOf(owner, 'kept')}push sightings`;
    return tabs.exclusive('push', async () => {
      const [stored] = await storage.read([key]);
      const { fresh, after } = sight(page, parseStored<Sightings>(stored));
      const text = JSON.stringify(after);
      if (text !== stored && device.owner() === owner) await storage.write(key, text);
      return fresh;
    });
  }
}
