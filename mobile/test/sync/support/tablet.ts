import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { DocumentBundle, StateAction, TaskBundle } from '@docflow/domain';
import { getAdapter } from 'axios';
import { compressing } from '../../../lib/api/compressing';
import { gzipped } from '../../../lib/api/gzip.web';
import { keySeries } from '../../../lib/api/key-series';
import { onlyTab } from '../../../lib/storage/only-tab';
import { commentAction, documentAction, isWaiting, taskAction } from '../../../lib/sync/actions';
import type { TaskProgress } from '../../../lib/sync/actions';
import { Device } from '../../../lib/sync/create-device';
import type { Ports, Topic } from '../../../lib/sync/ports';
import { childOf, systemClock } from '../../../lib/sync/timing';
import { Disk } from './disk';
import { sound, type Call, type Network } from './network';
import { PASSWORD } from './offices';

const http = compressing(getAdapter('http'), gzipped);
const never = new Promise<never>(() => undefined);

/** The hardware on which the real engine runs: a disk, a network and a clock, each of which can misbehave. */
export class Tablet {
  network: Network = sound;
  clockError = 0;
  /** How much faster than real time the app's timers run. At 0 they never fire. */
  speed = 0;
  /** Asked at each storage write whether the app dies just before or just after it. */
  killsAt: () => 'before' | 'after' | undefined = () => undefined;
  readonly calls: Call[] = [];
  readonly locks = onlyTab();
  readonly apps = new Set<App>();

  constructor(
    readonly serverUrl: string,
    readonly disk = new Disk(),
  ) {}

  /** Starts the app; called again, it opens another browser tab. */
  async launch() {
    const app = new App(this);
    this.apps.add(app);
    await app.unlessKilled(app.device.start());
    return app;
  }

  async restart() {
    this.powerOff();
    return this.launch();
  }

  powerOff() {
    for (const app of [...this.apps].reverse()) app.kill();
  }
}

/** One run of the app. Once it is killed, nothing that it was waiting for ever answers. */
export class App {
  readonly device: Device;
  private readonly life = new AbortController();
  private readonly onDeath = new Set<() => void>();
  private hear?: (topic: Topic) => void;
  private lead?: () => void;

  constructor(readonly tablet: Tablet) {
    this.device = new Device(this.ports());
  }

  get alive() {
    return !this.life.signal.aborted;
  }
  get account() {
    return this.device.signedIn();
  }
  get session() {
    return this.device.stores.session.getState();
  }
  get status() {
    return this.device.stores.status.getState();
  }
  get cache() {
    return this.device.cache.getState();
  }
  get actions() {
    return this.device.stores.queue.getState().actions;
  }
  get waiting() {
    return this.actions.filter(isWaiting);
  }
  get notSent() {
    return this.actions.filter((action) => !isWaiting(action));
  }

  bundle = (id: string) => this.cache.entries.get(id)?.bundle as DocumentBundle;
  task = (id: string) => this.cache.entries.get(id)?.bundle as TaskBundle;
  sync = () => this.account.engine.sync();
  comment = (id: string, text: string, type: 'document' | 'task' = 'document') =>
    this.account.enqueue(commentAction({ type, id }, 'A title', text));
  act = (id: string, action: StateAction, note?: string) =>
    this.account.enqueue(documentAction(this.bundle(id).document, action, note));
  advance = (id: string, state: TaskProgress) => this.account.enqueue(taskAction(this.task(id).task, state));

  async signIn({ email }: { email: string }) {
    const { data } = await this.device.api.post('/auth/login', { email, password: PASSWORD });
    await this.device.signIn(data);
  }

  kill() {
    const { apps } = this.tablet;
    const led = [...apps][0] === this;
    this.life.abort();
    apps.delete(this);
    for (const notify of this.onDeath) notify();
    if (led) [...apps][0]?.lead?.();
  }

  /** Resolves with undefined if the app dies first. */
  unlessKilled<Result>(work: Promise<Result>) {
    return new Promise<Result | undefined>((resolve, reject) => {
      const died = () => resolve(undefined);
      if (!this.alive) died();
      this.onDeath.add(died);
      void work.then(resolve, reject).finally(() => this.onDeath.delete(died));
    });
  }

  private async io<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    await setImmediate();
    if (!this.alive) return never;
    return (async () => work())().finally(() => (this.alive ? undefined : never));
  }

  private writing(write: () => unknown) {
    return this.io(() => {
      const killed = this.tablet.killsAt();
      if (killed !== 'before') write();
      if (killed) this.kill();
    });
  }

  private ports(): Ports {
    const { tablet } = this;
    const { disk } = tablet;
    return {
      defaultServerUrl: tablet.serverUrl,
      newKey: keySeries(randomBytes),
      storage: {
        keys: () => this.io(() => [...disk.values.keys()]),
        read: (keys) => this.io(() => keys.map((key) => disk.values.get(key) ?? null)),
        write: (key, value) => this.writing(() => disk.write(key, value)),
        remove: async (keys) => {
          for (const key of keys) await this.writing(() => disk.values.delete(key));
        },
      },
      vault: {
        read: () => this.io(() => disk.secret),
        write: (value) => this.writing(() => (disk.secret = value)),
      },
      tabs: {
        exclusive: (name, work) =>
          this.io(() => tablet.locks.exclusive(name, () => this.unlessKilled(this.io(work)))) as ReturnType<
            typeof work
          >,
        announce: (topic) => tablet.apps.forEach((app) => app !== this && this.alive && app.hear?.(topic)),
        listen: (hear) => (this.hear = hear),
        elect: (lead) => {
          this.lead = () => lead(new AbortController().signal);
          if ([...tablet.apps][0] === this) this.lead();
        },
      },
      clock: {
        now: () => new Date(Date.now() + tablet.clockError),
        sleep: (milliseconds, signal) =>
          this.during(signal, (either) =>
            systemClock.sleep(Math.min(milliseconds / tablet.speed, 1e9), either),
          ),
      },
      adapter: (call) =>
        this.during(call.signal as AbortSignal | undefined, (signal) => {
          tablet.calls.push(call);
          // A request that has left is served whatever becomes of its app, which sees its own call in the outcome.
          return tablet.network(call, (sent = call) =>
            http({ ...sent, signal: sent.url === '/sync/wait' ? signal : undefined, proxy: false }).then(
              (response) => ({ ...response, config: call }),
              (error) => Promise.reject(Object.assign(error, { config: call })),
            ),
          );
        }),
    };
  }

  private during<Result>(signal: AbortSignal | undefined, work: (either: AbortSignal) => Promise<Result>) {
    return this.io(() => {
      const either = childOf(...(signal ? [signal] : []));
      const abort = () => either.abort();
      this.onDeath.add(abort);
      return work(either.signal).finally(() => {
        this.onDeath.delete(abort);
        abort();
      });
    });
  }
}
