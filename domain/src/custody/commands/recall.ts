import { conflict, forbidden, notFound } from '../../basics/refusal';
import type { Change } from '../change';
import { crosses, isHandOff, recipientOf, toOrgOf } from '../record';
import { isOwnDelivery, isUntouched } from '../standing';
import type { Position } from './begin';

export function recall(change: Change, { slice, viewer, standing }: Position, stepId: string): void {
  const step = standing.access === 'task' ? undefined : slice.steps.find(({ id }) => id === stepId);
  if (!step) throw notFound();
  if (!isOwnDelivery(step, viewer)) throw forbidden('Only its sender can recall a delivery');
  if (!isUntouched(slice, step))
    throw conflict('not_recallable', 'It has been opened or has moved on, so it cannot be recalled');

  const { orgName, now } = change.moment;
  const recallStep = change.addStep(
    { action: 'recall', recallsId: step.id, copy: step.copy, ...(crosses(step) && { fromOrgName: orgName }) },
    recipientOf(step),
  );
  const toOrgId = toOrgOf(step);
  // A copy carried no hold, so there is none to take back.
  if (!step.copy) {
    const { holds, state } = change.custody(toOrgId);
    const kept = holds.filter((hold) => hold.stepId !== step.id);
    change.setHolds(kept, toOrgId, state === 'returned' ? step.priorState : undefined);
    const own = { ...change.self, stepId: recallStep.id, since: now, deadline: null, revision: 0 };
    change.setHolds([...change.custody().holds, own]);
  }
  change.editStep(step, { recalledAt: change.custody(toOrgId).revision });

  for (const answered of slice.steps.filter(isHandOff)) {
    if (answered.receipt.sentBackBy === step.id)
      change.editStep(answered, { receipt: { ...answered.receipt, sentBackBy: undefined } });
  }
}
