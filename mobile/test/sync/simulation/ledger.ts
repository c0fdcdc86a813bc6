import type { SyncResult } from '@docflow/domain';
import type { QueuedAction } from '../../../lib/sync/actions';
import { isAfter, type Place } from './witness';

export interface Made {
  /** What the witness notes when it is applied. */
  token: string;
  /** Known once the action has shown as pending. */
  key?: string;
  /** The app told the user that it could not be stored. */
  turnedAway?: boolean;
}

export const tokenOf = ({ text, subject, kind }: QueuedAction) => text ?? `${subject.id} ${kind}`;

/** What each user did, in order, and what the server answered, heard before the network could lose it. */
export class Ledger {
  readonly byUser = new Map<string, Made[]>();
  readonly faults: Record<string, number> = {};
  private readonly statuses = new Map<string, Set<number>>();
  private readonly unheard = new Set<string | undefined>();
  attempts = 0;
  queued = 0;

  add(userId: string, made: Made) {
    this.byUser.set(userId, [...(this.byUser.get(userId) ?? []), made]);
    this.attempts++;
  }

  count(fault: string) {
    this.faults[fault] = (this.faults[fault] ?? 0) + 1;
  }

  hear(results: SyncResult[]) {
    for (const { key, status } of results)
      this.statuses.set(key, (this.statuses.get(key) ?? new Set()).add(status));
  }

  /** A sign-in that ends halfway through a batch takes the results so far with it, refusals included. */
  cutShort(actions: { key: string }[]) {
    for (const { key } of actions) this.unheard.add(key);
  }

  /** The server keeps no refusals, so an action whose refusal was lost is judged anew when it comes again. */
  private judgedTwice(key = '') {
    const statuses = [...(this.statuses.get(key) ?? [])];
    return (
      statuses.some((status) => status >= 400 && status < 500) && statuses.some((status) => status < 300)
    );
  }

  /** Each action was applied once and in order, or is in Not sent, and never both. */
  judge(userId: string, notSent: QueuedAction[], applied: Map<string, Place[]>) {
    const refused = new Set(notSent.map(tokenOf));
    const violations: string[] = [];
    // The earliest of the later actions in each table.
    const next = new Map<string, Place>();
    for (const { token, key, turnedAway } of (this.byUser.get(userId) ?? []).toReversed()) {
      const places = applied.get(token) ?? [];
      const [place] = places;
      if (places.length > 1) violations.push(`applied twice: ${token}`);
      if (place === undefined) {
        if (key && !refused.has(token)) violations.push(`lost: ${token}`);
      } else if (turnedAway) violations.push(`turned away, yet applied: ${token}`);
      else if (this.judgedTwice(key)) this.count('refusal lost, then accepted');
      else if (refused.has(token)) violations.push(`in Not sent, yet applied: ${token}`);
      else if (![...next.values()].some((later) => isAfter(place, later))) next.set(place.source, place);
      else if (this.unheard.has(key)) this.count('late, after a batch that was cut short');
      else violations.push(`out of order: ${token}, answered ${[...(this.statuses.get(key ?? '') ?? [])]}`);
    }
    return violations;
  }
}
