import { notFound } from '../../basics/refusal';
import { audiencesOf, type Viewer } from '../../people/rights';
import type { Change } from '../change';
import { raised } from '../receipts';
import { isDelivery, isHandOff, isRecalled, type Step } from '../record';
import { positionOf } from './begin';

/** Records an opening. `seen` is the revision that was on the screen, which offline may be an old one. */
export function open(change: Change, viewer: Viewer, seen: number | null | undefined): void {
  const position = positionOf(change.record, viewer);
  const audiences = audiencesOf(viewer);
  const wasShown = (step: Step): boolean => {
    if (!isDelivery(step) || (seen != null && seen < (step.revision ?? 0))) return false;
    const mine = audiences.includes(step.toId);
    // A recalled delivery was on the screen only if the device had not yet heard of the recall.
    if (isRecalled(step)) return mine && (!position || (seen != null && seen < (step.recalledAt ?? 0)));
    return mine || (position !== null && isHandOff(step) && step.toId === viewer.orgId);
  };
  const shown = change.record.steps.filter(wasShown);
  if (!position && shown.length === 0) throw notFound();

  for (const step of shown) {
    // Looking at what one has sent to one's own department is not its recipient's opening.
    if (step.readAt || (step.fromUserId === viewer.id && step.toId !== viewer.id)) continue;
    const receipt = isHandOff(step) && { receipt: raised(step.receipt, 'opened') };
    change.editStep(step, { readAt: change.moment.now, ...receipt });
  }
  if (position) change.readRevision = Math.min(seen ?? Infinity, position.slice.custody.revision);
}
