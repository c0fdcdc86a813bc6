import { setTimeout } from 'node:timers/promises';
import { offeredActions, offeredTaskActions, stateActions, type StateAction } from '@docflow/domain';
import { ApiError } from '../../../lib/api/errors';
import { StorageFullError } from '../../../lib/storage/layout';
import { commentAction, documentAction, documentRead, taskAction } from '../../../lib/sync/actions';
import { previewDocument, previewTask, type NewAction, type QueuedAction } from '../../../lib/sync/actions';
import { documentsIn, tasksIn } from '../../../lib/sync/cache';
import { sound, type Call, type Network } from '../support/network';
import type { Person } from '../support/offices';
import { Tablet, type App } from '../support/tablet';
import type { Dice } from './dice';
import { tokenOf, type Ledger, type Made } from './ledger';
import { networkIn } from './weather';
import { POISON, SLOW } from './witness';

const YEAR = 365 * 86_400_000;

interface DeskOptions {
  people: Person[];
  tabs: number;
  dice: Dice;
  ledger: Ledger;
  /** A fault that is planted between the device and the weather. */
  planted: Network;
  /** Whom a document can be routed to from here. */
  recipients: { toType: string; toId: string }[];
}

/** One tablet, the people who share it, and everything that goes wrong with it. */
export class Desk {
  readonly tablet: Tablet;
  private weather: Network = sound;
  private person: Person;
  private readonly endings = { begun: 0, done: 0 };
  private readonly tokens = new Set<string>();

  constructor(readonly options: DeskOptions) {
    const { people, dice, ledger, planted } = options;
    this.person = people[0]!;
    this.tablet = new Tablet(this.person.url);
    this.tablet.speed = 50;
    this.tablet.network = (call, send) =>
      planted(call, (sent = call) => this.weather(sent, () => this.deliver(sent, send)));
    const fate = dice.fork();
    this.tablet.killsAt = () => {
      if (!fate.chance(0.004)) return undefined;
      ledger.count('kill at a storage write');
      return fate.pick(['before', 'after'] as const);
    };
  }

  private async deliver(call: Call, send: Parameters<Network>[1]) {
    if (call.url?.endsWith('/auth/logout')) return this.endingSignIn(send(call));
    if (call.url !== '/sync') return send(call);
    const { ledger } = this.options;
    const endedBefore = this.endings.done;
    const response = await send(call).catch((error) => {
      if (this.endings.begun > endedBefore) ledger.cutShort(JSON.parse(call.data).actions ?? []);
      throw error;
    });
    ledger.hear(JSON.parse(response.data).results);
    return response;
  }

  private endingSignIn<Result>(logout: Promise<Result>) {
    this.endings.begun++;
    return logout.finally(() => this.endings.done++);
  }

  /** Whoever is at the desk comes first, so that their cache is judged as the faults left it. */
  inTurn() {
    return [this.person, ...this.options.people.filter((other) => other !== this.person)];
  }

  calm() {
    this.weather = sound;
    this.tablet.killsAt = () => undefined;
    this.tablet.disk.totalLimit = Infinity;
  }

  /** Opens the app where it has died, and signs this person in unless they are. */
  async sitDown(person = this.person) {
    this.person = person;
    const { tablet, options } = this;
    while (tablet.apps.size < options.tabs) {
      const launched = await tablet.launch();
      launched.device.setAwake(true);
    }
    const app = options.dice.pick([...tablet.apps])!;
    if (app.session.me?.id !== person.id) {
      if (app.session.me) await app.unlessKilled(app.device.signOut());
      await app.unlessKilled(app.signIn(person));
    }
    return app;
  }

