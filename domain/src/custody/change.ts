import type { DocumentState, Party } from '../documents/shapes';
import type { NotificationKind } from '../people/notifications';
import { custodyOf, type Custody, type DocumentRecord, type Hold, type Step } from './record';

/** It only tells a step from the others of its document, and every device carries thousands. */
const STEP_ID_LENGTH = 10;

/** Who acts, and when. The server passes in everything that is not pure. */
export interface Moment {
  actor: { id: string; displayName: string; orgId: string };
  orgName: string;
  now: string;
  tick: number;
  newId: (length?: number) => string;
}

/** Tells the members of an audience about a delivery. */
export interface Notice {
  audience: string;
  kind: NotificationKind;
  stepId: string;
  fromName: string;
}

export type StepDetails = Partial<Step> & Pick<Step, 'action'>;

/**
 * A document in the middle of one command. Parts are replaced, never altered,
 * so whatever differs from `before` by identity is what must be stored.
 */
export class Change {
  readonly before: DocumentRecord | null;
  readonly record: DocumentRecord;
  readonly moment: Moment;
  readonly notices: Notice[] = [];
  /** The revision that the actor now counts as having read. */
  readRevision: number | null = null;
  /** A hand-off was received in an organization that has no incoming number for the document yet. */
  wantsIncomingNo = false;
  private readonly revised = new Set<string>();

  constructor(record: DocumentRecord, moment: Moment, isNew = false) {
    this.before = isNew ? null : record;
    this.record = { ...record, custodies: [...record.custodies], steps: [...record.steps] };
    this.moment = moment;
  }

  custody(orgId = this.moment.actor.orgId): Custody {
    const custody = custodyOf(this.record, orgId);
    if (!custody) throw new Error('The document has not reached this organization');
    return custody;
  }

  editCustody(patch: Partial<Custody>, orgId = this.moment.actor.orgId): void {
    const custody = this.custody(orgId);
    this.record.custodies[this.record.custodies.indexOf(custody)] = { ...custody, ...patch };
  }

  /** Raises a custody's revision, once per command, and returns it. */
  revise(orgId = this.moment.actor.orgId): number {
    if (!this.revised.has(orgId)) this.editCustody({ revision: this.custody(orgId).revision + 1 }, orgId);
    this.revised.add(orgId);
    return this.custody(orgId).revision;
  }

  setHolds(holds: Hold[], orgId = this.moment.actor.orgId, state?: DocumentState): void {
    this.revise(orgId);
    this.editCustody({ holds, movedAt: this.moment.now, ...(state && { state }) }, orgId);
  }

  editStep(step: Step, patch: Partial<Step>): void {
    const position = this.record.steps.findIndex(({ id }) => id === step.id);
    this.record.steps[position] = { ...(this.record.steps[position] ?? step), ...patch };
  }

  /** A step with no recipient names its actor. */
  addStep(details: StepDetails, to: Party = this.self): Step {
    const { actor, now, tick, newId } = this.moment;
    const step: Step = {
      id: newId(STEP_ID_LENGTH),
      tick,
      at: now,
      fromUserId: actor.id,
      fromName: actor.displayName,
      fromOrgId: actor.orgId,
      toType: to.type,
      toId: to.id,
      toName: to.name,
      ...details,
    };
    this.record.steps.push(step);
    return step;
  }

  get self(): Party {
    return { type: 'user', id: this.moment.actor.id, name: this.moment.actor.displayName };
  }
}
