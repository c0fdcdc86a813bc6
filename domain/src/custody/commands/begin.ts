import { conflict, MOVED_ON, notFound } from '../../basics/refusal';
import { actionRefusal, type HolderAction, type Standing } from '../../documents/actions';
import type { Viewer } from '../../people/rights';
import { holdsOf, readerOf } from '../access';
import type { Change } from '../change';
import { hasReached, raised } from '../receipts';
import { isHandOff, type DocumentRecord } from '../record';
import { isArrivalIn, sliceFor, type Slice } from '../slice';
import { standingOf } from '../standing';

/** A reader's position on a document, as it was before their command. */
export interface Position {
  viewer: Viewer;
  slice: Slice;
  standing: Standing;
}

export function positionOf(record: DocumentRecord, viewer: Viewer): Position | null {
  const slice = sliceFor(record, viewer.orgId);
  const reader = slice && readerOf(slice, viewer);
  return slice && reader ? { viewer, slice, standing: standingOf(slice, viewer, reader) } : null;
}

export function requireReader(record: DocumentRecord, viewer: Viewer): Position {
  const position = positionOf(record, viewer);
  if (!position) throw notFound();
  return position;
}

/** Refuses, in the API's order, an action that this person cannot take on this revision. */
export function authorize(
  record: DocumentRecord,
  viewer: Viewer,
  action: HolderAction,
  revision?: number | null,
): Position {
  const position = requireReader(record, viewer);
  const refusal = actionRefusal(action, position.standing, viewer);
  if (refusal) throw refusal;
  if (revision != null && revision !== position.slice.custody.revision)
    throw conflict('stale_revision', MOVED_ON);
  return position;
}

/** What every action does first: it uses the actor's deliveries, and receives those made to a group. */
export function takeUp(
  change: Change,
  { slice, viewer, standing }: Position,
  details: { actedAt?: string | undefined; note?: string | undefined } = {},
): void {
  const holds = holdsOf(slice, viewer);
  for (const step of slice.steps) {
    if (step.actedOn || !holds.some((hold) => hold.stepId === step.id)) continue;
    if (!isHandOff(step)) {
      change.editStep(step, { actedOn: true });
      continue;
    }
    const incomingNo = slice.custody.incomingNo ?? undefined;
    change.editStep(step, { actedOn: true, receipt: { ...raised(step.receipt, 'received'), incomingNo } });
    // The owner files its own document under its reference number.
    change.wantsIncomingNo = !incomingNo && slice.facts.orgId !== viewer.orgId;
  }
  if (!standing.awaitsReceipt) return;
  change.addStep({ action: 'receive', ...details });
  change.editCustody({
    holds: slice.custody.holds.map((hold) =>
      holds.includes(hold) ? { ...hold, awaitsReceipt: false } : hold,
    ),
  });
}

export function giveIncomingNo(change: Change, incomingNo: string): void {
  change.editCustody({ incomingNo });
  for (const step of change.record.steps.filter(isHandOff)) {
    if (isArrivalIn(change.moment.actor.orgId, step) && step.actedOn && hasReached(step.receipt, 'received'))
      change.editStep(step, { receipt: { ...step.receipt, incomingNo } });
  }
}