  async step() {
    const { dice } = this.options;
    await setTimeout(dice.between(0, 6));
    try {
      const app = await this.sitDown();
      if (app.alive && app.session.me)
        await app.unlessKilled(dice.chance(0.05) ? this.mishap(app) : this.work(app));
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof StorageFullError)) throw error;
      if (dice.chance(0.2)) this.changeWeather();
      if (dice.chance(0.2)) this.tablet.disk.totalLimit = Infinity;
    }
  }

  private changeWeather() {
    const { dice, ledger } = this.options;
    this.weather = networkIn(
      dice.weighted({ clear: 3, flaky: 5, 'no signal': 2, portal: 1 }),
      dice.fork(),
      ledger,
    );
  }

  private async mishap(app: App) {
    const { dice, ledger, people } = this.options;
    const { disk } = this.tablet;
    const refreshToken = app.account.credentials.session.tokens?.refreshToken;
    const mishap = dice.weighted({
      weather: 24,
      storage: 8,
      'wrong clock': 3,
      kill: 3,
      'user switch': 1,
      'ended sign-in': 1,
    });
    if (mishap === 'weather') this.changeWeather();
    else if (mishap === 'storage') {
      disk.totalLimit = dice.chance(0.8) ? Infinity : (disk.used * dice.between(10, 100)) / 100;
      if (disk.totalLimit < Infinity) ledger.count('full storage');
    } else {
      ledger.count(mishap);
      if (mishap === 'wrong clock') this.tablet.clockError = dice.between(-20, 20) * YEAR;
      if (mishap === 'kill') app.kill();
      if (mishap === 'user switch') {
        this.person = dice.pick(people)!;
        await app.device.signOut();
      }
      if (mishap === 'ended sign-in')
        await this.endingSignIn(this.person.post('/auth/logout', { refreshToken }));
    }
  }

  /** Does something that the screens would offer, going by what this device believes. */
  private async work(app: App) {
    const { dice, ledger, recipients } = this.options;
    const me = app.session.me!;
    const pendingOn = (id: string) => app.waiting.filter(({ subject }) => subject.id === id);
    const text = `${me.id} ${ledger.attempts} ${dice.chance(0.01) ? POISON : dice.chance(0.04) ? SLOW : 'ệ'}`;

    const task = dice.chance(0.15) && dice.pick(tasksIn(app.cache.entries));
    if (task) {
      const offered = offeredTaskActions(previewTask(task, pendingOn(task.id)), me);
      const next =
        task.state === 'open' && !this.tokens.has(`${task.id} in_progress`) ? 'in_progress' : 'done';
      if (offered.includes(next) && !this.tokens.has(`${task.id} ${next}`))
        return this.queue(app, taskAction(task, next));
      if (offered.includes('comment'))
        return this.queue(app, commentAction({ type: 'task', id: task.id }, task.title, text));
    }

    const document = dice.pick(documentsIn(app.cache.entries).filter(({ waiting }) => waiting));
    if (!document) return setTimeout(20);
    const { id, title, revision } = document;
    if (document.unread && pendingOn(id).length === 0) await app.account.enqueue(documentRead(document));
    const offered = offeredActions(previewDocument(document, pendingOn(id)), me);
    const choice = dice.pick(
      offered.filter((action) => stateActions.includes(action as StateAction)),
    ) as StateAction;
    // An Acknowledge that a colleague was quicker with changes nothing, so there is nothing to witness.
    if (choice === 'receive' && dice.chance(0.3))
      return app.account.enqueue(documentAction(document, choice));
    if (choice && choice !== 'receive' && dice.chance(0.2))
      return this.queue(app, documentAction(document, choice, text));
    if (offered.includes('route') && dice.chance(0.06))
      return void (await app.device.api.post(`/documents/${id}/route`, {
        recipients: [dice.pick(recipients)],
        revision,
      }));
    if (offered.includes('comment'))
      return this.queue(app, commentAction({ type: 'document', id }, title, text));
  }

  private async queue(app: App, action: NewAction) {
    const made: Made = { token: tokenOf(action as QueuedAction) };
    this.tokens.add(made.token);
    this.options.ledger.add(this.person.id, made);
    const stopWatching = app.device.stores.queue.subscribe(({ actions }) => {
      made.key ??= actions.findLast((shown) => tokenOf(shown) === made.token)?.key;
    });
    try {
      await app.account.enqueue(action);
    } catch (error) {
      made.turnedAway = true;
      throw error;
    } finally {
      stopWatching();
      if (made.key) this.options.ledger.queued++;
    }
  }
}
