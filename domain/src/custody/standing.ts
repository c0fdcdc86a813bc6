// What one viewer may do with the parts of a document. The view shows it, and the commands enforce it.
import { conflict, forbidden, MOVED_ON, type Refusal } from '../basics/refusal';
import type { Standing } from '../documents/actions';
import type { Party } from '../documents/shapes';
import { audiencesOf, type Viewer } from '../people/rights';
import { holdsOf, type Reader } from './access';
import { seenState } from './receipts';
import { crosses, isHandOff, isRecalled, type Step, type StoredFile } from './record';
import type { Slice } from './slice';

const senderOf = (step: Step): Party =>
  crosses(step)
    ? { type: 'org', id: step.fromOrgId, name: step.fromOrgName ?? '' }
    : { type: 'user', id: step.fromUserId, name: step.fromName };

function returnTarget(slice: Slice, viewer: Viewer): Party | null {
  const audiences = audiencesOf(viewer);
  const inForce = new Set(holdsOf(slice, viewer).map((hold) => hold.stepId));
  const routes = slice.steps.filter(
    (step) => step.action === 'route' && !step.copy && !isRecalled(step) && audiences.includes(step.toId),
  );
  // After a recall the hold comes from no route, and the one that first brought the document counts.
  const step = routes.filter(({ id }) => inForce.has(id)).pop() ?? routes.pop();
  return step ? senderOf(step) : null;
}

export function standingOf(slice: Slice, viewer: Viewer, { access }: Reader): Standing {
  const { facts, custody } = slice;
  const senders = new Map(slice.in.map((step) => [step.fromOrgId, senderOf(step)]));
  return {
    state: seenState(slice),
    access,
    orgId: facts.orgId,
    createdBy: facts.orgId === custody.orgId ? facts.createdBy : null,
    awaitsReceipt: holdsOf(slice, viewer).some((hold) => hold.awaitsReceipt),
    handedOff: slice.steps.some(isHandOff),
    returnTo: access === 'holder' ? returnTarget(slice, viewer) : null,
    receivedFrom: access === 'task' ? [] : [...senders.values()],
  };
}

export const isOwnDelivery = (step: Step, viewer: Viewer): boolean =>
  step.fromUserId === viewer.id && (step.action === 'route' || step.action === 'return');

/** A delivery can be recalled while it is in force and nobody has opened or acted on it. */
export function isUntouched({ custody }: Slice, step: Step): boolean {
  if (custody.state === 'archived' || isRecalled(step) || step.readAt || step.actedOn) return false;
  if (isHandOff(step)) return step.receipt.progress === 'delivered' && !step.receipt.sentBackBy;
  return Boolean(step.copy) || custody.holds.some((hold) => hold.stepId === step.id);
}

export const isSentByDefault = (file: StoredFile, viewer: Viewer): boolean =>
  file.orgId !== viewer.orgId || file.inDraft || file.uploadedBy === viewer.id;

const removalProblems = {
  neverHeld: () => forbidden('Only a holder of this document can do that'),
  notOwn: () => forbidden('After the draft, you can withdraw only your own upload'),
  movedOn: () => conflict('moved_on', MOVED_ON),
  covered: () => conflict('file_covered', 'An approval or a hand-off includes this file, so it stays'),
};

/** Why the viewer cannot remove the file, as a maker of the refusal; null when they can. */
export function removalProblem(file: StoredFile, standing: Standing, viewer: Viewer): (() => Refusal) | null {
  if (standing.access === 'copy' || standing.access === 'task') return removalProblems.neverHeld;
  if (standing.state !== 'draft' && file.uploadedBy !== viewer.id) return removalProblems.notOwn;
  if (standing.access === 'former' || standing.state === 'archived') return removalProblems.movedOn;
  return file.covered ? removalProblems.covered : null;
}
